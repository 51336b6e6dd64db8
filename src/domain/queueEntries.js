/**
 * @typedef {object} QueueEntry
 * @property {string} id Also the idempotency key. An upload's id is its media id.
 * @property {number} sequence The order of creation, which a clock change cannot disturb.
 * @property {string} type A value of `EntryType`.
 * @property {object} payload
 * @property {string | null} label The job title or customer name, for display.
 * @property {string} createdAt
 * @property {'pending' | 'sending' | 'sent' | 'rejected'} status
 * @property {import('@api/errors').RequestError | null} error The last failure.
 * @property {number | null} sentAtMs
 * @property {number} attemptCount Failed attempts since launch.
 * @property {number} nextAttemptAtMs
 * @property {number} progress The uploaded fraction while sending.
 */

export const EntryType = {
  shiftStart: 'shiftStart',
  shiftEnd: 'shiftEnd',
  ping: 'ping',
  jobStart: 'jobStart',
  jobCompletion: 'jobCompletion',
  jobBlocker: 'jobBlocker',
  mediaUpload: 'mediaUpload',
  mediaDeletion: 'mediaDeletion',
  jobCreation: 'jobCreation',
  jobUpdate: 'jobUpdate',
  customerCreation: 'customerCreation',
  customerUpdate: 'customerUpdate',
};

/** @param {QueueEntry} entry */
export const isEntryWaiting = ({status}) =>
  status === 'pending' || status === 'sending';

/**
 * The entries whose effect the app shows before the server's copy has it.
 *
 * @param {QueueEntry[]} entries
 * @param {string[]} types
 */
export const listEffectiveEntries = (entries, types) =>
  entries.filter(
    ({type, status}) => status !== 'rejected' && types.includes(type),
  );

/**
 * The latest queued version of each record, in order of first appearance.
 *
 * @param {QueueEntry[]} entries
 * @param {string} creationType
 * @param {string} updateType
 * @returns {Array<{id: string, isNew: boolean, isPending: boolean}>} With the payload's fields.
 */
export const listQueuedRecords = (entries, creationType, updateType) => {
  const recordsById = new Map();
  listEffectiveEntries(entries, [creationType, updateType]).forEach(entry => {
    const earlierRecord = recordsById.get(entry.payload.id);
    recordsById.set(entry.payload.id, {
      ...earlierRecord,
      ...entry.payload,
      isNew: earlierRecord?.isNew ?? entry.type === creationType,
      isPending: isEntryWaiting(entry),
    });
  });
  return [...recordsById.values()];
};
