import {useCallback, useEffect, useState} from 'react';
import {useServices} from '@providers/ServicesProvider';
import {useIsAppActive} from './useIsAppActive';

const METHOD_NAMES = {
  camera: {check: 'checkCamera', request: 'requestCamera'},
  location: {check: 'checkLocation', request: 'requestLocation'},
  microphone: {check: 'checkMicrophone', request: 'requestMicrophone'},
};

/**
 * A permission's status, checked again on each return to the app, as from Settings.
 *
 * @param {keyof typeof METHOD_NAMES} name
 * @returns {{status: import('@services/types').LocationStatus | null, checkStatus: () => Promise<string>, requestAccess: () => Promise<string>}}
 *   `status` is null until the first check ends.
 */
export const usePermission = name => {
  const {logger, permissions} = useServices();
  const isAppActive = useIsAppActive();
  const [status, setStatus] = useState(null);

  const updateStatus = useCallback(
    async action => {
      const methodName = METHOD_NAMES[name][action];
      const nextStatus = await permissions[methodName]().catch(error => {
        logger.logError(`${methodName} failed`, error);
        return 'blocked';
      });
      // Android reports `blocked` only from a request; a later check says `denied`.
      setStatus(previousStatus =>
        previousStatus === 'blocked' && nextStatus === 'denied'
          ? previousStatus
          : nextStatus,
      );
      return nextStatus;
    },
    [logger, name, permissions],
  );
  const checkStatus = useCallback(() => updateStatus('check'), [updateStatus]);
  const requestAccess = useCallback(
    () => updateStatus('request'),
    [updateStatus],
  );

  useEffect(() => {
    if (isAppActive) {
      checkStatus();
    }
  }, [checkStatus, isAppActive]);

  return {status, checkStatus, requestAccess};
};
