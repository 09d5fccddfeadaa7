import { createFakeLocation } from '../../dev/fakes/location';
import { followVehicle } from '../../dev/followVehicle';
import { useRideStore } from '../../src/stores/rideStore';

const START = { lat: 12.97, lng: 77.64 };
const VEHICLE = { lat: 12.95, lng: 77.62 };

describe('followVehicle', () => {
  it.each([
    ['moves a passenger in a trip', { status: 'in_trip', code: '1234' }, VEHICLE],
    ['keeps a waiting passenger at the pickup', { status: 'arriving', code: '1234' }, START],
    ['does not move a driver, whose location moves the vehicle', { status: 'in_trip' }, START],
  ])('%s', async (_title, ride, expectedPosition) => {
    const location = createFakeLocation(START);
    followVehicle(location);

    useRideStore.setState({ ride, driverPosition: VEHICLE });

    expect(await location.getCurrentPosition()).toMatchObject(expectedPosition);
  });
});
