import {useMemo} from 'react';

/**
 * Flattens the result of an infinite query made with `buildPagedQuery`.
 *
 * @param {object} query The result of the query's hook.
 * @returns {{items: object[], hiddenCount: number, loadNextPage: () => void}}
 */
export const usePagedItems = query => {
  const {data, hasNextPage, isFetching, fetchNextPage} = query;
  const items = useMemo(
    () => data?.pages.flatMap(page => page.items) ?? [],
    [data],
  );
  const loadNextPage = () => {
    if (hasNextPage && !isFetching) {
      fetchNextPage();
    }
  };
  return {items, hiddenCount: data?.pages[0].hiddenCount ?? 0, loadNextPage};
};
