import { useInfiniteQuery } from '@tanstack/react-query';

import { fetchRides } from '../services/rides';

/** @param {'all' | 'completed' | 'cancelled'} filter */
export function useRideHistory(filter) {
  const status = filter === 'all' ? undefined : filter;
  return useInfiniteQuery({
    queryKey: ['rides', 'history', filter],
    queryFn: ({ pageParam }) => fetchRides({ cursor: pageParam, status }),
    initialPageParam: undefined,
    getNextPageParam: (page) => page.nextCursor,
  });
}
