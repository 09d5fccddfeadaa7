import { create } from 'zustand';

/** The low-battery offer is shown once per ride, across all of the ride's screens. */
export const useBatteryOfferStore = create(() => ({ answeredRideId: null }));

export function closeBatteryOffer(rideId) {
  useBatteryOfferStore.setState({ answeredRideId: rideId });
}
