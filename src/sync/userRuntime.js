import {agendaApi} from '@api/agenda';
import {profileApi} from '@api/profile';
import {createCapturePipeline} from './capturePipeline';
import {startJobAlerts} from './jobAlerts';
import {startLiveUpdates} from './liveUpdates';
import {startQueryCache} from './queryCache';
import {connectQueue} from './queue/connectQueue';
import {loadOfflineQueue} from './queue/offlineQueue';
import {startShiftTracker} from './shiftTracker';

const STAFF_ENDPOINTS = [
  agendaApi.endpoints.getAgenda,
  agendaApi.endpoints.getCurrentShift,
];

/** Keeps what offline work needs current and cached, whichever screen is open. */
const subscribeToOfflineQueries = ({store}, role) => {
  const subscriptions = [
    profileApi.endpoints.getProfile,
    ...(role === 'staff' ? STAFF_ENDPOINTS : []),
  ].map(endpoint => store.dispatch(endpoint.initiate()));
  return () => subscriptions.forEach(query => query.unsubscribe());
};

/**
 * Starts everything that runs while a user is signed in.
 *
 * @param {import('../runtime').Runtime} runtime
 * @param {import('@api/schema').Profile['user']} user
 */
export const startUserRuntime = async (runtime, user) => {
  const queue = await loadOfflineQueue(user.id, runtime);
  const capturePipeline = createCapturePipeline(runtime, queue, user.id);
  await capturePipeline.recoverCaptures();
  const queryCache = await startQueryCache(runtime, user.id);
  const stopFunctions = [
    queue.stop,
    queryCache.stop,
    subscribeToOfflineQueries(runtime, user.role),
    connectQueue(runtime, queue, queryCache),
    startLiveUpdates(runtime),
  ];
  if (user.role === 'staff') {
    stopFunctions.push(
      startShiftTracker(runtime, queue),
      startJobAlerts(runtime),
    );
  }
  await queue.start();

  return {
    queue,
    saveCapture: capturePipeline.saveCapture,
    stop: () => Promise.all(stopFunctions.map(stop => stop())),
  };
};
