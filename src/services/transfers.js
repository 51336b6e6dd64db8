import {
  CachesDirectoryPath,
  mkdir,
  readFile,
} from '@dr.pogodin/react-native-fs';
import ReactNativeBlobUtil from 'react-native-blob-util';
import {v4 as createUuid} from 'uuid';
import {
  convertPathToUri,
  convertUriToPath,
  sanitizeFileName,
} from './fileNames';
import {deleteIfExists, readFileSize} from './files';

const STALL_TIMEOUT_MS = 60_000;
const PROGRESS_OPTIONS = {interval: 250};

/**
 * Awaits a blob-util task, and cancels it on an abort or when no byte moves for
 * `STALL_TIMEOUT_MS`. Android has no write timeout, and no read timeout for a
 * download to a file.
 */
const superviseTask = async (task, {onProgress, signal} = {}) => {
  let stallTimer;
  let hasStalled = false;
  const cancelTask = () => task.cancel();
  const restartStallTimer = () => {
    clearTimeout(stallTimer);
    stallTimer = setTimeout(() => {
      hasStalled = true;
      cancelTask();
    }, STALL_TIMEOUT_MS);
  };

  restartStallTimer();
  task.progress(PROGRESS_OPTIONS, restartStallTimer);
  task.uploadProgress(PROGRESS_OPTIONS, (sentBytes, totalBytes) => {
    restartStallTimer();
    if (totalBytes > 0) {
      onProgress?.(Math.min(sentBytes / totalBytes, 1));
    }
  });
  signal?.addEventListener('abort', cancelTask);

  try {
    return await task;
  } catch (error) {
    throw hasStalled
      ? new Error(`transfer made no progress for ${STALL_TIMEOUT_MS} ms`)
      : error;
  } finally {
    clearTimeout(stallTimer);
    signal?.removeEventListener('abort', cancelTask);
  }
};

/** @type {import('./types').Transfers['uploadFile']} */
const uploadFile = async ({url, headers, fields, file, onProgress, signal}) => {
  const filePath = convertUriToPath(file.uri);
  // Android would send a missing file as an empty part, which fails the integrity check.
  if (!(await readFileSize(filePath))) {
    throw new Error('file.uri names a missing or empty file');
  }
  if (signal?.aborted) {
    throw new Error('upload was aborted before it started');
  }

  const parts = [
    ...Object.entries(fields)
      // Both native implementations crash on a value that is not a string.
      .filter(([, value]) => value != null)
      .map(([name, value]) => ({name, data: String(value)})),
    {
      name: 'file',
      filename: sanitizeFileName(file.name),
      type: file.type,
      data: ReactNativeBlobUtil.wrap(filePath),
    },
  ];
  const task = ReactNativeBlobUtil.config({timeout: STALL_TIMEOUT_MS}).fetch(
    'POST',
    url,
    // The library adds Content-Type with its boundary; iOS would keep both spellings of a second one.
    headers,
    parts,
  );
  const response = await superviseTask(task, {onProgress, signal});
  return {status: response.info().status, body: await response.text()};
};

/** @returns {import('./types').Transfers} */
export const createTransfers = () => {
  // react-native-share's FileProvider exposes only the cache directory.
  const downloadsDirectory = `${CachesDirectoryPath}/downloads`;
  let previousLaunchCleanup;

  const downloadFile = async ({url, headers, fileName}) => {
    previousLaunchCleanup ??= Promise.allSettled([
      deleteIfExists(downloadsDirectory),
    ]);
    await previousLaunchCleanup;

    // A directory per download keeps the name, and never overwrites a file that is on screen.
    const directory = `${downloadsDirectory}/${createUuid()}`;
    const path = `${directory}/${sanitizeFileName(fileName)}`;
    await mkdir(directory);

    let isSaved = false;
    try {
      const response = await superviseTask(
        ReactNativeBlobUtil.config({path, timeout: STALL_TIMEOUT_MS}).fetch(
          'GET',
          url,
          headers,
        ),
      );
      const {status} = response.info();
      isSaved = status >= 200 && status < 300;
      if (isSaved) {
        return {status, uri: convertPathToUri(path), body: null};
      }
      const hasBody = Boolean(await readFileSize(path));
      return {status, uri: null, body: hasBody ? await readFile(path) : ''};
    } finally {
      if (!isSaved) {
        await deleteIfExists(directory);
      }
    }
  };

  return {uploadFile, downloadFile};
};
