import {skipToken} from '@reduxjs/toolkit/query';
import {
  useGetCustomerQuery,
  useGetCustomersInfiniteQuery,
} from '@api/customers';
import {useGetJobQuery} from '@api/jobs';
import {
  applyQueuedCustomer,
  applyQueuedJob,
  mergeQueuedRecords,
} from '@domain/queuedRecords';
import {useToast} from '@providers/ToastProvider';
import {i18n} from '@translations/index';
import {usePagedListProps} from './usePagedListProps';
import {useQueuedCustomers, useQueuedJobs, useSubmitEntry} from './useQueue';

/**
 * @template T
 * @typedef {object} RecordState
 * @property {(T & {isNew?: boolean, isPending?: boolean}) | undefined} record With its queued write applied.
 * @property {import('@api/errors').RequestError | undefined} error
 * @property {(() => unknown) | undefined} refetch Undefined while the server does not have the record.
 */

const createRecordHook = (useQuery, useQueuedRecords, applyWrite) => id => {
  const queuedRecord = useQueuedRecords().find(record => record.id === id);
  const isOnServer = id && !(queuedRecord?.isNew && queuedRecord.isPending);
  const {currentData, error, refetch} = useQuery(isOnServer ? id : skipToken);
  return {
    record:
      error?.status === 404 ? undefined : applyWrite(currentData, queuedRecord),
    error,
    refetch: isOnServer ? refetch : undefined,
  };
};

/** @type {(jobId?: string) => RecordState<import('@api/schema').JobDetail>} */
export const useJobRecord = createRecordHook(
  useGetJobQuery,
  useQueuedJobs,
  applyQueuedJob,
);

/** @type {(customerId?: string) => RecordState<import('@api/schema').Customer>} */
export const useCustomerRecord = createRecordHook(
  useGetCustomerQuery,
  useQueuedCustomers,
  applyQueuedCustomer,
);

/**
 * The props of `PagedList` for the customers, with their queued writes.
 *
 * @param {{q?: string, archived?: true}} filter
 */
export const useCustomerList = filter => {
  const list = usePagedListProps(useGetCustomersInfiniteQuery(filter));
  const items = mergeQueuedRecords(
    list.items,
    useQueuedCustomers(),
    applyQueuedCustomer,
    () => !filter.q && !filter.archived,
  );
  return {...list, items};
};

/**
 * Saves an editor's record through the offline queue, and tells the user when it
 * has to wait. Rejects with the server's refusal.
 *
 * @returns {(write: {type: string, payload: object, label: string}) => Promise<void>}
 */
export const useSaveRecord = () => {
  const submitEntry = useSubmitEntry();
  const toast = useToast();
  return async write => {
    const {status, error} = await submitEntry(write);
    if (status === 'rejected') {
      throw error;
    }
    if (status === 'pending') {
      toast.showInfo(i18n.t('jobs:write.pending'));
    }
  };
};
