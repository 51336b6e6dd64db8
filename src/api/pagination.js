/**
 * Defines an infinite query over a keyset-paged route.
 *
 * @param {object} build The builder of `injectEndpoints`.
 * @param {object} definition Other members, such as `providesTags`, are passed on.
 * @param {(queryArg: any) => {url: string, params?: object}} definition.query
 */
export const buildPagedQuery = (build, {query, ...definition}) =>
  build.infiniteQuery({
    ...definition,
    infiniteQueryOptions: {
      initialPageParam: '',
      getNextPageParam: lastPage => lastPage.nextCursor ?? undefined,
    },
    query: ({queryArg, pageParam}) => {
      const request = query(queryArg);
      return {
        ...request,
        params: {...request.params, cursor: pageParam || undefined},
      };
    },
  });
