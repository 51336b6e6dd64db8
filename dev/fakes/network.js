import {AxiosError} from 'axios';
import {createObservable} from './observable';

const SOCKET_STATE = {connecting: 0, open: 1, closed: 3};
const ABNORMAL_CLOSURE_CODE = 1006;

/** Controls: `setConnected`, `isConnected`. */
export const createFakeConnectivity = (isInitiallyConnected = true) => {
  const state = createObservable(isInitiallyConnected);
  return {
    subscribe: listener => {
      listener(state.getValue());
      return state.subscribe(listener);
    },
    isConnected: state.getValue,
    setConnected: state.setValue,
  };
};

/**
 * Wraps `httpAdapter` so that requests fail while `connectivity` is offline.
 *
 * @param {import('axios').AxiosAdapter} httpAdapter
 * @param {{isConnected: () => boolean}} connectivity
 * @returns {import('axios').AxiosAdapter}
 */
export const requireConnection =
  (httpAdapter, connectivity) => async config => {
    if (!connectivity.isConnected()) {
      throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
    }
    return httpAdapter(config);
  };

/**
 * A WebSocket that stays connecting until a test drives it.
 * Controls: `emitOpen`, `emitMessage`, `emitClose`, `sentMessages`.
 *
 * @param {string} url
 */
export const createFakeSocket = url => {
  let listeners = [];
  const dispatchEvent = event => {
    socket[`on${event.type}`]?.(event);
    listeners
      .filter(({type}) => type === event.type)
      .forEach(({listener}) => listener(event));
  };
  const socket = {
    url,
    readyState: SOCKET_STATE.connecting,
    sentMessages: [],
    addEventListener: (type, listener) => listeners.push({type, listener}),
    removeEventListener: (type, listener) => {
      listeners = listeners.filter(
        entry => entry.type !== type || entry.listener !== listener,
      );
    },
    send: text => socket.sentMessages.push(JSON.parse(text)),
    close: (code = 1000) => socket.emitClose(code),
    emitOpen: () => {
      socket.readyState = SOCKET_STATE.open;
      dispatchEvent({type: 'open'});
    },
    emitMessage: message =>
      dispatchEvent({type: 'message', data: JSON.stringify(message)}),
    emitClose: (code = ABNORMAL_CLOSURE_CODE) => {
      if (socket.readyState !== SOCKET_STATE.closed) {
        socket.readyState = SOCKET_STATE.closed;
        dispatchEvent({type: 'close', code});
      }
    },
  };
  return socket;
};
