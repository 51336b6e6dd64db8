import {baseApi, toQueryResult} from './baseApi';

/** A change of tier moves the history window, which every list applies. */
const TIER_DEPENDENT_TAGS = [
  'Customer',
  'Job',
  'Media',
  'Plan',
  'Profile',
  'Report',
  'Review',
  'Shift',
];

export const {
  useGetPlanQuery,
  usePurchaseTierMutation,
  useRestorePlanMutation,
} = baseApi.injectEndpoints({
  endpoints: build => ({
    getPlan: build.query({
      queryFn: (_, {extra}) => toQueryResult(extra.billing.getPlan()),
      providesTags: ['Plan'],
    }),
    purchaseTier: build.mutation({
      queryFn: (tier, {extra}) => toQueryResult(extra.billing.purchase(tier)),
      invalidatesTags: TIER_DEPENDENT_TAGS,
    }),
    restorePlan: build.mutation({
      queryFn: (_, {extra}) => toQueryResult(extra.billing.restore()),
      invalidatesTags: TIER_DEPENDENT_TAGS,
    }),
  }),
});
