import { useMemo } from 'react';

import { decodePolyline } from '../utils/geo';
import { calculateRouteProgress } from '../utils/routeProgress';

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
