import { useQuery } from '@tanstack/react-query';

import { fetchPickupEstimate } from '../services/places';

const REFRESH_INTERVAL_MS = 30_000;

/** Returns the seconds that the nearest free driver needs to reach `point`, or null if unknown. */
export function usePickupEta(point) {
  const query = useQuery({
    queryKey: ['pickupEstimate', point],
    queryFn: () => fetchPickupEstimate(point),
    enabled: Boolean(point),
    refetchInterval: REFRESH_INTERVAL_MS,
  });
  return query.isSuccess ? query.data.pickupEtaS : null;
}
