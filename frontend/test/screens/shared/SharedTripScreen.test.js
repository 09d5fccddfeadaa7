import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { buildSafetyState, buildTime, buildUser } from '../../support/factories';
import { createFakeServer, ErrorReply, failConnection } from '../../support/fakeServer';
import { pressButton } from '../../support/interactions';
import { renderApp } from '../../support/renderApp';
import { advanceTime } from '../../support/timers';

const TRIP_ROUTE = 'GET /trip/abc-123/data';
const VEHICLE = { lat: 12.95, lng: 77.63 };

function buildSharedTrip(overrides) {
  return {
    status: 'in_trip',
    sharerRole: 'passenger',
    passengerName: 'Ananya',
    driverName: 'Lakshmi',
    vehicleModel: 'Maruti Swift',
    plate: 'KA03MX4821',
    pickupLabel: 'Indiranagar',
    dropLabel: 'Forum Mall',
    endedAt: null,
    progress: {
      travelledRoute: [],
      remainingRoute: [VEHICLE, { lat: 12.93, lng: 77.61 }],
      remainingDistanceM: 3400,
      remainingDurationS: 840,
      completedFraction: 0.5,
    },
    position: { ...VEHICLE, heading: 200, at: buildTime() },
    stalePositionAgeS: 15,
    refreshIntervalS: 5,
    ...overrides,
  };
}

async function openLink(reply, { user = null, sosRideId = null } = {}) {
  jest.spyOn(Linking, 'getInitialURL').mockResolvedValueOnce('vahini://trip/abc-123');
  const server = createFakeServer();
  server.setReply(TRIP_ROUTE, reply);
  server.setReply('GET /safety', buildSafetyState({ sosRideId }));
  await renderApp({ server, user });
  await advanceTime(1000);
  return server;
}

describe('SharedTripScreen', () => {
  it('opens from a deep link without a session', async () => {
    await openLink(buildSharedTrip());

    expect(await screen.findByText('Ananya is on her way')).toBeOnTheScreen();
  });

  it("keeps SOS available for the reader's own ride", async () => {
    await openLink(buildSharedTrip(), { user: buildUser(), sosRideId: 'ride-1' });

    await screen.findByText('Ananya is on her way');
    expect(screen.getByRole('button', { name: 'SOS' })).toBeOnTheScreen();
  });

  it('shows the end of the trip by itself', async () => {
    const server = await openLink(buildSharedTrip());
    const ending = { status: 'completed', endedAt: buildTime(), progress: null, position: null };
    server.setReply(TRIP_ROUTE, buildSharedTrip(ending));

    await advanceTime(5000);

    expect(await screen.findByText('Ananya’s trip has ended')).toBeOnTheScreen();
  });

  it('removes the trip when its link is revoked', async () => {
    const server = await openLink(buildSharedTrip());
    server.setReply(TRIP_ROUTE, new ErrorReply(404, 'not_found'));

    await advanceTime(5000);

    expect(await screen.findByText('This link is no longer active')).toBeOnTheScreen();
    expect(screen.queryByText('KA 03 MX 4821')).not.toBeOnTheScreen();
  });

  it('keeps the trip while the connection fails', async () => {
    const server = await openLink(buildSharedTrip());
    server.setReply(TRIP_ROUTE, failConnection);

    await advanceTime(5000);

    expect(await screen.findByText(/Showing the last known position/)).toBeOnTheScreen();
  });

  it('closes on Back', async () => {
    await openLink(buildSharedTrip());

    await pressButton('Back');

    expect(screen.queryByText('Ananya is on her way')).not.toBeOnTheScreen();
  });

  it('shows the search for a replacement driver instead of the former driver', async () => {
    const cancellation = {
      status: 'cancelled',
      endedAt: buildTime(),
      progress: null,
      position: null,
    };

    await openLink(buildSharedTrip({ ...cancellation, isReplacingDriver: true }));

    expect(await screen.findByText('Finding Ananya another driver')).toBeOnTheScreen();
    expect(screen.queryByText('KA 03 MX 4821')).not.toBeOnTheScreen();
  });
});
