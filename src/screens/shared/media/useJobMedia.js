import {useMemo} from 'react';
import {jobsApi} from '@api/jobs';
import {PHASES} from '@domain/jobRun';
import {useRunJob} from '@hooks/useRunJob';

/** An item from the offline queue has no server fields until the job is fetched again. */
const isOnServer = item => Boolean(item.integrityStatus);

/**
 * A job's uploaded items: before, then after, each in capture order. Staff get
 * them from their cached agenda.
 *
 * @param {string} jobId
 * @returns {{items?: import('@api/schema').Media[], isAwaited: (mediaId: string) => boolean, error?: object, refetch: () => unknown}}
 *   `isAwaited` is true for an item that is absent from `items` and can still arrive.
 */
export const useJobMedia = jobId => {
  const {job, error, refetch} = useRunJob(jobId);
  const media = job?.media;
  const items = useMemo(
    () =>
      media &&
      PHASES.flatMap(phase =>
        media.filter(item => item.phase === phase && isOnServer(item)),
      ),
    [media],
  );

  // A review entry can name an item that is newer than the cached job.
  const {isFetching} = jobsApi.endpoints.getJob.useQueryState(jobId);
  const isAwaited = mediaId =>
    isFetching || media.some(item => item.id === mediaId && !isOnServer(item));

  return {items, isAwaited, error, refetch};
};

/**
 * @param {import('@api/schema').Media[]} items
 * @param {'before' | 'after'} phase
 */
export const listComparableItems = (items, phase) =>
  items.filter(item => item.phase === phase && item.thumbnailUrl);
