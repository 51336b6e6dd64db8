import {createFakeFiles} from '../fakes/files';
import {openPersistentMap} from './persistence';

const hashBytes = async bytes =>
  [...new Uint8Array(await crypto.subtle.digest('SHA-256', bytes))]
    .map(byte => byte.toString(16).padStart(2, '0'))
    .join('');

const createBlobUrl = (bytes, fileName) =>
  URL.createObjectURL(
    new Blob([bytes], {
      type: fileName.endsWith('.pdf') ? 'application/pdf' : '',
    }),
  );

/** Files in IndexedDB, addressed by blob URLs that change at every reload. */
export const createBrowserFiles = async deviceName => {
  const contents = await openPersistentMap(`${deviceName}:files`);
  const urlsByBytes = new WeakMap();

  return {
    ...createFakeFiles({hashBytes, contents}),
    getUri: path => {
      const bytes = contents.get(path);
      if (!bytes) {
        return 'data:,';
      }
      if (!urlsByBytes.has(bytes)) {
        urlsByBytes.set(bytes, createBlobUrl(bytes, path));
      }
      return urlsByBytes.get(bytes);
    },
    readUri: async uri => {
      if (!uri.startsWith('blob:')) {
        throw new Error(`ENOENT: no such file: ${uri}`);
      }
      return new Uint8Array(await (await fetch(uri)).arrayBuffer());
    },
    addTemporaryFile: (fileName, bytes) => createBlobUrl(bytes, fileName),
  };
};
