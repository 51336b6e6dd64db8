import {useSyncExternalStore} from 'react';
import {useServices} from '@providers/ServicesProvider';

/** @returns {boolean} */
export const useIsAppActive = () => {
  const {appLifecycle} = useServices();
  return useSyncExternalStore(appLifecycle.subscribe, appLifecycle.isActive);
};
