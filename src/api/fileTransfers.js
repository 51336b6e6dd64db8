import {ApiError, isSuccessStatus, parseResponse} from './errors';

/**
 * Authorized uploads and downloads. Every failure is an `ApiError`.
 *
 * @param {import('@services/types').Services} services
 * @param {ReturnType<import('./tokenManager').createTokenManager>} tokenManager
 */
export const createFileTransfers = ({config, transfers}, tokenManager) => {
  const runTransfer = (transferFile, {path, ...request}) =>
    tokenManager.sendAuthorized(headers =>
      transferFile({...request, url: config.apiUrl + path, headers}).catch(
        () => {
          throw new ApiError({code: 'network_error'});
        },
      ),
    );

  return {
    /**
     * Resolves to the JSON response.
     *
     * @param {{path: string} & Omit<import('@services/types').UploadRequest, 'url' | 'headers'>} request
     */
    uploadFile: async request => {
      if (request.signal?.aborted) {
        throw new ApiError({code: 'cancelled'});
      }
      return parseResponse(
        await runTransfer(transfers.uploadFile, {fields: {}, ...request}),
      );
    },

    /**
     * @param {{path: string, fileName: string}} request
     * @returns {Promise<{uri: string}>}
     */
    downloadFile: async request => {
      const response = await runTransfer(transfers.downloadFile, request);
      return isSuccessStatus(response.status)
        ? {uri: response.uri}
        : parseResponse(response);
    },
  };
};
