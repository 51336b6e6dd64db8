import {useCallback} from 'react';
import {useDispatch, useSelector} from 'react-redux';
import {
  getUserRuntime,
  selectQueuedCustomers,
  selectQueuedJobs,
  selectUnsentCount,
} from '@redux/queueSlice';
import {submitEntry} from '@sync/queue/submitEntry';

/** @returns {() => import('@sync/queue/offlineQueue').OfflineQueue} For event handlers. */
export const useGetQueue = () => {
  const dispatch = useDispatch();
  return useCallback(() => dispatch(getUserRuntime()).queue, [dispatch]);
};

/**
 * A failure to store the entry is reported as a rejection, so a form has one error path.
 *
 * @returns {(write: {type: string, payload: object, label?: string}) => Promise<import('@sync/queue/submitEntry').SubmitOutcome>}
 */
export const useSubmitEntry = () => {
  const getQueue = useGetQueue();
  return useCallback(
    write =>
      submitEntry(getQueue(), write).catch(() => ({
        status: 'rejected',
        error: {status: 0, code: 'storage_failed', fieldErrors: []},
      })),
    [getQueue],
  );
};

/** The owner's job writes that cached queries may not show yet. */
export const useQueuedJobs = () => useSelector(selectQueuedJobs);

/** The owner's customer writes that cached queries may not show yet. */
export const useQueuedCustomers = () => useSelector(selectQueuedCustomers);

/** Waiting and rejected entries, pings aside. */
export const useUnsentCount = () => useSelector(selectUnsentCount);
