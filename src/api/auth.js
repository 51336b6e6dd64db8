import {baseApi, toQueryResult} from './baseApi';

/** Replaces a regional setting of the phone that the server does not know. */
const REGION_FALLBACKS = {timeZone: 'UTC', country: 'US'};

const postPublicly = async ({publicClient}, path, body) =>
  (await publicClient.post(path, body)).data;

const signUp = async (runtime, fields) => {
  const {locale} = runtime.services;
  const body = {
    ...fields,
    timeZone: locale.getTimeZone(),
    country: locale.getCountry(),
  };
  try {
    return await postPublicly(runtime, '/auth/signup', body);
  } catch (error) {
    const fallbacks = Object.entries(REGION_FALLBACKS).filter(([name]) =>
      error.fieldErrors?.some(({field}) => field === name),
    );
    if (fallbacks.length === 0) {
      throw error;
    }
    return postPublicly(runtime, '/auth/signup', {
      ...body,
      ...Object.fromEntries(fallbacks),
    });
  }
};

/** These routes take no token, and their 401 must not start a refresh. */
const buildPublicMutation = (build, path) =>
  build.mutation({
    queryFn: (body, {extra}) => toQueryResult(postPublicly(extra, path, body)),
  });

export const {
  useSignInMutation,
  useSignUpMutation,
  useRestoreBusinessMutation,
  useRequestPasswordResetMutation,
  useResetPasswordMutation,
  useCheckInviteMutation,
  useRedeemInviteMutation,
} = baseApi.injectEndpoints({
  endpoints: build => ({
    signIn: buildPublicMutation(build, '/auth/login'),
    signUp: build.mutation({
      queryFn: (fields, {extra}) => toQueryResult(signUp(extra, fields)),
    }),
    restoreBusiness: buildPublicMutation(build, '/auth/restore'),
    requestPasswordReset: buildPublicMutation(
      build,
      '/auth/password-reset/code',
    ),
    resetPassword: buildPublicMutation(build, '/auth/password-reset'),
    checkInvite: buildPublicMutation(build, '/invites/check'),
    redeemInvite: buildPublicMutation(build, '/invites/redeem'),
  }),
});
