import {
  DocumentDirectoryPath,
  exists,
  getFSInfo,
  hash,
  mkdir,
  readDir,
  stat,
  unlink,
} from '@dr.pogodin/react-native-fs';
import {convertPathToUri} from './fileNames';

/**
 * @param {string} path Relative to the document directory.
 * @returns {string}
 */
export const resolvePath = path => `${DocumentDirectoryPath}/${path}`;

/**
 * @param {string} absolutePath
 * @returns {Promise<number | null>} Bytes; null when the file is absent.
 */
export const readFileSize = async absolutePath =>
  (await exists(absolutePath)) ? Number((await stat(absolutePath)).size) : null;

/**
 * Deletes a file or a directory tree. `unlink` alone rejects when it is absent.
 *
 * @param {string} absolutePath
 */
export const deleteIfExists = async absolutePath => {
  if (await exists(absolutePath)) {
    await unlink(absolutePath);
  }
};

/** @type {import('./types').Files} */
export const files = {
  getUri: path => convertPathToUri(resolvePath(path)),

  createDirectory: path =>
    mkdir(resolvePath(path), {NSURLIsExcludedFromBackupKey: true}),

  listFiles: async path => {
    if (!(await exists(resolvePath(path)))) {
      return [];
    }
    const entries = await readDir(resolvePath(path));
    return entries
      .filter(entry => entry.isFile())
      .map(entry => `${path}/${entry.name}`);
  },

  getFileSize: path => readFileSize(resolvePath(path)),
  hashFile: path => hash(resolvePath(path), 'sha256'),
  deleteFile: path => deleteIfExists(resolvePath(path)),
  getFreeSpace: async () => (await getFSInfo()).freeSpace,
};
