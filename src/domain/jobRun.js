import {endOfDay} from 'date-fns/endOfDay';
import {isSameDay} from 'date-fns/isSameDay';
import {EntryType, isEntryWaiting, listEffectiveEntries} from './queueEntries';

/**
 * A media item from the server, or one that is still on the phone.
 *
 * @typedef {Partial<import('@api/schema').Media> & {uploadState: 'pending' | 'uploading' | 'uploaded' | 'failed', path?: string}} RunMedia
 */

/**
 * A job as its assignee sees it, with their queued actions applied.
 *
 * @typedef {import('@api/schema').Job & {media: RunMedia[], isSyncPending: boolean, rejectedCount: number}} RunJob
 */

export const PHASES = ['before', 'after'];

export const RUN_STEPS = ['start', ...PHASES, 'complete'];

const UPLOAD_STATES = {
  pending: 'pending',
  sending: 'uploading',
  sent: 'uploaded',
  rejected: 'failed',
};

// Checking the status lets a cancellation on the server stand.
const applyTransition = (job, {type, payload}) => {
  if (type === EntryType.jobStart && job.status === 'assigned') {
    return {...job, status: 'in_progress', startedAt: payload.occurredAt};
  }
  if (type === EntryType.jobCompletion && job.status === 'in_progress') {
    return {
      ...job,
      status: 'completed',
      completedAt: payload.occurredAt,
      completionNote: payload.note,
    };
  }
  return job;
};

const mergeMedia = (serverMedia, entries) => {
  const mediaById = new Map(
    serverMedia.map(media => [media.id, {...media, uploadState: 'uploaded'}]),
  );
  entries
    .filter(({type}) => type === EntryType.mediaUpload)
    .forEach(({id, status, payload}) =>
      mediaById.set(id, {
        ...payload,
        ...mediaById.get(id),
        uploadState: UPLOAD_STATES[status],
      }),
    );
  listEffectiveEntries(entries, [EntryType.mediaDeletion]).forEach(
    ({payload}) => mediaById.delete(payload.mediaId),
  );
  return [...mediaById.values()].sort(
    (first, second) =>
      Date.parse(first.capturedAt) - Date.parse(second.capturedAt),
  );
};

/**
 * @param {import('@api/schema').JobDetail} job
 * @param {import('./queueEntries').QueueEntry[]} allEntries
 * @returns {RunJob}
 */
export const applyQueueToJob = (job, allEntries) => {
  const entries = allEntries.filter(({payload}) => payload.jobId === job.id);
  const transitions = listEffectiveEntries(entries, [
    EntryType.jobStart,
    EntryType.jobCompletion,
  ]);
  return {
    ...transitions.reduce(applyTransition, job),
    media: mergeMedia(job.media, entries),
    isSyncPending: transitions.some(isEntryWaiting),
    rejectedCount: entries.filter(({status}) => status === 'rejected').length,
  };
};

/**
 * A rejected upload is no proof, because the server does not have it.
 *
 * @param {RunJob} job
 * @param {'before' | 'after'} phase
 */
export const hasPhaseProof = (job, phase) =>
  job.media.some(
    media => media.phase === phase && media.uploadState !== 'failed',
  );

/** @param {{status: string}} job */
export const isJobOpen = ({status}) =>
  status === 'assigned' || status === 'in_progress';

/**
 * @param {RunJob} job
 * @returns {'start' | 'before' | 'after' | 'complete' | null} Null once the job is closed.
 */
export const getNextStep = job => {
  if (!isJobOpen(job)) {
    return null;
  }
  if (job.status === 'assigned') {
    return 'start';
  }
  const phase = PHASES.find(name => !hasPhaseProof(job, name));
  return phase ?? 'complete';
};

const STATUS_ORDER = ['in_progress', 'assigned', 'completed', 'cancelled'];

const compareByStatusAndTime = (first, second) =>
  STATUS_ORDER.indexOf(first.status) - STATUS_ORDER.indexOf(second.status) ||
  Date.parse(first.scheduledAt) - Date.parse(second.scheduledAt);

/**
 * Every open job is in one of the two lists. A closed job stays on the day it
 * closed, or until its completion has been sent.
 *
 * @param {RunJob[]} jobs
 * @param {Date} now
 * @returns {{today: RunJob[], upcoming: RunJob[]}}
 */
export const splitAgenda = (jobs, now) => {
  const isUpcoming = ({status, scheduledAt}) =>
    (status === 'assigned' || status === 'cancelled') &&
    new Date(scheduledAt) > endOfDay(now);
  const isForToday = job =>
    isJobOpen(job) ||
    job.isSyncPending ||
    isSameDay(job.completedAt ?? job.cancelledAt, now) ||
    isSameDay(job.scheduledAt, now);
  const sortedJobs = [...jobs].sort(compareByStatusAndTime);
  return {
    today: sortedJobs.filter(job => !isUpcoming(job) && isForToday(job)),
    upcoming: sortedJobs.filter(isUpcoming),
  };
};
