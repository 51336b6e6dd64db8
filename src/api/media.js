import {baseApi} from './baseApi';

export const mediaApi = baseApi.injectEndpoints({
  endpoints: build => ({
    checkMediaIntegrity: build.mutation({
      query: id => ({method: 'POST', url: `/media/${id}/integrity-check`}),
      invalidatesTags: media => (media ? ['Media', 'Review'] : []),
    }),
  }),
});

export const {useCheckMediaIntegrityMutation} = mediaApi;
