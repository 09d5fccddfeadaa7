import { useQuery } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';

import { fetchDriverProfile } from '../services/driver';
import { queryClient } from '../services/queryClient';
import { SAFETY_STATE_KEY } from '../stores/sosStore';
import { DRIVER_PROFILE_KEY } from './useDriverProfile';
import { useSafetyState } from './useSafetyState';
import { useServerNow } from './useServerNow';

// Reads the cache only, which is empty for every role but the driver.
function useIsDriverOnline() {
  const { data } = useQuery({
    queryKey: DRIVER_PROFILE_KEY,
    queryFn: fetchDriverProfile,
    enabled: false,
  });
  return Boolean(data?.online);
}

/** Outside a ride's own screens: whether SOS can be raised, and for which ride, if any. */
export function useSosAvailability() {
  const { sosRideId, sosAvailableUntil, rideFreeSosUntil } = useSafetyState() ?? {};
  const isDriverOnline = useIsDriverOnline();
  const now = useServerNow();

  if (sosRideId && (sosAvailableUntil === null || Date.parse(sosAvailableUntil) > now)) {
    return { isAvailable: true, rideId: sosRideId };
  }
  return { isAvailable: isDriverOnline || Date.parse(rideFreeSosUntil) > now, rideId: null };
}

/** Fetches `rideFreeSosUntil` when the driver goes offline, whoever caused it. */
export function useRideFreeSosRefetch() {
  const isDriverOnline = useIsDriverOnline();
  const wasDriverOnline = useRef(false);

  useEffect(() => {
    if (wasDriverOnline.current && !isDriverOnline) {
      queryClient.invalidateQueries({ queryKey: SAFETY_STATE_KEY });
    }
    wasDriverOnline.current = isDriverOnline;
  }, [isDriverOnline]);
}
