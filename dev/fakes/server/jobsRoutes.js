import {buildJobDetail} from './fieldWorkRoutes';
import {findRecord} from './problems';

const listVisibleJobs = ({jobs}, user) =>
  jobs.filter(job => user.role === 'owner' || job.assigneeId === user.id);

export const jobsRoutes = {
  'GET /jobs/{id}': ({state, user, params}) =>
    buildJobDetail(state, findRecord(listVisibleJobs(state, user), params.id)),
};
