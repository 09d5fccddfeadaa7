import { fetchRides } from '../services/rides';
import { useIsOffline } from './useIsOffline';
import { usePagedQuery } from './usePagedQuery';

export const FULL_HISTORY_KEY = ['rides', 'history', 'all'];
// Ride events invalidate the history, so opening it need not repeat the preload.
const STALE_TIME_MS = 60_000;

function useHistoryQuery(filter, queryOptions) {
  const status = filter === 'all' ? undefined : filter;
  return usePagedQuery(['rides', 'history', filter], (cursor) => fetchRides({ cursor, status }), {
    staleTime: STALE_TIME_MS,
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

/** Keeps the history loaded, so that it is available offline even if she has not opened it. */
export function useHistoryPreload({ enabled }) {
  useHistoryQuery('all', { enabled, notifyOnChangeProps: [] });
}
