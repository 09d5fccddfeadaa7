import { QueryClient, useQuery } from '@tanstack/react-query';

import { requestJson } from '../src/services/api/apiClient';

// The app clears its own client at sign-out, which would abandon a request in flight.
const testAccountClient = new QueryClient();

/** The dev server's seeded accounts, or undefined until it answers. */
export function useTestAccounts() {
  const query = {
    queryKey: ['testAccounts'],
    queryFn: () => requestJson({ url: '/dev/test-accounts' }),
    // The preview can load before the server has started.
    retry: true,
    retryDelay: 1000,
    staleTime: Infinity,
  };
  return useQuery(query, testAccountClient).data;
}

export function useIsTestAccount(phone) {
  return Boolean(useTestAccounts()?.some((account) => account.phone === phone));
}
