import { useRideStore } from '../src/stores/rideStore';

/** Moves a passenger's fake `location` with the vehicle, so that an SOS reports the vehicle's position. */
export function followVehicle(location) {
  useRideStore.subscribe(({ ride, driverPosition }) => {
    // Only a passenger's view of the ride has the code.
    if (ride?.status === 'in_trip' && 'code' in ride && driverPosition) {
      location.setPosition(driverPosition);
    }
  });
}
