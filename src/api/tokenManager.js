import {ApiError} from './errors';

/** @typedef {{accessToken: string, refreshToken: string}} Tokens */

/**
 * Owns the tokens, and the one refresh that axios, file transfers and the
 * WebSocket share.
 *
 * @param {object} dependencies
 * @param {import('@services/types').Services} dependencies.services
 * @param {(refreshToken: string) => Promise<Tokens>} dependencies.requestRefresh
 * @param {(error: ApiError) => void} dependencies.onRefreshRejected
 */
export const createTokenManager = ({
  services: {tokenStorage, logger},
  requestRefresh,
  onRefreshRejected,
}) => {
  // Replaced at each sign-in and sign-out, so that a request of one account
  // never continues with the tokens of another. `tokens` is undefined until read.
  let signIn = {tokens: undefined, pendingRefresh: null};

  const assertCurrent = expectedSignIn => {
    if (expectedSignIn !== signIn) {
      throw new ApiError({code: 'cancelled'});
    }
  };

  const readTokens = async () => {
    const current = signIn;
    if (current.tokens === undefined) {
      const storedTokens = await tokenStorage.readTokens();
      current.tokens ??= storedTokens;
    }
    assertCurrent(current);
    return current.tokens;
  };

  const rotateTokens = async current => {
    try {
      const {accessToken, refreshToken} = await requestRefresh(
        current.tokens.refreshToken,
      );
      assertCurrent(current);
      current.tokens = {accessToken, refreshToken};
      await tokenStorage
        .writeTokens(current.tokens)
        .catch(error => logger.logError('writeTokens failed', error));
      return accessToken;
    } catch (error) {
      assertCurrent(current);
      if (error.status === 401 && error.problem) {
        onRefreshRejected(error);
        throw error;
      }
      // Status 0 keeps the caller's request retryable whatever the refresh route answered.
      throw new ApiError({code: error.code});
    } finally {
      current.pendingRefresh = null;
    }
  };

  /** @param {string} rejectedAccessToken No request is made if it was already replaced. */
  const refreshAccessToken = async rejectedAccessToken => {
    const current = signIn;
    const tokens = await readTokens();
    if (!tokens) {
      throw new ApiError({status: 401, code: 'unauthorized'});
    }
    if (tokens.accessToken !== rejectedAccessToken) {
      return tokens.accessToken;
    }
    current.pendingRefresh ??= rotateTokens(current);
    return current.pendingRefresh;
  };

  /** @returns {Promise<string | null>} */
  const getAccessToken = async () => (await readTokens())?.accessToken ?? null;

  return {
    getAccessToken,
    refreshAccessToken,

    /** @param {Tokens} tokens */
    setTokens: async ({accessToken, refreshToken}) => {
      const tokens = {accessToken, refreshToken};
      await tokenStorage.writeTokens(tokens);
      signIn = {tokens, pendingRefresh: null};
    },

    /** @returns {Promise<Tokens | null>} The tokens that were removed. */
    clearTokens: async () => {
      const removedTokens = signIn.tokens ?? null;
      signIn = {tokens: null, pendingRefresh: null};
      await tokenStorage
        .clearTokens()
        .catch(error => logger.logError('clearTokens failed', error));
      return removedTokens;
    },

    /**
     * Calls `sendRequest` with the bearer header, and again after a 401 and a refresh.
     *
     * @template {{status: number}} Response
     * @param {(headers: object) => Promise<Response>} sendRequest
     * @returns {Promise<Response>}
     */
    sendAuthorized: async sendRequest => {
      const current = signIn;
      const sendWithToken = accessToken => {
        assertCurrent(current);
        return sendRequest({Authorization: `Bearer ${accessToken}`});
      };
      const accessToken = await getAccessToken();
      if (!accessToken) {
        return sendRequest({});
      }
      const response = await sendWithToken(accessToken);
      if (response.status !== 401) {
        return response;
      }
      assertCurrent(current);
      return sendWithToken(await refreshAccessToken(accessToken));
    },
  };
};
