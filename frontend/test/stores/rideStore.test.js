import {
  applyDriverPing,
  applyRide,
  dismissRide,
  refreshOffer,
  refreshRide,
  resetRideStore,
  setOffer,
  useRideStore,
  withdrawOffer,
} from '../../src/stores/rideStore';
import { buildAssignedRide, buildOffer, buildRide, buildTime } from '../support/factories/index';
import { installFakeDevice } from '../support/fakeDevice';
import { createFakeServer } from '../support/fakeServer';

const { getState } = useRideStore;
let server;

function buildPing(overrides) {
  return { rideId: 'ride-1', lat: 13, lng: 77, heading: 90, at: buildTime(5), ...overrides };
}

beforeEach(() => {
  server = createFakeServer();
  installFakeDevice(server);
  resetRideStore();
});

describe('applyRide', () => {
  it('ignores an older version', () => {
    applyRide(buildAssignedRide({ version: 3, status: 'arrived' }));

    applyRide(buildAssignedRide({ version: 2, status: 'arriving' }));

    expect(getState().ride.status).toBe('arrived');
  });

  it('ignores a late response for a ride that another has replaced', () => {
    applyRide(buildRide({ id: 'ride-a' }));
    applyRide(buildRide({ id: 'ride-b' }));

    applyRide(buildAssignedRide({ id: 'ride-a' }));

    expect(getState().ride.id).toBe('ride-b');
  });

  it('keeps the same object when a snapshot repeats', () => {
    const ride = buildRide();
    applyRide(ride);

    applyRide({ ...ride });

    expect(getState().ride).toBe(ride);
  });

  it('does not restore a dismissed ride', () => {
    applyRide(buildRide({ status: 'completed' }));
    dismissRide();

    applyRide(buildRide({ status: 'completed', version: 9 }));

    expect(getState().ride).toBeNull();
  });

  it('does not replace the shown ride with another that has ended', () => {
    applyRide(buildRide({ id: 'ride-b' }));

    applyRide(buildRide({ id: 'ride-a', status: 'completed' }));

    expect(getState().ride.id).toBe('ride-b');
  });

  it('drops the driver’s position when the ride ends', () => {
    applyRide(buildAssignedRide());

    applyRide(buildAssignedRide({ version: 5, status: 'completed', driverPosition: null }));

    expect(getState().driverPosition).toBeNull();
  });

  it('removes the offer that the ride came from', () => {
    setOffer(buildOffer({ rideId: 'ride-1' }));

    applyRide(buildAssignedRide({ id: 'ride-1' }));

    expect(getState().offer).toBeNull();
  });
});

describe('applyDriverPing', () => {
  it('updates the driver’s position', () => {
    applyRide(buildAssignedRide());

    applyDriverPing(buildPing());

    expect(getState().driverPosition).toMatchObject({ lat: 13, lng: 77, heading: 90 });
  });

  it.each([
    ['an older ping', { at: '2020-01-01T00:00:00Z' }],
    ['a ping of another ride', { rideId: 'ride-2' }],
  ])('ignores %s', (_, overrides) => {
    applyRide(buildAssignedRide());

    applyDriverPing(buildPing(overrides));

    expect(getState().driverPosition.lat).toBe(12.9899);
  });
});

describe('refreshRide', () => {
  it('loads the end of a ride that is no longer current', async () => {
    applyRide(buildRide());
    server.setRide(buildRide({ version: 2, status: 'cancelled', cancelReason: 'no_driver' }));

    await refreshRide();

    expect(getState().ride.cancelReason).toBe('no_driver');
  });
});

describe('offers', () => {
  it('keeps an offer that arrives while the snapshot is in flight', async () => {
    const refreshing = refreshOffer();
    setOffer(buildOffer({ rideId: 'ride-2' }));

    await refreshing;

    expect(getState().offer.rideId).toBe('ride-2');
  });

  it('ignores the withdrawal of an earlier offer', () => {
    setOffer(buildOffer({ rideId: 'ride-2' }));

    withdrawOffer('ride-1');

    expect(getState().offer.rideId).toBe('ride-2');
  });
});
