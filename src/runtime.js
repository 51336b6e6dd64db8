import {createApiClient} from '@api/apiClient';
import {baseApi} from '@api/baseApi';
import {createFileTransfers} from '@api/fileTransfers';
import {createTokenManager} from '@api/tokenManager';
import {connectivityChanged, selectIsConnected} from '@redux/connectivitySlice';
import {createStore} from '@redux/store';
import {createSessionManager} from '@sync/sessionManager';

/**
 * The part of the app that lives outside React.
 *
 * @typedef {object} Runtime
 * @property {import('@services/types').Services} services
 * @property {ReturnType<typeof createStore>} store
 * @property {ReturnType<typeof createTokenManager>} tokenManager
 * @property {import('axios').AxiosInstance} apiClient
 * @property {import('axios').AxiosInstance} publicClient Sends no token and never refreshes.
 * @property {ReturnType<typeof createFileTransfers>} fileTransfers
 * @property {import('@services/types').Billing} billing
 * @property {ReturnType<typeof createSessionManager>} sessionManager
 * @property {Promise<void>} sessionRestored
 * @property {() => Promise<void>} stop
 */

/** Sends the queue and refetches on reconnect and on foreground. */
const subscribeToDevice = ({services, store, sessionManager}) => {
  const {onFocus, onOnline} = baseApi.internalActions;
  const isConnected = () => selectIsConnected(store.getState());
  const sendQueue = () => sessionManager.getUserRuntime()?.queue.sendNow();

  return [
    services.connectivity.subscribe(isNowConnected => {
      const wasConnected = isConnected();
      store.dispatch(connectivityChanged(isNowConnected));
      if (isNowConnected) {
        sendQueue();
      }
      if (isNowConnected && !wasConnected) {
        store.dispatch(onOnline());
      }
    }),
    services.appLifecycle.subscribe(isActive => {
      if (isActive) {
        sendQueue();
      }
      // `onFocus` drops unused results, which are all that an offline screen can show.
      if (isActive && isConnected()) {
        store.dispatch(onFocus());
      }
    }),
  ];
};

/**
 * Builds the runtime and starts restoring the last session.
 *
 * @param {import('@services/types').Services} services
 * @returns {Runtime}
 */
export const startRuntime = services => {
  const publicClient = createApiClient(services);
  const tokenManager = createTokenManager({
    services,
    requestRefresh: async refreshToken =>
      (await publicClient.post('/auth/refresh', {refreshToken})).data,
    onRefreshRejected: ({code}) => runtime.sessionManager.endSession({code}),
  });
  const apiClient = createApiClient(services, tokenManager);
  const runtime = {
    services,
    tokenManager,
    apiClient,
    publicClient,
    fileTransfers: createFileTransfers(services, tokenManager),
    billing: services.createBilling({apiClient}),
  };
  runtime.store = createStore(runtime);
  runtime.sessionManager = createSessionManager(runtime);

  const unsubscribeFunctions = subscribeToDevice(runtime);
  runtime.sessionRestored = runtime.sessionManager.restoreSession();
  runtime.stop = async () => {
    unsubscribeFunctions.forEach(unsubscribe => unsubscribe());
    await runtime.sessionManager.stop();
    runtime.store.dispatch(baseApi.util.resetApiState());
  };
  return runtime;
};
