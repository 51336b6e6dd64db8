import {useRef} from 'react';
import {useStore} from 'react-redux';
import {v4 as createUuid} from 'uuid';
import {getErrorMessage} from '@api/errorMessages';
import {EntryType} from '@domain/queueEntries';
import {useServices} from '@providers/ServicesProvider';
import {useToast} from '@providers/ToastProvider';
import {selectOpenShift} from '@redux/trackingSlice';
import {useGetQueue} from './useQueue';

const getCurrentTime = () => new Date().toISOString();

/**
 * A staff member's queued writes. Each resolves to true once it is on disk,
 * and to false after an error toast or for a repeated tap.
 */
export const useFieldActions = () => {
  const store = useStore();
  const {logger} = useServices();
  const {showError} = useToast();
  const getQueue = useGetQueue();
  const isWriting = useRef(false);

  const enqueueWrite = async write => {
    if (isWriting.current) {
      return false;
    }
    isWriting.current = true;
    try {
      await getQueue().enqueue(write);
      return true;
    } catch (error) {
      logger.logError(`storing a ${write.type} entry failed`, error);
      showError(getErrorMessage({code: 'storage_failed'}));
      return false;
    } finally {
      isWriting.current = false;
    }
  };

  const enqueueJobWrite = (type, job, fields) =>
    enqueueWrite({
      type,
      label: job.title,
      payload: {jobId: job.id, occurredAt: getCurrentTime(), ...fields},
    });

  return {
    startShift: async () =>
      Boolean(selectOpenShift(store.getState())) ||
      enqueueWrite({
        type: EntryType.shiftStart,
        payload: {id: createUuid(), startedAt: getCurrentTime()},
      }),
    endShift: shift =>
      enqueueWrite({
        type: EntryType.shiftEnd,
        payload: {shiftId: shift.id, endedAt: getCurrentTime()},
      }),
    startJob: job => enqueueJobWrite(EntryType.jobStart, job),
    completeJob: (job, {note}) =>
      enqueueJobWrite(EntryType.jobCompletion, job, {note: note || null}),
    reportBlocker: (job, {reason, note}) =>
      enqueueJobWrite(EntryType.jobBlocker, job, {reason, note: note || null}),
    deleteMedia: (job, {id, kind, phase, sha256}) =>
      enqueueJobWrite(EntryType.mediaDeletion, job, {
        mediaId: id,
        kind,
        phase,
        sha256,
      }),
  };
};
