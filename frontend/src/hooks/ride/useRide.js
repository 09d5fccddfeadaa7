import { useMutation, useQuery } from '@tanstack/react-query';
import { queryClient } from '../../services/api/queryClient';
import { rideKeys } from '../../services/api/queryKeys';
import { fetchRide, fetchRides } from '../../services/api/rides';
import { useIsOffline } from '../../stores/connectionStore';
import { applyRide } from '../../stores/rideStore';
import { usePagedQuery } from '../common/usePagedQuery';

// Ride events invalidate the history, so opening it need not repeat the preload.
const HISTORY_STALE_TIME_MS = 60_000;
const POLL_INTERVAL_MS = 10_000;

function findRideInHistory(rideId) {
  const pages = queryClient.getQueryData(rideKeys.history('all'))?.pages;
  return pages?.flatMap((page) => page.items).find((ride) => ride.id === rideId);
}

/** Offline, `data` falls back to the ride's entry in the cached history. A null `rideId` loads nothing. */
export function useRide(rideId, { isPolled = false } = {}) {
  const isOffline = useIsOffline();
  const query = useQuery({
    queryKey: rideKeys.detail(rideId),
    queryFn: () => fetchRide(rideId),
    enabled: rideId !== null,
    refetchInterval: isPolled && POLL_INTERVAL_MS,
  });
  return isOffline && !query.data ? { ...query, data: findRideInHistory(rideId) } : query;
}

/**
 * A mutation whose `requestAction` resolves to the updated ride. A failure reloads the ride: it
 * may have changed meanwhile, or the action may have succeeded with its response lost.
 */
export function useRideAction(requestAction) {
  return useMutation({
    mutationFn: requestAction,
    onSuccess: applyRide,
    onError() {
      queryClient.invalidateQueries({ queryKey: rideKeys.all });
    },
  });
}

function useHistoryQuery(filter, queryOptions) {
  const status = filter === 'all' ? undefined : filter;
  return usePagedQuery(rideKeys.history(filter), (cursor) => fetchRides({ cursor, status }), {
    staleTime: HISTORY_STALE_TIME_MS,
    ...queryOptions,
  });
}

function filterPages({ pages, pageParams }, status) {
  const filterItems = (items) => items.filter((ride) => ride.status === status);
  return { pageParams, pages: pages.map((page) => ({ ...page, items: filterItems(page.items) })) };
}

/**
 * Only the full history is cached, so offline the filter is applied on the phone.
 *
 * @param {'all' | 'completed' | 'cancelled'} filter
 */
export function useRideHistory(filter) {
  const isFilteredLocally = useIsOffline() && filter !== 'all';
  return useHistoryQuery(isFilteredLocally ? 'all' : filter, {
    select: isFilteredLocally ? (data) => filterPages(data, filter) : undefined,
  });
}

/** Keeps the history loaded, so that it is available offline before its screen has been opened. */
export function useHistoryPreload({ enabled }) {
  useHistoryQuery('all', { enabled, notifyOnChangeProps: [] });
}
