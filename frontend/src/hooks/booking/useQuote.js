import { useQuery } from '@tanstack/react-query';
import { fetchPickupEstimate } from '../../services/api/places';
import { createQuote } from '../../services/api/quotes';

/** A quote expires and can be booked once, so it is not cached after its screen closes. */
export function useQuote(pickup, drop) {
  return useQuery({
    queryKey: ['quote', pickup, drop],
    queryFn: () => createQuote({ pickup, drop }),
    enabled: Boolean(pickup && drop),
    gcTime: 0,
  });
}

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
