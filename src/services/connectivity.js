import NetInfo from '@react-native-community/netinfo';

/** @returns {import('./types').Connectivity} */
export const createConnectivity = () => {
  // The default polls a Google URL on iOS. Configuring later discards listeners.
  NetInfo.configure({reachabilityShouldRun: () => false});

  return {
    subscribe: listener =>
      // `isConnected` is null while unknown; the next request then decides.
      NetInfo.addEventListener(state => listener(state.isConnected !== false)),
  };
};
