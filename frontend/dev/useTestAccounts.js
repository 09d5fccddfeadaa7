import { useQuery } from '@tanstack/react-query';

import { requestJson } from '../src/services/apiClient';

/** The dev server's seeded accounts, or undefined until it answers. */
export function useTestAccounts() {
  return useQuery({
    queryKey: ['testAccounts'],
    queryFn: () => requestJson({ url: '/dev/test-accounts' }),
    // The preview can load before the server has started.
    retry: true,
  }).data;
}
