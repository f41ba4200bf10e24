import {useInfiniteQuery} from '@tanstack/react-query';

function flattenPages(data) {
  return data.pages.flatMap(page => page.items);
}

/**
 * Query a `{items, nextCursor}` route. `data` is the flat array of the items
 * loaded so far. `fetchPage` receives `{cursor, signal}`.
 */
export function usePagedQuery({fetchPage, ...options}) {
  return useInfiniteQuery({
    queryFn: ({pageParam, signal}) =>
      fetchPage({cursor: pageParam ?? undefined, signal}),
    initialPageParam: null,
    getNextPageParam: lastPage => lastPage.nextCursor,
    select: flattenPages,
    ...options,
  });
}
