import { fetchRides } from '../services/rides';
import { usePagedQuery } from './usePagedQuery';

/** @param {'all' | 'completed' | 'cancelled'} filter */
export function useRideHistory(filter) {
  const status = filter === 'all' ? undefined : filter;
  return usePagedQuery(['rides', 'history', filter], (cursor) => fetchRides({ cursor, status }));
}
