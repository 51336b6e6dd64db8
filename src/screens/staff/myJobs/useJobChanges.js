import {useNavigation} from '@react-navigation/native';
import {useEffect, useEffectEvent, useMemo, useState} from 'react';
import {array, object, string} from 'yup';
import {isJobOpen} from '@domain/jobRun';
import {listJobChanges, summarizeJob} from '@domain/jobChanges';
import {useProfile} from '@hooks/useProfile';
import {useServices} from '@providers/ServicesProvider';
import {createRecordStorage} from '@sync/recordStorage';

const RECORD_ID = 'seenJobs';

const seenJobsSchema = array(object({id: string().required()})).required();

/**
 * What changed in `jobs` since the user last left this screen.
 *
 * @param {import('@api/schema').Job[] | undefined} jobs
 * @returns {Record<string, 'added' | 'moved' | 'edited'>} By job id.
 */
export const useJobChanges = jobs => {
  const services = useServices();
  const navigation = useNavigation();
  const userId = useProfile().user.id;
  const storage = useMemo(
    () =>
      createRecordStorage(services, {
        keyPrefix: `cache:${userId}:`,
        version: 1,
        schema: seenJobsSchema,
      }),
    [services, userId],
  );
  // Undefined while loading, and null before the first agenda after a sign-in.
  const [seenJobs, setSeenJobs] = useState();

  const markJobsSeen = useEffectEvent(() => {
    if (jobs) {
      const summaries = jobs.map(summarizeJob);
      setSeenJobs(summaries);
      storage
        .writeRecord(RECORD_ID, summaries)
        .catch(error =>
          services.logger.logError('storing seen jobs failed', error),
        );
    }
  });

  useEffect(() => {
    storage.readRecord(RECORD_ID).then(setSeenJobs, () => setSeenJobs(null));
  }, [storage]);

  useEffect(() => {
    if (seenJobs === null && jobs) {
      markJobsSeen();
    }
  }, [seenJobs, jobs]);

  useEffect(
    () => navigation.addListener('blur', () => markJobsSeen()),
    [navigation],
  );

  useEffect(
    () =>
      services.appLifecycle.subscribe(
        isActive => !isActive && navigation.isFocused() && markJobsSeen(),
      ),
    [navigation, services],
  );

  return useMemo(
    () =>
      Object.fromEntries(
        (seenJobs && jobs ? listJobChanges(seenJobs, jobs) : [])
          .filter(({job}) => isJobOpen(job))
          .map(({job, change}) => [job.id, change]),
      ),
    [seenJobs, jobs],
  );
};
