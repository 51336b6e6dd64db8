import {FILE_CHECK_TIMEOUT_MS} from './apiClient';
import {baseApi} from './baseApi';
import {buildPagedQuery} from './pagination';

const JOB_CHANGE_TAGS = ['Job', 'Staff', 'LiveMap'];

/**
 * @typedef {object} JobFilter
 * @property {'today' | 'upcoming' | 'past'} [view] Without one: open jobs, then closed jobs, latest first.
 * @property {import('./schema').JobStatus} [status]
 * @property {string} [assigneeId]
 * @property {string} [customerId]
 * @property {string} [from] `YYYY-MM-DD` in the business's time zone.
 * @property {string} [to] Inclusive.
 * @property {string} [q]
 */

export const jobsApi = baseApi.injectEndpoints({
  endpoints: build => ({
    getJobs: buildPagedQuery(build, {
      query: params => ({url: '/jobs', params}),
      providesTags: ['Job', 'Media', 'Plan'],
    }),
    getJobStatistics: build.query({
      query: () => '/jobs/statistics',
      providesTags: ['Job'],
    }),
    getJob: build.query({
      query: id => `/jobs/${id}`,
      providesTags: (job, error, id) => [{type: 'Job', id}, 'Media'],
    }),
    assignJob: build.mutation({
      query: ({id, assigneeId}) => ({
        method: 'POST',
        url: `/jobs/${id}/assign`,
        data: {assigneeId},
      }),
      invalidatesTags: JOB_CHANGE_TAGS,
    }),
    cancelJob: build.mutation({
      query: id => ({method: 'POST', url: `/jobs/${id}/cancel`}),
      invalidatesTags: JOB_CHANGE_TAGS,
    }),
    checkJobIntegrity: build.mutation({
      query: id => ({
        method: 'POST',
        url: `/jobs/${id}/integrity-check`,
        timeout: FILE_CHECK_TIMEOUT_MS,
      }),
      invalidatesTags: ['Media', 'Review'],
    }),
  }),
});

export const {
  useGetJobsInfiniteQuery,
  useGetJobStatisticsQuery,
  useGetJobQuery,
  useAssignJobMutation,
  useCancelJobMutation,
  useCheckJobIntegrityMutation,
} = jobsApi;
