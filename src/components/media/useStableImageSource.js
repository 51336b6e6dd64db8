import {useEffect, useState} from 'react';
import {useServices} from '@providers/ServicesProvider';

const MAX_ENTRY_COUNT = 500;

const loadedUris = new Map();

const storeLoadedUri = (cacheKey, uri) => {
  loadedUris.set(cacheKey, uri);
  if (loadedUris.size > MAX_ENTRY_COUNT) {
    loadedUris.delete(loadedUris.keys().next().value);
  }
};

/**
 * Returns `Image` props that keep the URI that last loaded for `cacheKey`, so
 * that a re-signed URL causes no download or flicker. If that URI stops
 * loading, the current one is used. A failed URI is tried again on reconnect.
 *
 * @param {string} cacheKey
 * @param {string | null | undefined} uri Absolute, or a path on the API server.
 * @returns {{source: {uri: string}, onLoad: () => void, onError: () => void} | null} Null without a loadable image.
 */
export const useStableImageSource = (cacheKey, uri) => {
  const {config, connectivity} = useServices();
  const [failedUri, setFailedUri] = useState(null);
  const currentUri = uri?.startsWith('/') ? config.apiUrl + uri : uri;
  const sourceUri = loadedUris.get(cacheKey) ?? currentUri;

  useEffect(() => {
    if (!failedUri) {
      return undefined;
    }
    let wasConnected = true;
    return connectivity.subscribe(isConnected => {
      if (isConnected && !wasConnected) {
        setFailedUri(null);
      }
      wasConnected = isConnected;
    });
  }, [connectivity, failedUri]);

  if (!sourceUri || sourceUri === failedUri) {
    return null;
  }
  return {
    source: {uri: sourceUri},
    onLoad: () => storeLoadedUri(cacheKey, sourceUri),
    onError: () => {
      loadedUris.delete(cacheKey);
      setFailedUri(sourceUri);
    },
  };
};
