import { useInfiniteQuery } from '@tanstack/react-query';

/**
 * The query of a `PagedList`.
 *
 * @param {(cursor?: string) => Promise<{items: object[], nextCursor: string | null}>} fetchPage
 */
export function usePagedQuery(queryKey, fetchPage, queryOptions) {
  return useInfiniteQuery({
    queryKey,
    queryFn: ({ pageParam }) => fetchPage(pageParam),
    initialPageParam: undefined,
    getNextPageParam: (page) => page.nextCursor,
    ...queryOptions,
  });
}
