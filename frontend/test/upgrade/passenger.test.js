import { screen, waitFor } from '@testing-library/react-native';

import { buildStartedRide } from '../support/factories/index';
import { openHistory } from '../support/history';
import { pressButton, pressByRole } from '../support/interactions';
import { acceptSos, SOS_ROUTE } from '../support/sos';
import { launchUpgradedApp, reconnectServer } from './launchUpgradedApp';
import {
  ARRIVED_RIDE,
  ARRIVING_RIDE,
  PASSENGER,
  QUEUED_SOS,
  STARTED_RIDE,
  UNPAID_RIDE,
} from './releasedData';

function launchPassengerApp(storedData) {
  return launchUpgradedApp({ user: PASSENGER, ...storedData });
}

describe('a passenger’s released session and cache', () => {
  it('opens Home', async () => {
    await launchPassengerApp();

    expect(await screen.findByRole('button', { name: /See past rides/ })).toBeOnTheScreen();
  });

  it('connects with the stored token', async () => {
    const { server } = await launchPassengerApp();
    await screen.findByRole('button', { name: /See past rides/ });

    await reconnectServer(server);

    expect(server.sockets.at(-1).token).toBe('released-token');
  });

  it.each([ARRIVING_RIDE, ARRIVED_RIDE])(
    'shows the ride code with status=$status',
    async (ride) => {
      await launchPassengerApp({ ride });

      expect(await screen.findByLabelText(/4.?8.?2.?1/)).toBeOnTheScreen();
    },
  );

  it('shows the trip', async () => {
    await launchPassengerApp({ ride: STARTED_RIDE });

    expect(await screen.findByText('to Forum Mall')).toBeOnTheScreen();
  });

  it('shows the unpaid fare', async () => {
    await launchPassengerApp({ ride: UNPAID_RIDE });

    expect(await screen.findByText('Base fare')).toBeOnTheScreen();
  });

  it('opens a paid ride from History', async () => {
    await launchPassengerApp();
    await openHistory(PASSENGER);

    await pressButton(/Forum Mall/);

    expect(await screen.findByText('Base fare')).toBeOnTheScreen();
  });

  it('opens a cancelled ride from History', async () => {
    await launchPassengerApp();
    await openHistory(PASSENGER);

    await pressButton(/Lalbagh/);

    expect(await screen.findByText(/KA 01 AB 1234/)).toBeOnTheScreen();
  });

  it('offers no pickup time until the config has its limits', async () => {
    const { server } = await launchPassengerApp();
    await screen.findByRole('button', { name: /See past rides/ });
    server.setReply('GET /config', () => new Promise(() => {}));
    await reconnectServer(server);

    await pressButton('Pickup time: Now');

    expect(screen.queryByRole('button', { name: 'Set pickup time' })).not.toBeOnTheScreen();
  });

  it('offers a pickup time after reconnecting', async () => {
    const { server } = await launchPassengerApp();
    await screen.findByRole('button', { name: /See past rides/ });
    await reconnectServer(server);

    await pressButton('Pickup time: Now');

    expect(await screen.findByRole('button', { name: 'Set pickup time' })).toBeOnTheScreen();
  });

  it('lists the emergency contact in Profile', async () => {
    await launchPassengerApp();

    await pressByRole('tab', 'Profile');

    expect(await screen.findByText('Meera Rao')).toBeOnTheScreen();
  });
});

describe('a released queued SOS', () => {
  it('opens the SOS screen', async () => {
    await launchPassengerApp({ ride: STARTED_RIDE, sosAlert: QUEUED_SOS });

    expect(await screen.findByRole('button', { name: 'I’m safe now' })).toBeOnTheScreen();
  });

  it('is sent with its position after reconnecting', async () => {
    const { server } = await launchPassengerApp({ ride: STARTED_RIDE, sosAlert: QUEUED_SOS });
    await screen.findByRole('button', { name: 'I’m safe now' });
    const failedRequestCount = server.getRequests(SOS_ROUTE).length;
    server.setRide(buildStartedRide());
    acceptSos(server);

    await reconnectServer(server);

    await waitFor(() =>
      expect(server.getRequests(SOS_ROUTE)[failedRequestCount]?.body).toMatchObject({
        position: { lat: 12.96, lng: 77.63 },
      }),
    );
  });
});
