import {baseApi} from '@api/baseApi';
import {moveStaffPin, selectIsShiftOnMap} from '@api/shifts';
import {selectIsConnected} from '@redux/connectivitySlice';
import {observeStore} from '@redux/observeStore';
import {selectLastPing} from '@redux/trackingSlice';
import {createLiveSocket} from './liveSocket';

const {invalidateTags, getRunningQueriesThunk} = baseApi.util;

// Unlike an invalidation, this keeps the restored results that no screen has opened yet.
const REFETCH_OPEN_QUERIES = baseApi.internalActions.onOnline();

const REFETCH_ACTIONS = {
  ready: REFETCH_OPEN_QUERIES,
  resync: REFETCH_OPEN_QUERIES,
  job_changed: invalidateTags(['Job', 'Media', 'Report', 'Review', 'Staff']),
  shift_changed: invalidateTags(['Shift', 'Review', 'Staff']),
  staff_changed: invalidateTags(['Staff', 'Invite', 'Plan']),
  position: invalidateTags(['LiveMap']),
};

/**
 * Applies the server's live events to the query cache.
 *
 * @param {import('../runtime').Runtime} runtime
 * @returns {() => void} The stop function.
 */
export const startLiveUpdates = runtime => {
  const {services, store} = runtime;
  const deferredActions = new Set();

  // RTK Query does not restart a running query, whose response may predate the
  // event. So the action is repeated once those end, which also coalesces bursts.
  const requestRefetch = async action => {
    const runningQueries = store.dispatch(getRunningQueriesThunk());
    store.dispatch(action);
    if (runningQueries.length > 0 && !deferredActions.has(action)) {
      deferredActions.add(action);
      await Promise.allSettled(runningQueries);
      if (deferredActions.delete(action)) {
        store.dispatch(action);
      }
    }
  };

  const socket = createLiveSocket(runtime, event => {
    const {type, shiftId} = event;
    if (type === 'position' && selectIsShiftOnMap(store.getState(), shiftId)) {
      store.dispatch(moveStaffPin(event));
    } else if (REFETCH_ACTIONS[type]) {
      requestRefetch(REFETCH_ACTIONS[type]);
    }
  });

  const updateConnection = () =>
    selectIsConnected(store.getState())
      ? socket.connect()
      : socket.disconnect();

  const unsubscribeFunctions = [
    observeStore(store, selectIsConnected, updateConnection),
    services.appLifecycle.subscribe(updateConnection),
    // With the screen off, pings replace the frozen reconnection timer.
    observeStore(store, selectLastPing, updateConnection),
  ];

  return () => {
    unsubscribeFunctions.forEach(unsubscribe => unsubscribe());
    deferredActions.clear();
    socket.disconnect();
  };
};
