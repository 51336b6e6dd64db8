import {baseApi, toQueryResult} from './baseApi';

export const {
  useUpdateProfileMutation,
  useChangePasswordMutation,
  useRequestEmailConfirmationMutation,
  useConfirmEmailMutation,
  useDeleteAccountMutation,
  useUpdateBusinessMutation,
  useUploadLogoMutation,
  useDeleteLogoMutation,
  useGetTimeZonesQuery,
} = baseApi.injectEndpoints({
  endpoints: build => ({
    updateProfile: build.mutation({
      query: data => ({method: 'PUT', url: '/me', data}),
      invalidatesTags: ['Profile'],
    }),
    changePassword: build.mutation({
      query: data => ({method: 'PUT', url: '/me/password', data}),
    }),
    requestEmailConfirmation: build.mutation({
      query: () => ({method: 'POST', url: '/me/email-confirmation/code'}),
    }),
    confirmEmail: build.mutation({
      query: data => ({method: 'POST', url: '/me/email-confirmation', data}),
      invalidatesTags: ['Profile'],
    }),
    deleteAccount: build.mutation({
      query: data => ({method: 'POST', url: '/me/deletion', data}),
    }),
    updateBusiness: build.mutation({
      query: data => ({method: 'PUT', url: '/business', data}),
      // The time zone and week start decide which day and week a record belongs to.
      invalidatesTags: ['Profile', 'Job', 'LiveMap', 'Shift'],
    }),
    uploadLogo: build.mutation({
      queryFn: (file, {extra}) =>
        toQueryResult(
          extra.fileTransfers.uploadFile({path: '/business/logo', file}),
        ),
      invalidatesTags: ['Profile'],
    }),
    deleteLogo: build.mutation({
      query: () => ({method: 'DELETE', url: '/business/logo'}),
      invalidatesTags: ['Profile'],
    }),
    getTimeZones: build.query({query: () => '/time-zones'}),
  }),
});
