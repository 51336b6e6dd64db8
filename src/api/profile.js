import {baseApi} from './baseApi';

export const profileApi = baseApi.injectEndpoints({
  endpoints: build => ({
    getProfile: build.query({query: () => '/me', providesTags: ['Profile']}),
  }),
});
