import {createContext, useContext} from 'react';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

const WindowInsetsContext = createContext(null);

/** Keeps the window's insets available below a nested `SafeAreaProvider`. */
export const WindowInsetsProvider = ({children}) => (
  <WindowInsetsContext value={useSafeAreaInsets()}>
    {children}
  </WindowInsetsContext>
);

/** @returns {import('react-native-safe-area-context').EdgeInsets} */
export const useWindowInsets = () => useContext(WindowInsetsContext);
