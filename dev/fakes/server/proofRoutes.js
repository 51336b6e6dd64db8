import {buildReport} from '../../testing/proofBuilders';
import {buildPage} from './paging';
import {findRecord, Problem} from './problems';

const listReports = (state, jobId) =>
  (state.reports ??= []).filter(report => report.jobId === jobId);

const listPendingReviews = state =>
  (state.reviews ?? []).filter(entry => !state.reviewedIds?.includes(entry.id));

const findRecipient = (state, job) => ({
  id: job.customerId,
  name: job.customerName,
  email: state.customers.find(({id}) => id === job.customerId)?.email ?? null,
});

const updateReport = (state, id, changes) =>
  Object.assign(findRecord(state.reports, id), changes);

export const proofRoutes = {
  'GET /jobs/{id}/reports': ({state, params}) => {
    const job = findRecord(state.jobs, params.id);
    return {
      items: listReports(state, job.id).toReversed(),
      jobTitle: job.title,
      customer: findRecipient(state, job),
    };
  },

  'POST /reports': ({state, body: {jobId}}) => {
    const version = listReports(state, jobId).length + 1;
    state.reports.push(buildReport({jobId, version}));
    return state.reports.at(-1);
  },

  'GET /reports/{id}/pdf': ({state, params}) =>
    `%PDF version ${findRecord(state.reports, params.id).version}`,

  'POST /reports/{id}/email': ({state, user, params}) => {
    if (!user.isEmailConfirmed) {
      throw new Problem(403, 'email_unconfirmed');
    }
    return updateReport(state, params.id, {
      emailedAt: new Date().toISOString(),
    });
  },

  'POST /reports/{id}/revocation': ({state, params}) =>
    updateReport(state, params.id, {verificationUrl: null}),

  'GET /reviews': ({state, query}) =>
    buildPage(listPendingReviews(state), query, state.hiddenReviewCount),

  'GET /reviews/count': ({state}) => ({
    count: listPendingReviews(state).length,
  }),

  'PUT /reviews/{id}': ({state, params: {id}, body}) => {
    const otherIds = (state.reviewedIds ?? []).filter(other => other !== id);
    state.reviewedIds = body.isReviewed ? [...otherIds, id] : otherIds;
  },
};
