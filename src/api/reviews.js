import {baseApi} from './baseApi';
import {buildPagedQuery} from './pagination';

export const {
  useGetReviewCountQuery,
  useGetReviewsInfiniteQuery,
  useUpdateReviewMutation,
} = baseApi.injectEndpoints({
  endpoints: build => ({
    getReviewCount: build.query({
      query: () => '/reviews/count',
      providesTags: ['Review'],
    }),
    getReviews: buildPagedQuery(build, {
      query: () => ({url: '/reviews'}),
      providesTags: ['Review'],
    }),
    updateReview: build.mutation({
      query: ({id, isReviewed}) => ({
        method: 'PUT',
        url: `/reviews/${id}`,
        data: {isReviewed},
      }),
      invalidatesTags: ['Review'],
    }),
  }),
});
