// Every key starts with the topic 'operations', so its data.changed event refetches the query.
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useDebounce } from 'use-debounce';

import {
  fetchAccount,
  fetchAccountRides,
  fetchApplication,
  fetchApplications,
  fetchFareRules,
  fetchReports,
  fetchWorkload,
  searchAccounts,
} from '../services/operations';
import { usePagedQuery } from './usePagedQuery';

const SEARCH_DEBOUNCE_MS = 250;

export function useWorkload() {
  return useQuery({ queryKey: ['operations', 'workload'], queryFn: fetchWorkload }).data;
}

export function useApplications(verification) {
  return usePagedQuery(['operations', 'applications', verification], (cursor) =>
    fetchApplications({ verification, cursor }),
  );
}

export function useApplication(driverId) {
  return useQuery({
    queryKey: ['operations', 'application', driverId],
    queryFn: () => fetchApplication(driverId),
  });
}

/** @param {{status?: string, userId?: string}} filter */
export function useReports(filter) {
  return usePagedQuery(['operations', 'reports', filter], (cursor) =>
    fetchReports({ ...filter, cursor }),
  );
}

/** Searches when typing pauses. The previous results stay until the next ones arrive. */
export function useAccountSearch(searchText) {
  const [query] = useDebounce(searchText.trim(), SEARCH_DEBOUNCE_MS);
  return usePagedQuery(
    ['operations', 'accounts', query],
    (cursor) => searchAccounts({ query, cursor }),
    { placeholderData: keepPreviousData },
  );
}

export function useAccountRecord(userId) {
  return useQuery({
    queryKey: ['operations', 'account', userId],
    queryFn: () => fetchAccount(userId),
  });
}

export function useAccountRides(userId) {
  return usePagedQuery(['operations', 'rides', userId], (cursor) =>
    fetchAccountRides({ userId, cursor }),
  );
}

export function useFareRules() {
  return useQuery({ queryKey: ['operations', 'fareRules'], queryFn: fetchFareRules });
}
