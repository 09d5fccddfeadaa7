import { useQuery } from '@tanstack/react-query';

import { readLastKnownFix, readPhoneFix } from '../services/phonePosition';
import { SOS_POSITION_INTERVAL_MS } from '../services/sosTracking';
import { useCurrentRide } from './useCurrentRide';
import { useRide } from './useRide';

// The server ranks the phone's position above the vehicle's and the pickup, so an older one misleads.
const MAX_LAST_KNOWN_AGE_MS = 10 * 60_000;

/** Returns the ride with `rideId` and the phone's newest fix. Each is null until it is known. */
export function useSosDetails(rideId) {
  const currentRide = useCurrentRide();
  const { data: fetchedRide = null } = useRide(rideId);
  const { data: currentFix } = useQuery({
    queryKey: ['sosPosition'],
    queryFn: readPhoneFix,
    refetchInterval: SOS_POSITION_INTERVAL_MS,
    // A position from an earlier emergency must never be reused.
    gcTime: 0,
  });
  const { data: lastKnownFix = null } = useQuery({
    queryKey: ['sosLastKnownPosition'],
    queryFn: () => readLastKnownFix(MAX_LAST_KNOWN_AGE_MS),
    gcTime: 0,
  });
  const fix = currentFix ?? lastKnownFix;

  return { ride: currentRide?.id === rideId ? currentRide : fetchedRide, fix };
}
