import {object, string} from 'yup';
import {baseApi} from '@api/baseApi';
import {observeStore} from '@redux/observeStore';
import {selectProfile, sessionEnded, sessionStarted} from '@redux/sessionSlice';
import {createSerialExecutor} from '@utils/serialExecutor';
import {createRecordStorage} from './recordStorage';
import {startUserRuntime} from './userRuntime';

/** Everything under this prefix is removed at sign-out. */
const CACHE_KEY_PREFIX = 'cache:';

const profileSchema = object({
  user: object({
    id: string().required(),
    role: string().required().oneOf(['owner', 'staff']),
  }).required(),
  business: object({id: string().required()}).required(),
});

/**
 * Moves the app between signed in and signed out, one transition at a time.
 *
 * @param {import('../runtime').Runtime} runtime
 */
export const createSessionManager = runtime => {
  const {services, store, tokenManager, apiClient, publicClient} = runtime;
  const {keyValueStorage, logger} = services;
  const profileStorage = createRecordStorage(services, {
    keyPrefix: CACHE_KEY_PREFIX,
    version: 1,
    schema: profileSchema,
  });
  const runSerially = createSerialExecutor();
  let userRuntime = null;

  const logError = error => logger.logError('session storage failed', error);

  observeStore(store, selectProfile, profile => {
    if (profile) {
      profileStorage.writeRecord('profile', profile).catch(logError);
    }
  });

  const clearCache = async () => {
    await profileStorage.waitForWrites();
    const items = await keyValueStorage.listItems(CACHE_KEY_PREFIX);
    await Promise.all(items.map(([key]) => keyValueStorage.removeItem(key)));
  };

  const openSession = async profile => {
    userRuntime = await startUserRuntime(runtime, profile.user);
    store.dispatch(sessionStarted(profile));
    await profileStorage.waitForWrites();
  };

  const stopUserRuntime = async () => {
    const stoppedRuntime = userRuntime;
    await stoppedRuntime?.stop();
    userRuntime = null;
    return stoppedRuntime;
  };

  const removeSentEntries = ({queue}) =>
    queue.removeEntries(
      queue
        .getEntries()
        .filter(({status}) => status === 'sent')
        .map(({id}) => id),
    );

  const endSession = async signOutReason => {
    const stoppedRuntime = await stopUserRuntime();
    const tokens = await tokenManager.clearTokens();
    store.dispatch(sessionEnded(signOutReason));
    store.dispatch(baseApi.util.resetApiState());
    await clearCache().catch(logError);
    if (stoppedRuntime) {
      await removeSentEntries(stoppedRuntime).catch(logError);
    }
    if (tokens && !signOutReason) {
      // Signing out must work offline, so the revocation is not awaited.
      publicClient
        .post('/auth/logout', {refreshToken: tokens.refreshToken})
        .catch(error => logger.logError('token revocation failed', error));
    }
  };

  const startSession = async ({profile, ...tokens}) => {
    if (userRuntime) {
      await endSession();
    }
    // A kill between these steps must not pair one user's profile with another's tokens.
    await clearCache();
    await tokenManager.setTokens(tokens);
    await openSession(profile);
  };

  const findSignedInProfile = async () => {
    // The keychain rejects reads while it is locked, which is not a sign-out.
    const hasTokens = await tokenManager
      .getAccessToken()
      .then(Boolean, () => true);
    if (!hasTokens) {
      await clearCache();
      return null;
    }
    const cachedProfile = await profileStorage.readRecord('profile');
    return cachedProfile ?? (await apiClient.get('/me')).data;
  };

  const restoreSession = async () => {
    try {
      const profile = await findSignedInProfile();
      if (profile) {
        await openSession(profile);
        return;
      }
    } catch (error) {
      logger.logError('restoreSession failed', error);
    }
    store.dispatch(sessionEnded());
  };

  return {
    getUserRuntime: () => userRuntime,
    startSession: session => runSerially(() => startSession(session)),
    endSession: signOutReason => runSerially(() => endSession(signOutReason)),
    restoreSession: () => runSerially(restoreSession),
    stop: () => runSerially(stopUserRuntime),
  };
};
