import {FILE_CHECK_TIMEOUT_MS} from './apiClient';
import {baseApi} from './baseApi';

export const {useCheckMediaIntegrityMutation} = baseApi.injectEndpoints({
  endpoints: build => ({
    checkMediaIntegrity: build.mutation({
      query: id => ({
        method: 'POST',
        url: `/media/${id}/integrity-check`,
        timeout: FILE_CHECK_TIMEOUT_MS,
      }),
      invalidatesTags: media => (media ? ['Media', 'Review'] : []),
    }),
  }),
});
