import { screen } from '@testing-library/react-native';

import { createFakeBattery } from '../../../../dev/fakes/battery';
import { buildRideNotification } from '../../../../src/utils/ride/rideNotification';
import { GUEST } from '../../../support/factories/guest';
import {
  buildAssignedRide,
  buildCancelledRide,
  buildPage,
  buildStartedRide,
  buildTime,
  buildUser,
  PICKUP,
} from '../../../support/factories/index';
import { createFakeServer } from '../../../support/fakeServer';
import { openHistory } from '../../../support/history';
import { pressByText } from '../../../support/interactions';
import { renderApp } from '../../../support/renderApp';
import { advanceTime } from '../../../support/timers';

describe('a ride for a guest', () => {
  it('names the guest at the pickup', async () => {
    await renderApp({ ride: buildAssignedRide({ guest: GUEST }) });

    expect(await screen.findByText(/^Picking up Kamala at /)).toBeOnTheScreen();
  });

  it('names the guest during the trip', async () => {
    await renderApp({ ride: buildStartedRide({ guest: GUEST }) });

    expect(await screen.findByText('Ride for Kamala')).toBeOnTheScreen();
  });

  it('names the guest in the arrival notification', () => {
    const ride = buildAssignedRide({ guest: GUEST, status: 'arrived' });

    expect(buildRideNotification(ride, 'passenger').body).toMatch(/^Ask Kamala to check/);
  });

  it('names the guest in Ride detail, also without a driver', async () => {
    const ride = buildCancelledRide({ guest: GUEST, driver: null });
    const server = createFakeServer();
    server.setReply('GET /rides', buildPage([ride]));
    server.setReply('GET /rides/ride-1', ride);
    await renderApp({ server });
    await openHistory(buildUser());

    await pressByText(ride.drop.label);

    expect(await screen.findByText('Ride for Kamala Rao')).toBeOnTheScreen();
  });

  it('sends no passenger position while the driver’s is stale', async () => {
    const driverPosition = { lat: PICKUP.lat, lng: PICKUP.lng, heading: 0, at: buildTime(-60) };
    const { server } = await renderApp({
      ride: buildStartedRide({ guest: GUEST, driverPosition }),
    });
    await server.waitForSocket();

    await advanceTime(11_000);

    expect(server.getRequests('PUT /rides/ride-1/passenger-position')).toEqual([]);
  });

  it('has no low-battery offer', async () => {
    await renderApp({
      ride: buildStartedRide({ guest: GUEST }),
      device: { battery: createFakeBattery({ percent: 10 }) },
    });
    await screen.findByText('to Forum Mall');

    await advanceTime(1000);

    expect(screen.queryByRole('button', { name: /^Battery/ })).not.toBeOnTheScreen();
  });
});

describe('DriverAssignedScreen', () => {
  it('shows pickupAt in the time zone of the service', async () => {
    await renderApp({ ride: buildAssignedRide({ pickupAt: '2026-01-12T03:00:00Z' }) });

    expect(await screen.findByText(/^Booked for 8:30\sam$/)).toBeOnTheScreen();
  });
});
