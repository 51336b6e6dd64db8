import {baseApi} from './baseApi';

const RESULT_LIFETIME_S = 60;

const addressSearchApi = baseApi.injectEndpoints({
  endpoints: build => ({
    searchAddresses: build.query({
      query: text => ({url: '/geo/search', params: {q: text}}),
      keepUnusedDataFor: RESULT_LIFETIME_S,
    }),
  }),
});

export const {useSearchAddressesQuery} = addressSearchApi;
