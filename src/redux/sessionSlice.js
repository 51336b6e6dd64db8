import {createSlice} from '@reduxjs/toolkit';
import {profileApi} from '@api/profile';

const sessionSlice = createSlice({
  name: 'session',
  initialState: {isRestoring: true, profile: null, signOutReason: null},
  reducers: {
    sessionStarted: (state, {payload: profile}) => ({
      isRestoring: false,
      profile,
      signOutReason: null,
    }),
    sessionEnded: (state, {payload: signOutReason = null}) => ({
      isRestoring: false,
      profile: null,
      signOutReason,
    }),
  },
  extraReducers: builder =>
    builder.addMatcher(
      profileApi.endpoints.getProfile.matchFulfilled,
      (state, {payload: profile}) => {
        if (state.profile?.user.id === profile.user.id) {
          state.profile = profile;
        }
      },
    ),
  selectors: {
    selectIsRestoring: state => state.isRestoring,
    /** @returns {import('@api/schema').Profile | null} */
    selectProfile: state => state.profile,
    /** @returns {{code: string} | null} The error with which the server ended the last session. */
    selectSignOutReason: state => state.signOutReason,
  },
});

export const {sessionStarted, sessionEnded} = sessionSlice.actions;

export const {selectIsRestoring, selectProfile, selectSignOutReason} =
  sessionSlice.selectors;

/** @param {import('@api/schema').Session} session */
export const startSession =
  session =>
  (dispatch, getState, {sessionManager}) =>
    sessionManager.startSession(session);

/** Removes the tokens and cached records. Unsent entries wait for the user's next sign-in. */
export const signOut =
  () =>
  (dispatch, getState, {sessionManager}) =>
    sessionManager.endSession();

export default sessionSlice;
