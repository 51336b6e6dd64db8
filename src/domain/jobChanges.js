import {isJobOpen} from './jobRun';

/**
 * The fields whose change matters to the assignee.
 *
 * @param {import('@api/schema').Job} job
 */
export const summarizeJob = job => ({
  id: job.id,
  status: job.status,
  title: job.title,
  notes: job.notes,
  scheduledAt: job.scheduledAt,
  siteAddress: job.siteAddress,
  siteLat: job.siteLat,
  siteLon: job.siteLon,
});

const classifyChange = (previousJob, job) => {
  const differsIn = fields =>
    fields.some(field => previousJob[field] !== job[field]);
  if (!isJobOpen(job)) {
    const wasOpen = Boolean(previousJob) && isJobOpen(previousJob);
    return wasOpen && job.status === 'cancelled' ? 'cancelled' : null;
  }
  if (!previousJob) {
    return 'added';
  }
  if (differsIn(['scheduledAt', 'siteAddress', 'siteLat', 'siteLon'])) {
    return 'moved';
  }
  return differsIn(['title', 'notes']) ? 'edited' : null;
};

/**
 * What the owner changed between two agendas. `removed` is a reassignment.
 *
 * @param {Array<ReturnType<typeof summarizeJob>>} previousJobs
 * @param {Array<ReturnType<typeof summarizeJob>>} jobs
 * @returns {Array<{job: object, change: 'added' | 'moved' | 'edited' | 'cancelled' | 'removed'}>}
 */
export const listJobChanges = (previousJobs, jobs) => {
  const previousJobsById = new Map(previousJobs.map(job => [job.id, job]));
  const jobIds = new Set(jobs.map(({id}) => id));
  return [
    ...jobs.map(job => ({
      job,
      change: classifyChange(previousJobsById.get(job.id), job),
    })),
    ...previousJobs
      .filter(job => isJobOpen(job) && !jobIds.has(job.id))
      .map(job => ({job, change: 'removed'})),
  ].filter(({change}) => change);
};
