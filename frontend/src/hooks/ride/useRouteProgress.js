import { useMemo } from 'react';
import { useRideStore } from '../../stores/rideStore';
import { decodePolyline } from '../../utils/geo';
import { calculateStaleAgeS } from '../../utils/ride/positionAge';
import { calculateRouteProgress } from '../../utils/ride/routeProgress';
import { useConfig } from '../common/useConfig';
import { useServerNow } from '../common/useServerClock';

function getCurrentLeg(ride) {
  if (ride.status === 'in_trip') {
    return { polyline: ride.routePolyline, distanceM: ride.distanceM, durationS: ride.durationS };
  }
  return {
    polyline: ride.approachPolyline,
    distanceM: ride.approachDistanceM,
    durationS: ride.approachDurationS,
  };
}

/**
 * Returns the progress of the vehicle at `position` towards the pickup or, once the trip has
 * started, towards the drop.
 */
export function useRouteProgress(ride, position) {
  const { polyline, distanceM, durationS } = getCurrentLeg(ride);
  const points = useMemo(() => decodePolyline(polyline), [polyline]);
  return useMemo(
    () => calculateRouteProgress({ points, distanceM, durationS }, position),
    [points, distanceM, durationS, position],
  );
}

/**
 * Returns the age in seconds of the driver's position once it is stale, and null until then.
 * The selector's result stays null across fresh pings, so they cause no render.
 */
export function useStalePositionAge() {
  const config = useConfig();
  const now = useServerNow();
  return useRideStore(({ driverPosition }) => {
    if (!driverPosition || !config) {
      return null;
    }
    return calculateStaleAgeS(driverPosition, now, config.stalePositionAgeS);
  });
}
