import { useQuery } from '@tanstack/react-query';

import { readPhoneFix } from '../services/phonePosition';
import { SOS_POSITION_INTERVAL_MS } from '../services/sosTracking';
import { useCurrentRide } from './useCurrentRide';
import { useRide } from './useRide';

/** Returns the ride with `rideId` and the phone's newest fix. Each is null until it is known. */
export function useSosDetails(rideId) {
  const currentRide = useCurrentRide();
  const { data: fetchedRide = null } = useRide(rideId);
  const { data: fix = null } = useQuery({
    queryKey: ['sosPosition'],
    queryFn: readPhoneFix,
    refetchInterval: SOS_POSITION_INTERVAL_MS,
    // A position from an earlier emergency must never be reused.
    gcTime: 0,
  });

  return { ride: currentRide?.id === rideId ? currentRide : fetchedRide, fix };
}
