import { useQuery } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';
import { fetchDriverProfile } from '../../services/api/driver';
import { queryClient } from '../../services/api/queryClient';
import { driverKeys, safetyKeys } from '../../services/api/queryKeys';
import { useServerNow } from '../common/useServerClock';
import { useSafetyState } from './useSafetyState';

// Reads the cache only, which is empty for every role but the driver.
function useIsDriverOnline() {
  const { data } = useQuery({
    queryKey: driverKeys.profile,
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
      queryClient.invalidateQueries({ queryKey: safetyKeys.state });
    }
    wasDriverOnline.current = isDriverOnline;
  }, [isDriverOnline]);
}
