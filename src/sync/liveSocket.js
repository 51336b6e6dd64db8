const UNAUTHORIZED_CLOSE_CODE = 4401;
/** The server sends a heartbeat every 25 s. */
const IDLE_TIMEOUT_MS = 60_000;
const INITIAL_RECONNECT_DELAY_MS = 1000;
const MAX_RECONNECT_DELAY_MS = 30_000;

/** The jitter spreads the clients of a restarted server over half the delay. */
const calculateReconnectDelay = failureCount =>
  Math.min(
    INITIAL_RECONNECT_DELAY_MS * 2 ** failureCount,
    MAX_RECONNECT_DELAY_MS,
  ) *
  (0.5 + Math.random() / 2);

/**
 * Keeps one authenticated WebSocket open between `connect` and `disconnect`.
 *
 * @param {import('../runtime').Runtime} runtime
 * @param {(event: {type: string}) => void} onEvent
 */
export const createLiveSocket = ({services, tokenManager}, onEvent) => {
  const url = `${services.config.apiUrl.replace(/^http/, 'ws')}/live`;
  // Callbacks of an attempt that is no longer this one are ignored.
  let currentAttempt = null;
  let timer = null;
  let failureCount = 0;
  let rejectedAccessToken = null;

  const replaceTimer = (callback, delayMs) => {
    clearTimeout(timer);
    timer = setTimeout(callback, delayMs);
  };

  const disconnect = () => {
    const socket = currentAttempt?.socket;
    currentAttempt = null;
    clearTimeout(timer);
    socket?.close();
  };

  const scheduleReconnect = () => {
    disconnect();
    replaceTimer(connect, calculateReconnectDelay(failureCount++));
  };

  const openSocket = (attempt, accessToken) => {
    const socket = services.createSocket(url);
    attempt.socket = socket;
    // Android ignores `close` on a socket that is still connecting.
    socket.onopen = () =>
      attempt === currentAttempt
        ? socket.send(JSON.stringify({accessToken}))
        : socket.close();
    socket.onmessage = ({data}) => {
      if (attempt === currentAttempt) {
        failureCount = 0;
        attempt.wasReady = true;
        replaceTimer(scheduleReconnect, IDLE_TIMEOUT_MS);
        onEvent(JSON.parse(data));
      }
    };
    socket.onclose = ({code}) => {
      if (attempt !== currentAttempt) {
        return;
      }
      const isUnauthorized = code === UNAUTHORIZED_CLOSE_CODE;
      rejectedAccessToken = isUnauthorized ? accessToken : null;
      if (isUnauthorized && attempt.wasReady) {
        // Tokens expire during a shift, when Android has frozen the timers.
        disconnect();
        connect();
      } else {
        scheduleReconnect();
      }
    };
  };

  /** Does nothing while connected or connecting, and skips a pending delay. */
  const connect = async () => {
    if (currentAttempt) {
      return;
    }
    const attempt = {socket: null, wasReady: false};
    currentAttempt = attempt;
    replaceTimer(scheduleReconnect, IDLE_TIMEOUT_MS);
    try {
      const accessToken = await (rejectedAccessToken
        ? tokenManager.refreshAccessToken(rejectedAccessToken)
        : tokenManager.getAccessToken());
      if (attempt === currentAttempt) {
        openSocket(attempt, accessToken);
      }
    } catch (error) {
      services.logger.logError('live socket could not connect', error);
      if (attempt === currentAttempt) {
        scheduleReconnect();
      }
    }
  };

  return {connect, disconnect};
};
