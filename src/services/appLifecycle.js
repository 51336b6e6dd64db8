import {AppState} from 'react-native';

/** @type {import('./types').AppLifecycle} */
export const appLifecycle = {
  isActive: () => AppState.currentState === 'active',

  subscribe: listener => {
    let wasActive = appLifecycle.isActive();
    const subscription = AppState.addEventListener('change', state => {
      const isActive = state === 'active';
      // iOS passes through `inactive` on its way to and from `background`.
      if (isActive !== wasActive) {
        wasActive = isActive;
        listener(isActive);
      }
    });
    return () => subscription.remove();
  },
};
