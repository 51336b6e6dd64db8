import {baseApi, toQueryResult} from './baseApi';

const OPEN_JOB_STATUSES = ['assigned', 'in_progress'];

const listOpenJobs = async (apiClient, assigneeId) => {
  const jobs = [];
  for (const status of OPEN_JOB_STATUSES) {
    let cursor;
    do {
      const {data} = await apiClient.get('/jobs', {
        params: {assigneeId, status, cursor},
      });
      jobs.push(...data.items);
      cursor = data.nextCursor;
    } while (cursor);
  }
  return jobs;
};

/** Stops at the first failure. Running it again continues with the jobs that remain. */
const reassignOpenJobs = async (
  apiClient,
  {previousAssigneeId, assigneeId},
) => {
  const jobs = await listOpenJobs(apiClient, previousAssigneeId);
  for (const job of jobs) {
    await apiClient.post(`/jobs/${job.id}/assign`, {assigneeId});
  }
  return {jobCount: jobs.length};
};

export const {
  useGetStaffQuery,
  useGetStaffMemberQuery,
  useDeactivateStaffMemberMutation,
  useReactivateStaffMemberMutation,
  useReassignOpenJobsMutation,
  useGetInvitesQuery,
  useCreateInviteMutation,
  useRevokeInviteMutation,
} = baseApi.injectEndpoints({
  endpoints: build => ({
    // A member's record holds their shift state and their count of open jobs.
    getStaff: build.query({
      query: () => '/staff',
      providesTags: ['Staff', 'Shift', 'Job'],
    }),
    getStaffMember: build.query({
      query: id => `/staff/${id}`,
      providesTags: ['Staff', 'Shift', 'Job'],
    }),
    deactivateStaffMember: build.mutation({
      query: id => ({method: 'POST', url: `/staff/${id}/deactivate`}),
      invalidatesTags: ['Staff', 'Plan', 'Shift', 'LiveMap'],
    }),
    reactivateStaffMember: build.mutation({
      query: id => ({method: 'POST', url: `/staff/${id}/reactivate`}),
      invalidatesTags: ['Staff', 'Plan'],
    }),
    reassignOpenJobs: build.mutation({
      queryFn: (reassignment, {extra}) =>
        toQueryResult(reassignOpenJobs(extra.apiClient, reassignment)),
      invalidatesTags: ['Job', 'LiveMap'],
    }),
    getInvites: build.query({
      query: () => '/invites',
      providesTags: ['Invite'],
    }),
    createInvite: build.mutation({
      query: data => ({method: 'POST', url: '/invites', data}),
      invalidatesTags: ['Invite', 'Plan'],
    }),
    revokeInvite: build.mutation({
      query: id => ({method: 'DELETE', url: `/invites/${id}`}),
      invalidatesTags: ['Invite', 'Plan'],
    }),
  }),
});
