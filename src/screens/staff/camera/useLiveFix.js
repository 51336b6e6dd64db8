import {useEffect, useState} from 'react';
import {isFixUsable} from '@domain/locationFix';
import {useIsAppActive} from '@hooks/useIsAppActive';
import {useServices} from '@providers/ServicesProvider';

/**
 * Watches the position while the app is active. The monotonic clock stops in
 * deep sleep, so a fix does not outlive a visit to the background.
 *
 * @param {() => void} onError Must be stable.
 * @returns {{fix: import('@services/types').LocationFix | null, getUsableFix: () => import('@services/types').LocationFix | null}}
 */
export const useLiveFix = onError => {
  const {location} = useServices();
  const isAppActive = useIsAppActive();
  const [reading, setReading] = useState(null);

  useEffect(() => {
    if (!isAppActive) {
      return undefined;
    }
    const stopWatch = location.watchFixes(
      fix => setReading({fix, receivedAtMs: performance.now()}),
      () => onError(),
    );
    return () => {
      stopWatch();
      setReading(null);
    };
  }, [isAppActive, location, onError]);

  const getUsableFix = () =>
    reading &&
    isFixUsable(reading.fix, performance.now() - reading.receivedAtMs)
      ? reading.fix
      : null;

  return {fix: reading?.fix ?? null, getUsableFix};
};
