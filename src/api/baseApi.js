import {createAction} from '@reduxjs/toolkit';
import {createApi} from '@reduxjs/toolkit/query/react';
import {normalizeError} from './errors';

const UNUSED_DATA_LIFETIME_S = 24 * 60 * 60;

/** Its payload is the persisted part of this API's state. */
export const queryCacheRestored = createAction('session/queryCacheRestored');

/**
 * Converts an outcome to the result that a `queryFn` returns.
 *
 * @param {Promise<unknown>} promise
 */
export const toQueryResult = promise =>
  promise.then(
    data => ({data}),
    error => ({error: normalizeError(error)}),
  );

/** @param {string | import('axios').AxiosRequestConfig} request A path, or an axios request. */
const sendQuery = (request, {extra, signal}) =>
  toQueryResult(
    extra.apiClient
      .request({
        signal,
        ...(typeof request === 'string' ? {url: request} : request),
      })
      .then(response => response.data),
  );

export const baseApi = createApi({
  baseQuery: sendQuery,
  tagTypes: [
    'Customer',
    'Invite',
    'Job',
    'LiveMap',
    'Media',
    'Plan',
    'Profile',
    'Report',
    'Review',
    'Shift',
    'Staff',
  ],
  // Unused results are what a screen shows offline, so they stay, and every mount revalidates them.
  keepUnusedDataFor: UNUSED_DATA_LIFETIME_S,
  refetchOnMountOrArgChange: true,
  refetchOnFocus: true,
  refetchOnReconnect: true,
  // The default delays every invalidation until the slowest running request ends.
  invalidationBehavior: 'immediately',
  extractRehydrationInfo: action =>
    queryCacheRestored.match(action) ? action.payload : undefined,
  endpoints: () => ({}),
});
