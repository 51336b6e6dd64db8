import {useCallback} from 'react';
import {useServices} from '@providers/ServicesProvider';

/** @returns {(signedPath: string | null | undefined) => string | null} Resolves a `/files/…` path. */
export const useGetFileUrl = () => {
  const {apiUrl} = useServices().config;
  return useCallback(
    signedPath => (signedPath ? apiUrl + signedPath : null),
    [apiUrl],
  );
};
