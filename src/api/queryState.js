import {getErrorMessage} from './errorMessages';
import {isNetworkError} from './errors';

/**
 * The loading and error props of `PagedList` and `ErrorState`. A retry shows as loading.
 *
 * @param {{currentData?: object, error?: import('./errors').RequestError, isFetching?: boolean}} query
 */
export const getQueryState = ({currentData, error, isFetching}) => ({
  isLoading: !currentData && (isFetching || !error),
  error: error && !isFetching ? getErrorMessage(error) : undefined,
  isOffline: isNetworkError(error),
});
