import axios, {AxiosError} from 'axios';
import {ApiError, parseResponse} from './errors';

const REQUEST_TIMEOUT_MS = 20000;

/** For a route that reads stored photos and videos before it answers. */
export const FILE_CHECK_TIMEOUT_MS = 180000;

const CODES_BY_AXIOS_CODE = {
  [AxiosError.ECONNABORTED]: 'timeout',
  [AxiosError.ETIMEDOUT]: 'timeout',
  [AxiosError.ERR_CANCELED]: 'cancelled',
};

const rethrowAsApiError = error => {
  throw error instanceof ApiError
    ? error
    : new ApiError({code: CODES_BY_AXIOS_CODE[error.code] ?? 'network_error'});
};

/**
 * Every failure of the returned client is an `ApiError`.
 *
 * @param {import('@services/types').Services} services
 * @param {ReturnType<import('./tokenManager').createTokenManager>} [tokenManager] Without it, requests carry no token.
 * @returns {import('axios').AxiosInstance}
 */
export const createApiClient = ({config, httpAdapter}, tokenManager) => {
  const sendRequest = axios.getAdapter(httpAdapter ?? axios.defaults.adapter);
  const sendAuthorizedRequest = request =>
    tokenManager.sendAuthorized(headers =>
      sendRequest({...request, headers: request.headers.concat(headers)}),
    );

  const client = axios.create({
    adapter: tokenManager ? sendAuthorizedRequest : sendRequest,
    baseURL: config.apiUrl,
    allowAbsoluteUrls: false,
    timeout: REQUEST_TIMEOUT_MS,
    responseType: 'text',
    validateStatus: () => true,
  });
  client.interceptors.response.use(
    response => ({
      ...response,
      data: parseResponse({status: response.status, body: response.data}),
    }),
    rethrowAsApiError,
  );
  return client;
};
