import {i18n} from '@translations/index';
import {FILE_CHECK_TIMEOUT_MS} from './apiClient';
import {baseApi} from './baseApi';

export const {
  useGetReportsQuery,
  useCreateReportMutation,
  useEmailReportMutation,
  useRevokeReportLinkMutation,
} = baseApi.injectEndpoints({
  endpoints: build => ({
    getReports: build.query({
      query: jobId => `/jobs/${jobId}/reports`,
      // `isOutdated` follows the job's media, and the recipient follows its customer.
      providesTags: ['Report', 'Job', 'Customer'],
    }),
    createReport: build.mutation({
      query: jobId => ({
        method: 'POST',
        url: '/reports',
        data: {jobId, language: i18n.resolvedLanguage},
        timeout: FILE_CHECK_TIMEOUT_MS,
      }),
      invalidatesTags: ['Report', 'Job', 'Media', 'Review'],
    }),
    emailReport: build.mutation({
      query: id => ({method: 'POST', url: `/reports/${id}/email`}),
      invalidatesTags: ['Report', 'Job'],
    }),
    revokeReportLink: build.mutation({
      query: id => ({method: 'POST', url: `/reports/${id}/revocation`}),
      invalidatesTags: ['Report', 'Job'],
    }),
  }),
});
