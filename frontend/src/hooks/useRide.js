import { useQuery } from '@tanstack/react-query';

import { queryClient } from '../services/queryClient';
import { fetchRide } from '../services/rides';
import { useIsOffline } from './useIsOffline';
import { FULL_HISTORY_KEY } from './useRideHistory';

const POLL_INTERVAL_MS = 10_000;

function findRideInHistory(rideId) {
  const pages = queryClient.getQueryData(FULL_HISTORY_KEY)?.pages;
  return pages?.flatMap((page) => page.items).find((ride) => ride.id === rideId);
}

/** Offline, `data` falls back to the ride's entry in the cached history. A null `rideId` loads nothing. */
export function useRide(rideId, { isPolled = false } = {}) {
  const isOffline = useIsOffline();
  const query = useQuery({
    queryKey: ['rides', 'detail', rideId],
    queryFn: () => fetchRide(rideId),
    enabled: rideId !== null,
    refetchInterval: isPolled && POLL_INTERVAL_MS,
  });
  return isOffline && !query.data ? { ...query, data: findRideInHistory(rideId) } : query;
}
