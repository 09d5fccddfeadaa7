import { useQuery } from '@tanstack/react-query';

import { fetchConfig } from '../services/config';

export const CONFIG_KEY = ['config'];

/** Returns the server's public settings, or undefined until they have loaded. */
export function useConfig() {
  return useQuery({ queryKey: CONFIG_KEY, queryFn: fetchConfig, staleTime: Infinity, retry: true })
    .data;
}
