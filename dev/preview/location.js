import {createFakeLocation} from '../fakes/location';

const FIX_INTERVAL_MS = 1000;
const APPROXIMATE_ACCURACY_M = 2000;
const ERROR_CODES = {
  denied: 'permission_denied',
  blocked: 'permission_denied',
  disabled: 'unavailable',
};

/** Reports the position in `settings` every second, and when it changes. */
export const createBrowserLocation = settings => {
  const location = createFakeLocation();

  const reportPosition = () => {
    const {lat, lon, accuracyM, isMocked, hasGpsSignal, locationPermission} =
      settings.getValue();
    if (ERROR_CODES[locationPermission] || !hasGpsSignal) {
      location.emitError(ERROR_CODES[locationPermission] ?? 'unavailable');
      return;
    }
    location.emitFix({
      lat,
      lon,
      isMocked,
      accuracyM:
        locationPermission === 'approximate'
          ? APPROXIMATE_ACCURACY_M
          : accuracyM,
    });
  };

  reportPosition();
  setInterval(reportPosition, FIX_INTERVAL_MS);
  settings.subscribe(reportPosition);

  return {
    ...location,
    watchFixes: (onFix, onError) => {
      setTimeout(reportPosition);
      return location.watchFixes(onFix, onError);
    },
  };
};
