import {baseApi} from './baseApi';

export const jobsApi = baseApi.injectEndpoints({
  endpoints: build => ({
    getJob: build.query({
      query: id => `/jobs/${id}`,
      providesTags: (job, error, id) => [{type: 'Job', id}, 'Media'],
    }),
  }),
});

export const {useGetJobQuery} = jobsApi;
