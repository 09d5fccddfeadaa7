import { useQuery } from '@tanstack/react-query';

import { fetchConfig } from '../services/config';

/** Returns the server's public settings, or undefined until they have loaded. */
export function useConfig() {
  return useQuery({ queryKey: ['config'], queryFn: fetchConfig, staleTime: Infinity, retry: true })
    .data;
}
