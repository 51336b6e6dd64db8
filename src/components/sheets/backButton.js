import {BackHandler, Platform} from 'react-native';

/**
 * Takes over Android's back button. The latest subscriber receives the press.
 *
 * @param {() => void} onPress
 * @returns {(() => void) | undefined} The unsubscribe function; undefined on iOS.
 */
export const subscribeToBackButton = onPress => {
  if (Platform.OS !== 'android') {
    return undefined;
  }
  const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
    onPress();
    return true;
  });
  return () => subscription.remove();
};
