import {number, object, string} from 'yup';
import {EntryType} from '@domain/queueEntries';
import {createRecordStorage} from '../recordStorage';

const ENTRY_FORMAT_VERSION = 1;

const storedEntrySchema = object({
  id: string().required(),
  sequence: number().required(),
  type: string().required().oneOf(Object.values(EntryType)),
  payload: object().required(),
  createdAt: string().required(),
  status: string().required().oneOf(['pending', 'sent', 'rejected']),
});

/** Not stored, so each waiting entry is attempted at once after a launch. */
export const INITIAL_ATTEMPT_STATE = {
  attemptCount: 0,
  nextAttemptAtMs: 0,
  progress: 0,
};

/**
 * @param {import('@services/types').Services} services
 * @param {string} userId
 */
export const createEntryStorage = (services, userId) => {
  const storage = createRecordStorage(services, {
    keyPrefix: `queue:${userId}:`,
    version: ENTRY_FORMAT_VERSION,
    schema: storedEntrySchema,
  });
  return {
    /** @returns {Promise<import('@domain/queueEntries').QueueEntry[]>} In sequence order. */
    listEntries: async () =>
      (await storage.listRecords())
        .map(record => ({...record, ...INITIAL_ATTEMPT_STATE}))
        .sort((first, second) => first.sequence - second.sequence),
    writeEntry: ({attemptCount, nextAttemptAtMs, progress, ...record}) =>
      storage.writeRecord(record.id, record),
    removeEntry: storage.removeRecord,
    waitForWrites: storage.waitForWrites,
  };
};
