import { useInfiniteQuery } from '@tanstack/react-query';

import { fetchDriverRequests } from '../services/driver';

export function usePastOffers() {
  return useInfiniteQuery({
    queryKey: ['driver', 'requests'],
    queryFn: ({ pageParam }) => fetchDriverRequests({ cursor: pageParam }),
    initialPageParam: undefined,
    getNextPageParam: (page) => page.nextCursor,
  });
}
