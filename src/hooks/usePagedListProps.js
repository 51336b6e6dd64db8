import {getErrorMessage} from '@api/errorMessages';
import {isNetworkError} from '@api/errors';
import {usePagedItems} from './usePagedItems';

/**
 * The props of `PagedList` for an infinite query. After the query's argument
 * changes, the list never shows the previous argument's items.
 *
 * @param {object} query The result of the query's hook.
 */
export const usePagedListProps = query => {
  const {currentData, error, isFetching} = query;
  const {items, loadNextPage} = usePagedItems({...query, data: currentData});
  return {
    items,
    hiddenCount: currentData?.pages.at(-1).hiddenCount ?? 0,
    isLoading: !currentData && (isFetching || !error),
    error: error && getErrorMessage(error),
    isOffline: Boolean(error) && isNetworkError(error),
    onRefresh: query.refetch,
    hasNextPage: query.hasNextPage,
    isLoadingNextPage: query.isFetchingNextPage,
    onLoadNextPage: loadNextPage,
  };
};
