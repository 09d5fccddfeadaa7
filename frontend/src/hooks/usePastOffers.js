import { fetchDriverRequests } from '../services/driver';
import { usePagedQuery } from './usePagedQuery';

export function usePastOffers() {
  return usePagedQuery(['driver', 'requests'], (cursor) => fetchDriverRequests({ cursor }));
}
