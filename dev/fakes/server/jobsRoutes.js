import {endOfDay} from 'date-fns/endOfDay';
import {buildCustomer, buildJob} from '../../testing/builders';
import {buildJobDetail} from './fieldWorkRoutes';
import {buildPage} from './paging';
import {findRecord, Problem} from './problems';

const listVisibleJobs = ({jobs}, user) =>
  jobs.filter(job => user.role === 'owner' || job.assigneeId === user.id);

const containsText = (text, query = '') =>
  text.toLowerCase().includes(query.toLowerCase());

const getJobView = ({status, scheduledAt}) => {
  if (status === 'completed' || status === 'cancelled') {
    return 'past';
  }
  return new Date(scheduledAt) > endOfDay(new Date()) ? 'upcoming' : 'today';
};

const matchesQuery = (job, query) =>
  ['status', 'assigneeId', 'customerId'].every(
    field => !query[field] || query[field] === job[field],
  ) &&
  (!query.view || query.view === getJobView(job)) &&
  containsText(job.title, query.q);

const updateJob = (state, job, fields) => {
  Object.assign(job, fields);
  const findName = (records, id) => records.find(item => item.id === id)?.name;
  job.customerName =
    findName(state.customers, job.customerId) ?? job.customerName;
  job.assigneeName = findName(state.users, job.assigneeId) ?? null;
  if (job.status === 'draft' && job.assigneeId) {
    job.status = 'assigned';
  }
  return job;
};

const updateCustomer = ({state, params}, fields) =>
  Object.assign(findRecord(state.customers, params.id), fields);

/** `state.hiddenJobCount` sets the job list's `hiddenCount`. */
export const jobsRoutes = {
  'GET /jobs': ({state, user, query}) =>
    buildPage(
      listVisibleJobs(state, user).filter(job => matchesQuery(job, query)),
      query,
      state.hiddenJobCount,
    ),
  'GET /jobs/statistics': ({state: {jobs}}) => {
    const countJobs = status =>
      jobs.filter(job => job.status === status).length;
    return {
      todayCount: jobs.length - countJobs('cancelled'),
      completedCount: countJobs('completed'),
      inProgressCount: countJobs('in_progress'),
      hasJobs: jobs.length > 0,
    };
  },
  'GET /jobs/{id}': ({state, user, params}) =>
    buildJobDetail(state, findRecord(listVisibleJobs(state, user), params.id)),
  'POST /jobs': ({state, body}) => {
    state.jobs.push(updateJob(state, buildJob({status: 'draft'}), body));
    return state.jobs.at(-1);
  },
  'PUT /jobs/{id}': ({state, params, body}) =>
    updateJob(state, findRecord(state.jobs, params.id), body),
  'POST /jobs/{id}/assign': ({state, params, body}) =>
    updateJob(state, findRecord(state.jobs, params.id), {
      ...body,
      status: 'assigned',
      startedAt: null,
    }),
  'POST /jobs/{id}/cancel': ({state, params}) =>
    Object.assign(findRecord(state.jobs, params.id), {
      status: 'cancelled',
      cancelledAt: new Date().toISOString(),
    }),

  'GET /customers': ({state, query}) =>
    buildPage(
      state.customers.filter(
        ({name, archivedAt}) =>
          Boolean(archivedAt) === (query.archived === 'true') &&
          containsText(name, query.q),
      ),
      query,
    ),
  'GET /customers/{id}': ({state, params}) =>
    findRecord(state.customers, params.id),
  'POST /customers': ({state, body}) => {
    state.customers.push(buildCustomer(body));
    return state.customers.at(-1);
  },
  'PUT /customers/{id}': request => updateCustomer(request, request.body),
  'POST /customers/{id}/archive': request =>
    updateCustomer(request, {archivedAt: new Date().toISOString()}),
  'POST /customers/{id}/restore': request =>
    updateCustomer(request, {archivedAt: null}),
  'DELETE /customers/{id}': ({state, params}) => {
    if (!findRecord(state.customers, params.id).isDeletable) {
      throw new Problem(422, 'customer_has_jobs');
    }
    state.customers = state.customers.filter(({id}) => id !== params.id);
  },
};
