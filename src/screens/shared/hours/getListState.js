import {getErrorMessage} from '@api/errorMessages';
import {isNetworkError} from '@api/errors';

/**
 * The loading and error props of `PagedList` for a query whose argument changes.
 *
 * @param {{currentData?: object, error?: object, isFetching: boolean}} query
 */
export const getListState = ({currentData, error, isFetching}) => ({
  isLoading: !currentData && (isFetching || !error),
  error: error && !isFetching ? getErrorMessage(error) : undefined,
  isOffline: Boolean(error) && isNetworkError(error),
});
