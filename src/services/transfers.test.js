import {contents} from '@dr.pogodin/react-native-fs';
import ReactNativeBlobUtil from 'react-native-blob-util';
import {PLATFORMS, selectPlatform} from '../../dev/testing/platforms';
import {createTransfers} from './transfers';

jest.mock('@dr.pogodin/react-native-fs', () =>
  require('../../dev/testing/nativeFileSystem').createNativeFileSystem(),
);
jest.mock('react-native-blob-util', () => ({
  config: jest.fn(),
  wrap: path => `ReactNativeBlobUtil-file://${path}`,
}));

const UPLOAD = {
  url: 'https://api.example.com/media',
  headers: {Authorization: 'Bearer access'},
  fields: {metadata: '{"id":"1"}'},
  file: {
    uri: 'file:///new%20container/a.jpg',
    name: 'a.jpg',
    type: 'image/jpeg',
  },
};
const DOWNLOAD = {
  url: 'https://api.example.com/files/1',
  headers: {Authorization: 'Bearer access'},
  fileName: 'Harbor Café 100%/v1.pdf',
};

const fetchTask = jest.fn();
let task;

const createTask = ({path}) => {
  let resolveTask;
  let rejectTask;
  const promise = new Promise((resolve, reject) => {
    resolveTask = resolve;
    rejectTask = reject;
  });
  return Object.assign(promise, {
    progress: (_, listener) => (promise.reportDownload = listener),
    uploadProgress: (_, listener) => (promise.reportUpload = listener),
    cancel: jest.fn(() => rejectTask(new Error('canceled'))),
    respond: (status, body) => {
      if (path) {
        contents.set(path, body);
      }
      resolveTask({info: () => ({status}), text: () => body});
    },
  });
};

/** Resolves once the native task exists. `outcome` is the transfer's value or error. */
const startTransfer = async (method, request) => {
  const transfers = createTransfers();
  const outcome = transfers[method](request).catch(error => error);
  await jest.advanceTimersByTimeAsync(0);
  return {outcome};
};

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
  contents.clear();
  contents.set('/new container/a.jpg', 'jpeg');
  ReactNativeBlobUtil.config.mockImplementation(options => ({
    fetch: fetchTask.mockImplementation(() => (task = createTask(options))),
  }));
});
afterEach(() => jest.useRealTimers());

describe.each(PLATFORMS)('uploadFile on %s', platform => {
  selectPlatform(platform);

  it('posts the fields as strings, without nulls, before the file', async () => {
    await startTransfer('uploadFile', {
      ...UPLOAD,
      fields: {metadata: '{}', count: 2, address: null},
    });

    expect(ReactNativeBlobUtil.config).toHaveBeenCalledWith({timeout: 60000});
    expect(fetchTask).toHaveBeenCalledWith(
      'POST',
      'https://api.example.com/media',
      {Authorization: 'Bearer access'},
      [
        {name: 'metadata', data: '{}'},
        {name: 'count', data: '2'},
        {
          name: 'file',
          filename: 'a.jpg',
          type: 'image/jpeg',
          data: 'ReactNativeBlobUtil-file:///new container/a.jpg',
        },
      ],
    );
  });

  it('resolves with an error status and its body', async () => {
    const {outcome} = await startTransfer('uploadFile', UPLOAD);

    task.respond(413, '{"code":"payload_too_large"}');

    expect(await outcome).toEqual({
      status: 413,
      body: '{"code":"payload_too_large"}',
    });
  });

  it('rejects a missing file without sending an empty part', async () => {
    contents.clear();

    const {outcome} = await startTransfer('uploadFile', UPLOAD);

    expect((await outcome).message).toBe(
      'file.uri names a missing or empty file',
    );
    expect(fetchTask).not.toHaveBeenCalled();
  });

  it('reports progress as a fraction', async () => {
    const onProgress = jest.fn();
    await startTransfer('uploadFile', {...UPLOAD, onProgress});

    task.reportUpload(0, -1);
    task.reportUpload(250, 1000);

    expect(onProgress.mock.calls).toEqual([[0.25]]);
  });

  it('cancels after 60 s without progress', async () => {
    const {outcome} = await startTransfer('uploadFile', UPLOAD);

    await jest.advanceTimersByTimeAsync(60_000);

    expect((await outcome).message).toBe(
      'transfer made no progress for 60000 ms',
    );
  });

  it('continues a slow upload while bytes move', async () => {
    await startTransfer('uploadFile', UPLOAD);

    await jest.advanceTimersByTimeAsync(59_000);
    task.reportUpload(1, 1000);
    await jest.advanceTimersByTimeAsync(59_000);

    expect(task.cancel).not.toHaveBeenCalled();
  });

  it('cancels on abort', async () => {
    const controller = new AbortController();
    const {outcome} = await startTransfer('uploadFile', {
      ...UPLOAD,
      signal: controller.signal,
    });

    controller.abort();

    expect((await outcome).message).toBe('canceled');
  });

  it('sends nothing when the signal is already aborted', async () => {
    await startTransfer('uploadFile', {...UPLOAD, signal: AbortSignal.abort()});

    expect(fetchTask).not.toHaveBeenCalled();
  });
});

describe.each(PLATFORMS)('downloadFile on %s', platform => {
  selectPlatform(platform);

  it('saves into the cache directory under a name that needs no escaping', async () => {
    const {outcome} = await startTransfer('downloadFile', DOWNLOAD);

    task.respond(200, '%PDF');

    expect(fetchTask).toHaveBeenCalledWith(
      'GET',
      'https://api.example.com/files/1',
      {Authorization: 'Bearer access'},
    );
    expect(await outcome).toEqual({
      status: 200,
      uri: expect.stringMatching(
        /^file:\/\/\/caches\/downloads\/[\da-f-]{36}\/Harbor-Cafe-100-v1\.pdf$/,
      ),
      body: null,
    });
  });

  it('returns an error body and leaves no file', async () => {
    const {outcome} = await startTransfer('downloadFile', DOWNLOAD);

    task.respond(403, '{"code":"forbidden"}');

    expect(await outcome).toEqual({
      status: 403,
      uri: null,
      body: '{"code":"forbidden"}',
    });
    expect([...contents.keys()]).toEqual(['/new container/a.jpg']);
  });

  it('cancels 60 s after the last received byte', async () => {
    await startTransfer('downloadFile', DOWNLOAD);
    await jest.advanceTimersByTimeAsync(30_000);
    task.reportDownload(1, 1000);

    await jest.advanceTimersByTimeAsync(59_999);
    expect(task.cancel).not.toHaveBeenCalled();
    await jest.advanceTimersByTimeAsync(1);
    expect(task.cancel).toHaveBeenCalledTimes(1);
  });

  it('deletes the downloads of the previous launch', async () => {
    contents.set('/caches/downloads/old/report.pdf', '%PDF');

    await startTransfer('downloadFile', DOWNLOAD);

    expect(contents.has('/caches/downloads/old/report.pdf')).toBe(false);
  });
});
