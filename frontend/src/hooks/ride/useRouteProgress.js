import { useMemo, useState } from 'react';
import { markArrived } from '../../services/api/rides';
import { postRecentPings } from '../../services/tracking/tracking';
import { useRideStore } from '../../stores/rideStore';
import { getErrorMessage } from '../../utils/errorMessage';
import { decodePolyline } from '../../utils/geo';
import { calculateStaleAgeS } from '../../utils/ride/positionAge';
import { calculateRouteProgress } from '../../utils/ride/routeProgress';
import { useConfig } from '../common/useConfig';
import { useServerNow } from '../common/useServerClock';
import { useRideAction } from './useRide';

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

/** `unconfirmedDistanceM` is set while the server wants a distant arrival to be confirmed. */
export function useArrival(rideId) {
  const [unconfirmedDistanceM, setUnconfirmedDistanceM] = useState(null);
  const { mutate, isPending, error, reset } = useRideAction(async (arrival) => {
    // The server measures the distance to the pickup from her newest stored ping.
    await postRecentPings();
    return markArrived(rideId, arrival);
  });

  function askIfDistant({ code, details }) {
    if (code === 'distant_arrival') {
      setUnconfirmedDistanceM(details.distanceM);
    }
  }

  function continueDriving() {
    setUnconfirmedDistanceM(null);
    reset();
  }

  return {
    reportArrival: () => mutate({}, { onError: askIfDistant }),
    confirmDistantArrival: () => mutate({ distantArrivalConfirmed: true }),
    continueDriving,
    unconfirmedDistanceM,
    isSaving: isPending,
    errorMessage: error && error.code !== 'distant_arrival' ? getErrorMessage(error) : null,
  };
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
