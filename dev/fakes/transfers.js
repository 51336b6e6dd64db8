import {Axios} from 'axios';

/** The browser returns an `ArrayBuffer`; the fake server returns text, bytes or JSON. */
const convertToBytes = data => {
  if (data?.byteLength !== undefined) {
    return new Uint8Array(data);
  }
  return new TextEncoder().encode(
    typeof data === 'string' ? data : JSON.stringify(data),
  );
};

const convertToText = data => new TextDecoder().decode(convertToBytes(data));

/**
 * Sends transfers through `httpAdapter`. By default an upload's `data` is
 * `{fields, file: {name, type, bytes}}`.
 *
 * @param {object} options
 * @param {import('axios').AxiosAdapter} options.httpAdapter
 * @param {ReturnType<import('./files').createFakeFiles>} options.files
 * @param {(upload: object) => unknown} [options.encodeUpload]
 * @returns {import('@services/types').Transfers}
 */
export const createFakeTransfers = ({
  httpAdapter,
  files,
  encodeUpload = upload => upload,
}) => {
  // Unlike `axios.create`, the bare class neither serializes nor parses bodies.
  const client = new Axios({
    adapter: httpAdapter,
    responseType: 'arraybuffer',
    validateStatus: () => true,
  });
  return {
    uploadFile: async ({url, headers, fields, file, onProgress, signal}) => {
      const bytes = await files.readUri(file.uri);
      const {status, data} = await client.post(
        url,
        encodeUpload({fields, file: {name: file.name, type: file.type, bytes}}),
        {
          headers,
          signal,
          onUploadProgress: ({progress}) => onProgress?.(progress ?? 0),
        },
      );
      return {status, body: convertToText(data)};
    },
    downloadFile: async ({url, headers, fileName}) => {
      const {status, data} = await client.get(url, {headers});
      if (status < 200 || status >= 300) {
        return {status, uri: null, body: convertToText(data)};
      }
      const uri = files.addTemporaryFile(fileName, convertToBytes(data));
      return {status, uri, body: null};
    },
  };
};
