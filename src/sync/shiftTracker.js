import {canShareLocation} from '@domain/locationFix';
import {EntryType} from '@domain/queueEntries';
import {
  isPingDue,
  isShiftExpired,
  PING_INTERVAL_MS,
} from '@domain/shiftTracking';
import {observeStore} from '@redux/observeStore';
import {
  lastPingChanged,
  locationAccessChanged,
  selectLastPing,
  selectOpenShift,
  shiftExpired,
} from '@redux/trackingSlice';
import {i18n} from '@translations/index';
import {createSerialExecutor} from '@utils/serialExecutor';

/** A provider that is silent for this long is asked for a fix. */
const MAX_SILENCE_MS = PING_INTERVAL_MS / 2;

const buildServiceContent = () => ({
  channelName: i18n.t('run:notifications.shiftChannel'),
  title: i18n.t('run:notifications.shiftTitle'),
  body: i18n.t('run:shift.sharing'),
});

/**
 * Queues location pings while a shift is open, and at no other time.
 *
 * @param {import('../runtime').Runtime} runtime
 * @param {import('./queue/offlineQueue').OfflineQueue} queue
 * @returns {() => Promise<void>} The stop function.
 */
export const startShiftTracker = ({services, store}, queue) => {
  const {appLifecycle, location, logger, notifications, permissions} = services;
  const runSerially = createSerialExecutor();
  let isStopped = false;
  let isServiceRunning = false;
  let stopWatch = null;
  let lastFixAtMs = 0;
  let fallbackTimer;

  const getTrackedShift = () => {
    const shift = isStopped ? null : selectOpenShift(store.getState());
    if (shift && isShiftExpired(shift, Date.now())) {
      store.dispatch(shiftExpired(shift.id));
      return null;
    }
    return shift;
  };

  // Fixes keep arriving when the system pauses timers, so they drive the queue's retries too.
  const handleFix = fix => {
    const shift = getTrackedShift();
    lastFixAtMs = Date.now();
    if (!shift) {
      return;
    }
    // Location may have been switched on again without the app leaving the foreground.
    store.dispatch(locationAccessChanged(true));
    if (!isPingDue(selectLastPing(store.getState()), fix, lastFixAtMs)) {
      queue.sendDueEntries();
      return;
    }
    const payload = {
      shiftId: shift.id,
      lat: fix.lat,
      lon: fix.lon,
      accuracyM: fix.accuracyM,
      at: new Date(lastFixAtMs).toISOString(),
    };
    store.dispatch(lastPingChanged(payload));
    queue
      .enqueue({type: EntryType.ping, payload})
      .catch(error => logger.logError('storing a ping failed', error));
  };

  const requestFixIfSilent = () => {
    const isSilent = Date.now() - lastFixAtMs >= MAX_SILENCE_MS;
    if (getTrackedShift() && stopWatch && isSilent) {
      location
        .getCurrentFix()
        .then(handleFix, () => logger.logInfo('no fix for the next ping'));
    }
  };

  const stopSharing = async () => {
    stopWatch?.();
    stopWatch = null;
    if (isServiceRunning) {
      isServiceRunning = false;
      await notifications.stopShiftService();
    }
  };

  // Both platforms refuse to start location work from the background.
  const startSharing = async () => {
    if (!appLifecycle.isActive()) {
      return;
    }
    stopWatch ??= location.watchFixes(handleFix, handleWatchError);
    if (!isServiceRunning) {
      await notifications.startShiftService(buildServiceContent());
      isServiceRunning = true;
    }
  };

  const checkLocationAccess = async () => {
    const isAllowed = canShareLocation(await permissions.checkLocation());
    store.dispatch(locationAccessChanged(isAllowed));
    return isAllowed;
  };

  const applyShiftState = async () => {
    if (!getTrackedShift()) {
      store.dispatch(lastPingChanged(null));
      return stopSharing();
    }
    const isAllowed = await checkLocationAccess();
    return isAllowed && getTrackedShift() ? startSharing() : stopSharing();
  };

  const appendUpdate = update =>
    runSerially(update).catch(error =>
      logger.logError('updating shift tracking failed', error),
    );

  const handleWatchError = () => appendUpdate(checkLocationAccess);

  const unsubscribeFunctions = [
    observeStore(
      store,
      state => selectOpenShift(state)?.id,
      shiftId => {
        clearInterval(fallbackTimer);
        if (shiftId) {
          fallbackTimer = setInterval(requestFixIfSilent, PING_INTERVAL_MS);
        }
        appendUpdate(applyShiftState);
      },
    ),
    appLifecycle.subscribe(
      isActive => isActive && appendUpdate(applyShiftState),
    ),
  ];

  return () => {
    isStopped = true;
    clearInterval(fallbackTimer);
    unsubscribeFunctions.forEach(unsubscribe => unsubscribe());
    return appendUpdate(stopSharing);
  };
};
