import { useQuery } from '@tanstack/react-query';

import { getSosVehicle } from '../utils/sos';
import { useCurrentRide } from './useCurrentRide';
import { useDriverPosition } from './useDriverPosition';
import { readPositionIfPermitted } from './useOwnPosition';
import { useRide } from './useRide';

const POSITION_REFRESH_INTERVAL_MS = 10_000;

/** Returns what is known so far of the ride's vehicle and of her position. Each can be null. */
export function useSosDetails(rideId) {
  const currentRide = useCurrentRide();
  const { data: fetchedRide } = useRide(rideId);
  const driverPosition = useDriverPosition();
  const { data: phonePosition } = useQuery({
    queryKey: ['sosPosition'],
    queryFn: readPositionIfPermitted,
    refetchInterval: POSITION_REFRESH_INTERVAL_MS,
    // A position from an earlier emergency must never be reused.
    gcTime: 0,
  });

  const ride = currentRide?.id === rideId ? currentRide : fetchedRide;
  // The vehicle's position is hers only during the trip.
  const position = phonePosition ?? (ride?.status === 'in_trip' ? driverPosition : null);
  return {
    vehicle: getSosVehicle(ride),
    position: position && { lat: position.lat, lng: position.lng },
  };
}
