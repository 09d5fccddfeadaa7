import { useRideStore } from '../stores/rideStore';

/** Returns the ride to show, or null. An ended ride stays until dismissRide() is called. */
export function useCurrentRide() {
  return useRideStore((state) => state.ride);
}
