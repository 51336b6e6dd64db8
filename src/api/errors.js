const RETRYABLE_STATUSES = [401, 408, 429];

/** Codes for refusals that carry no problem document, as from a proxy. */
const CODES_BY_STATUS = {
  403: 'forbidden',
  404: 'not_found',
  413: 'payload_too_large',
  429: 'rate_limited',
  502: 'service_unavailable',
  503: 'service_unavailable',
  504: 'service_unavailable',
};

/**
 * The serializable form of every failure that reaches the store or a screen.
 *
 * @typedef {object} RequestError
 * @property {number} status The HTTP status; 0 when no usable response arrived.
 * @property {string} code
 * @property {Array<{field: string, code: string}>} fieldErrors
 * @property {object} [problem] The server's problem document, for its extension members.
 */

/** Its message holds no URL or body, so it is safe to log. */
export class ApiError extends Error {
  /** @param {Partial<RequestError> & {code: string}} requestError */
  constructor({status = 0, code, fieldErrors = [], problem}) {
    super(`request failed with code ${code} and status ${status}`);
    Object.assign(this, {name: 'ApiError', status, code, fieldErrors, problem});
  }
}

/**
 * @param {unknown} error
 * @returns {RequestError}
 */
export const normalizeError = error => {
  if (!(error instanceof ApiError)) {
    return {status: 0, code: 'unexpected_error', fieldErrors: []};
  }
  const {status, code, fieldErrors, problem} = error;
  return {status, code, fieldErrors, problem};
};

/**
 * A 401 is retryable because the same request succeeds after the next sign-in.
 *
 * @param {RequestError} error
 */
export const isRetryableError = ({status}) =>
  status < 400 || status >= 500 || RETRYABLE_STATUSES.includes(status);

/** @param {RequestError | undefined} error */
export const isNetworkError = error =>
  ['network_error', 'timeout', 'invalid_response'].includes(error?.code);

const parseJsonObject = text => {
  try {
    const value = JSON.parse(text);
    return typeof value === 'object' ? value : null;
  } catch {
    return null;
  }
};

/** @param {number} status */
export const isSuccessStatus = status => status >= 200 && status < 300;

/**
 * Returns the JSON body of a success, and throws an `ApiError` for any other
 * response. A 200 without JSON comes from a captive portal or a proxy.
 *
 * @param {{status: number, body: string | null}} response
 */
export const parseResponse = ({status, body}) => {
  const json = parseJsonObject(body);
  if (isSuccessStatus(status)) {
    if (json || (status !== 200 && !body)) {
      return json;
    }
    throw new ApiError({code: 'invalid_response'});
  }
  if (typeof json?.code !== 'string') {
    throw new ApiError({
      status,
      code: CODES_BY_STATUS[status] ?? 'unexpected_error',
    });
  }
  throw new ApiError({
    status,
    code: json.code,
    fieldErrors: json.errors ?? [],
    problem: json,
  });
};
