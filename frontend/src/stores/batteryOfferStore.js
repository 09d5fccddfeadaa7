import { create } from 'zustand';

/** The low-battery offer is made once a ride, although the ride passes through several screens. */
export const useBatteryOfferStore = create(() => ({ answeredRideId: null }));

export function closeBatteryOffer(rideId) {
  useBatteryOfferStore.setState({ answeredRideId: rideId });
}
