import {baseApi} from './baseApi';

const LOOKUP_LIFETIME_S = 60;

export const geoApi = baseApi.injectEndpoints({
  endpoints: build => ({
    getReverseAddress: build.query({
      query: ({lat, lon}) => ({url: '/geo/reverse', params: {lat, lon}}),
      transformResponse: ({address}, meta, {lat, lon}) => ({address, lat, lon}),
      keepUnusedDataFor: LOOKUP_LIFETIME_S,
    }),
    searchAddresses: build.query({
      query: text => ({url: '/geo/search', params: {q: text}}),
      keepUnusedDataFor: LOOKUP_LIFETIME_S,
    }),
  }),
});

export const {useGetReverseAddressQuery, useSearchAddressesQuery} = geoApi;
