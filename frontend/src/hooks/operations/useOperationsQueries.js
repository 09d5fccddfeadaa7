import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { useDebounce } from 'use-debounce';

import {
  fetchAccount,
  fetchAccountFees,
  fetchAccountRides,
  fetchActiveRides,
  fetchDriverWeekEarnings,
  fetchRefunds,
  fetchWorkload,
  searchAccounts,
} from '../../services/api/operations/index';
import { operationsKeys } from '../../services/api/queryKeys';
import { fetchAllScheduledRides, fetchCandidates } from '../../services/api/reservations';
import { usePagedQuery } from '../common/usePagedQuery';
import { useWeekEarnings } from '../driver/useEarnings';

const SEARCH_DEBOUNCE_MS = 250;
const RIDES_POLL_MS = 10_000;
const WORKLOAD_POLL_MS = 15_000;

/** Also polled: the alarm depends on it and must sound while the socket is down. */
export function useWorkload() {
  return useQuery({
    queryKey: operationsKeys.workload,
    queryFn: fetchWorkload,
    refetchInterval: WORKLOAD_POLL_MS,
  }).data;
}

/** Searches when typing pauses. Results for the same `filter` stay until the next ones arrive. */
export function useAccountSearch(searchText, filter) {
  const [query] = useDebounce(searchText.trim(), SEARCH_DEBOUNCE_MS);
  return usePagedQuery(
    operationsKeys.accounts(filter, query),
    (cursor) => searchAccounts({ query, filter, cursor }),
    { placeholderData: (data, previous) => (previous?.queryKey[2] === filter ? data : undefined) },
  );
}

export function useAccountRecord(userId) {
  return useQuery({
    queryKey: operationsKeys.account(userId),
    queryFn: () => fetchAccount(userId),
  });
}

export function useAccountRides(userId, cancelCause) {
  return usePagedQuery(operationsKeys.accountRides(userId, cancelCause), (cursor) =>
    fetchAccountRides({ userId, cancelCause, cursor }),
  );
}

export function useAccountFees(userId) {
  return usePagedQuery(operationsKeys.accountFees(userId), (cursor) =>
    fetchAccountFees({ userId, cursor }),
  );
}

export function useDriverWeekEarnings(driverId) {
  return useWeekEarnings(operationsKeys.weekEarnings(driverId), (weeksAgo) =>
    fetchDriverWeekEarnings(driverId, weeksAgo),
  );
}

/** The server sends no event for this list, so it is polled while its screen is focused. */
export function useActiveRides() {
  const isFocused = useIsFocused();
  return usePagedQuery(operationsKeys.activeRides, fetchActiveRides, {
    subscribed: isFocused,
    refetchInterval: RIDES_POLL_MS,
  });
}

/** Polled like the active rides. */
export function useAllScheduledRides() {
  const isFocused = useIsFocused();
  return usePagedQuery(operationsKeys.scheduledRides, fetchAllScheduledRides, {
    subscribed: isFocused,
    refetchInterval: RIDES_POLL_MS,
  });
}

export function useCandidates(scheduledRideId, { enabled }) {
  return useQuery({
    queryKey: operationsKeys.candidates(scheduledRideId),
    queryFn: () => fetchCandidates(scheduledRideId),
    enabled,
  });
}

export function useRefunds(status) {
  return usePagedQuery(operationsKeys.refunds(status), (cursor) =>
    fetchRefunds({ status, cursor }),
  );
}
