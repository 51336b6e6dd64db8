import {createHash} from 'node:crypto';
import {buildMedia, buildShift} from '../../testing/builders';
import {findRecord, Problem} from './problems';

const findOpenShift = ({shifts}, user) =>
  shifts.find(({userId, endedAt}) => userId === user.id && !endedAt) ?? null;

const listAssignedJobs = ({jobs}, user) =>
  jobs.filter(({assigneeId}) => assigneeId === user.id);

const listJobMedia = ({media}, job) =>
  media.filter(({jobId}) => jobId === job.id);

const findActiveJob = ({state, user, params}, expectedStatus) => {
  const job = findRecord(listAssignedJobs(state, user), params.id);
  if (job.status === 'cancelled') {
    throw new Problem(422, 'job_cancelled');
  }
  if (expectedStatus && job.status !== expectedStatus) {
    throw new Problem(422, 'invalid_transition');
  }
  return job;
};

/** @returns {import('@api/schema').JobDetail} */
export const buildJobDetail = (state, job) => ({
  deletedMediaCount: 0,
  timeline: [],
  media: listJobMedia(state, job),
  ...job,
});

const receiveMedia = ({state, user, body}) => {
  const {isMockLocation, sentAt, ...metadata} = JSON.parse(
    body.fields.metadata,
  );
  const sha256 = createHash('sha256').update(body.file.bytes).digest('hex');
  if (state.deletedMediaIds.includes(metadata.id)) {
    return {status: 'deleted', sha256, media: null};
  }
  if (sha256 !== metadata.sha256) {
    return {status: 'integrity_failed', sha256, media: null};
  }
  if (!state.media.some(({id}) => id === metadata.id)) {
    state.media.push(
      buildMedia({
        ...metadata,
        takenBy: user.id,
        takenByName: user.name,
        reviewFlags: isMockLocation ? ['mock_location'] : [],
      }),
    );
  }
  const media = findRecord(state.media, metadata.id);
  return {status: 'uploaded', sha256, media};
};

/** The routes behind a staff member's offline queue and agenda. */
export const fieldWorkRoutes = {
  'GET /agenda': ({state, user}) => ({
    items: listAssignedJobs(state, user).map(job => buildJobDetail(state, job)),
  }),
  'GET /shifts/current': ({state, user}) => ({
    shift: findOpenShift(state, user),
  }),
  'POST /shifts': ({state, user, body}) => {
    state.shifts.push(buildShift({...body, userId: user.id}));
    return state.shifts.at(-1);
  },
  'POST /shifts/{id}/end': ({state, params, body}) =>
    Object.assign(findRecord(state.shifts, params.id), body),
  'POST /pings': ({state, body}) => {
    findRecord(state.shifts, body.shiftId);
    state.pings.push(...body.pings);
    return {acceptedCount: body.pings.length};
  },
  'POST /jobs/{id}/start': request =>
    Object.assign(findActiveJob(request, 'assigned'), {
      status: 'in_progress',
      startedAt: request.body.occurredAt,
    }),
  'POST /jobs/{id}/complete': request => {
    const job = findActiveJob(request, 'in_progress');
    const phases = listJobMedia(request.state, job).map(({phase}) => phase);
    if (!phases.includes('before') || !phases.includes('after')) {
      throw new Problem(422, 'media_required');
    }
    return Object.assign(job, {
      status: 'completed',
      completedAt: request.body.occurredAt,
      completionNote: request.body.note,
    });
  },
  'POST /jobs/{id}/blockers': request => findActiveJob(request),
  'POST /media': receiveMedia,
  'POST /media/{id}/deletion': ({state, params}) => {
    state.media = state.media.filter(({id}) => id !== params.id);
    state.deletedMediaIds.push(params.id);
    return {id: params.id};
  },
};
