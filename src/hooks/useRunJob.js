import {useMemo, useRef} from 'react';
import {useDispatch, useSelector} from 'react-redux';
import {agendaApi, selectServerAgenda} from '@api/agenda';
import {useGetJobQuery} from '@api/jobs';
import {applyQueueToJob} from '@domain/jobRun';
import {selectQueueEntries} from '@redux/queueSlice';

/**
 * One of the staff member's jobs with their queued actions applied. It comes
 * from the cached agenda, and from the server when it is older than that.
 *
 * @param {string} jobId
 * @returns {{job?: import('@domain/jobRun').RunJob, isUnassigned: boolean, error?: object, refetch: () => void}}
 *   After a reassignment, `job` keeps its last value.
 */
export const useRunJob = jobId => {
  const dispatch = useDispatch();
  const agendaJob = useSelector(state =>
    selectServerAgenda(state)?.find(({id}) => id === jobId),
  );
  const entries = useSelector(selectQueueEntries);
  const query = useGetJobQuery(jobId, {skip: Boolean(agendaJob)});
  const lastJob = useRef();
  lastJob.current = agendaJob ?? query.currentData ?? lastJob.current;
  const serverJob = lastJob.current;

  const job = useMemo(
    () => serverJob && applyQueueToJob(serverJob, entries),
    [serverJob, entries],
  );
  const refetchAgenda = () =>
    dispatch(
      agendaApi.endpoints.getAgenda.initiate(undefined, {
        subscribe: false,
        forceRefetch: true,
      }),
    );

  return {
    job,
    isUnassigned: !agendaJob && query.error?.status === 404,
    error: query.error,
    refetch: agendaJob ? refetchAgenda : query.refetch,
  };
};
