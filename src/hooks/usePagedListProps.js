import {useMemo} from 'react';
import {getQueryState} from '@api/queryState';

/**
 * The props of `PagedList` for a query made with `buildPagedQuery`. After the
 * query's argument changes, the list never shows the previous argument's items.
 *
 * @param {object} query The result of the query's hook.
 */
export const usePagedListProps = query => {
  const {currentData, hasNextPage, isFetching} = query;
  const items = useMemo(
    () => currentData?.pages.flatMap(page => page.items) ?? [],
    [currentData],
  );

  const loadNextPage = () => {
    if (hasNextPage && !isFetching) {
      query.fetchNextPage();
    }
  };

  return {
    ...getQueryState(query),
    items,
    hiddenCount: currentData?.pages.at(-1).hiddenCount ?? 0,
    onRefresh: query.refetch,
    hasNextPage,
    isLoadingNextPage: query.isFetchingNextPage,
    onLoadNextPage: loadNextPage,
  };
};
