import { useQuery } from '@tanstack/react-query';

import { fetchRide } from '../services/rides';

export function useRide(rideId) {
  return useQuery({ queryKey: ['rides', 'detail', rideId], queryFn: () => fetchRide(rideId) });
}
