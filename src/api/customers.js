import {baseApi} from './baseApi';
import {buildPagedQuery} from './pagination';

// Only the first page is kept for offline use, so it is as large as the server allows.
const PAGE_SIZE = 100;

// A customer's record holds their job count and last visit.
const CUSTOMER_TAGS = ['Customer', 'Job', 'Plan'];

export const {
  useGetCustomersInfiniteQuery,
  useGetCustomerQuery,
  useSetCustomerArchivedMutation,
  useDeleteCustomerMutation,
} = baseApi.injectEndpoints({
  endpoints: build => ({
    getCustomers: buildPagedQuery(build, {
      query: filter => ({
        url: '/customers',
        params: {...filter, limit: PAGE_SIZE},
      }),
      providesTags: [...CUSTOMER_TAGS, {type: 'Customer', id: 'list'}],
    }),
    getCustomer: build.query({
      query: id => `/customers/${id}`,
      providesTags: CUSTOMER_TAGS,
    }),
    setCustomerArchived: build.mutation({
      query: ({id, isArchived}) => ({
        method: 'POST',
        url: `/customers/${id}/${isArchived ? 'archive' : 'restore'}`,
      }),
      invalidatesTags: ['Customer'],
    }),
    deleteCustomer: build.mutation({
      query: id => ({method: 'DELETE', url: `/customers/${id}`}),
      // After a success the deleted record must not be fetched again.
      invalidatesTags: (result, error) =>
        error ? ['Customer'] : [{type: 'Customer', id: 'list'}],
    }),
  }),
});
