import {Platform} from 'react-native';
import Geolocation, {PositionError} from 'react-native-geolocation-service';
import {appLifecycle} from './appLifecycle';

const MAX_FIRST_FIX_AGE_MS = 30_000;
const RESTART_DELAY_MS = 5_000;
const CURRENT_FIX_TIMEOUT_MS = 15_000;
/** `kCLDistanceFilterNone`. */
const IOS_NO_DISTANCE_FILTER = -1;

const PROVIDER_OPTIONS = {
  accuracy: {android: 'high', ios: 'best'},
  forceRequestLocation: true,
  // The dialog needs an activity, and would reappear on every restart of the watch.
  showLocationDialog: false,
};

const getWatchOptions = () => ({
  ...PROVIDER_OPTIONS,
  distanceFilter: Platform.OS === 'ios' ? IOS_NO_DISTANCE_FILTER : 0,
  interval: 5_000,
  fastestInterval: 2_000,
  pauseUpdatesAutomatically: false,
  showsBackgroundLocationIndicator: true,
});

/** @returns {import('./types').LocationFix} */
const convertPosition = ({coords, mocked, timestamp}) => ({
  lat: coords.latitude,
  lon: coords.longitude,
  // Negative means invalid on iOS, and 0 means absent on Android.
  accuracyM: coords.accuracy > 0 ? coords.accuracy : null,
  isMocked: mocked ?? null,
  timestampMs: Math.round(timestamp),
});

const getErrorCode = error =>
  error.code === PositionError.PERMISSION_DENIED
    ? 'permission_denied'
    : 'unavailable';

/**
 * A new watch can begin with the provider's cached position, possibly repeated.
 * Later timestamps are not compared with the clock, because some receivers
 * report a wrong date on live fixes.
 */
const createCachedPositionDetector = () => {
  let isFirstPosition = true;
  let cachedTimestamp = null;

  return ({timestamp}) => {
    if (
      isFirstPosition &&
      Math.abs(Date.now() - timestamp) > MAX_FIRST_FIX_AGE_MS
    ) {
      cachedTimestamp = timestamp;
    }
    isFirstPosition = false;
    return timestamp === cachedTimestamp;
  };
};

/** @type {import('./types').Location['getCurrentFix']} */
const getCurrentFix = () =>
  new Promise((resolve, reject) => {
    Geolocation.getCurrentPosition(
      position => resolve(convertPosition(position)),
      error =>
        reject(
          Object.assign(
            new Error(`getCurrentPosition failed with code ${error.code}`),
            {code: getErrorCode(error)},
          ),
        ),
      {...PROVIDER_OPTIONS, maximumAge: 0, timeout: CURRENT_FIX_TIMEOUT_MS},
    );
  });

/**
 * The library has one native watch, so every subscriber shares it. It ends with
 * the last subscription: on iOS any running watch continues in the background.
 *
 * @returns {import('./types').Location}
 */
export const createLocation = () => {
  const subscribers = new Set();
  let watchId = null;
  let hasFailed = false;
  let restartTimer;
  let unsubscribeFromLifecycle;

  const stopWatch = () => {
    clearTimeout(restartTimer);
    Geolocation.clearWatch(watchId);
    hasFailed = false;
  };

  const startWatch = () => {
    const isCachedPosition = createCachedPositionDetector();
    watchId = Geolocation.watchPosition(
      position => {
        hasFailed = false;
        if (!isCachedPosition(position)) {
          const fix = convertPosition(position);
          subscribers.forEach(({onFix}) => onFix(fix));
        }
      },
      error => {
        hasFailed = true;
        clearTimeout(restartTimer);
        restartTimer = setTimeout(restartFailedWatch, RESTART_DELAY_MS);
        const code = getErrorCode(error);
        subscribers.forEach(({onError}) => onError?.({code}));
      },
      getWatchOptions(),
    );
  };

  // A watch that failed to start stays registered and never recovers by itself.
  // A watch that starts in the background gets no fixes on When In Use permission.
  const restartFailedWatch = () => {
    if (hasFailed && appLifecycle.isActive()) {
      stopWatch();
      startWatch();
    }
  };

  const watchFixes = (onFix, onError) => {
    const subscriber = {onFix, onError};
    subscribers.add(subscriber);
    if (subscribers.size === 1) {
      startWatch();
      unsubscribeFromLifecycle = appLifecycle.subscribe(restartFailedWatch);
    } else {
      restartFailedWatch();
    }

    return () => {
      if (subscribers.delete(subscriber) && subscribers.size === 0) {
        unsubscribeFromLifecycle();
        stopWatch();
      }
    };
  };

  return {watchFixes, getCurrentFix};
};
