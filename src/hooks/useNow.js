import {useEffect, useState} from 'react';
import {useServices} from '@providers/ServicesProvider';

/**
 * The current time, refreshed every `intervalMs` and when the app is resumed.
 *
 * @param {number} intervalMs
 * @returns {Date}
 */
export const useNow = intervalMs => {
  const {appLifecycle} = useServices();
  const [now, setNow] = useState(() => new Date());

  useEffect(() => {
    const updateNow = () => setNow(new Date());
    const timer = setInterval(updateNow, intervalMs);
    const unsubscribe = appLifecycle.subscribe(updateNow);
    return () => {
      clearInterval(timer);
      unsubscribe();
    };
  }, [appLifecycle, intervalMs]);

  return now;
};
