import {endOfDay} from 'date-fns/endOfDay';

const NEW_JOB = {
  status: 'draft',
  media: [],
  timeline: [],
  deletedMediaCount: 0,
};

const NEW_CUSTOMER = {jobCount: 0, lastVisitAt: null, archivedAt: null};

/**
 * The job as it will be once the server has the queued write.
 *
 * @param {import('@api/schema').Job | undefined} job
 * @param {object | undefined} queuedJob
 */
export const applyQueuedJob = (job, queuedJob) => {
  if (!queuedJob || (!job && !queuedJob.isNew)) {
    return job;
  }
  const result = {...NEW_JOB, ...job, ...queuedJob};
  return result.status === 'draft' && result.assigneeId
    ? {...result, status: 'assigned'}
    : result;
};

/**
 * @param {import('@api/schema').Customer | undefined} customer
 * @param {object | undefined} queuedCustomer
 */
export const applyQueuedCustomer = (customer, queuedCustomer) =>
  queuedCustomer && (customer || queuedCustomer.isNew)
    ? {...NEW_CUSTOMER, ...customer, ...queuedCustomer}
    : customer;

/**
 * Applies queued edits in place, and puts queued new records first.
 *
 * @template {{id: string}} T
 * @param {T[]} records
 * @param {object[]} queuedRecords
 * @param {(record: T | undefined, queuedRecord: object | undefined) => T} applyWrite
 * @param {(record: T) => boolean} isListed Whether a new record belongs to this list.
 * @returns {T[]}
 */
export const mergeQueuedRecords = (
  records,
  queuedRecords,
  applyWrite,
  isListed,
) => {
  const listedIds = new Set(records.map(({id}) => id));
  const queuedById = new Map(queuedRecords.map(record => [record.id, record]));
  return [
    ...queuedRecords
      .filter(({id, isNew}) => isNew && !listedIds.has(id))
      .map(queuedRecord => applyWrite(undefined, queuedRecord))
      .filter(isListed),
    ...records.map(record => applyWrite(record, queuedById.get(record.id))),
  ];
};

/**
 * Searches and date ranges are left to the server, so they list no queued job.
 *
 * @param {import('@api/schema').Job} job
 * @param {import('@api/jobs').JobFilter} filter
 * @param {Date} now
 */
export const isNewJobListed = (job, {view, q, from, to, ...fields}, now) => {
  const jobView =
    new Date(job.scheduledAt) > endOfDay(now) ? 'upcoming' : 'today';
  return (
    !(q || from || to) &&
    (!view || view === jobView) &&
    Object.entries(fields).every(
      ([name, value]) => !value || job[name] === value,
    )
  );
};
