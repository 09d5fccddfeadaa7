import { useRideStore } from '../stores/rideStore';

/** Renders on every ping, so call it in the smallest component that shows the result. */
export function useDriverPosition() {
  return useRideStore((state) => state.driverPosition);
}
