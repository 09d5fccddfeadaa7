import { screen } from '@testing-library/react-native';

import { emitNetInfoChange, relaunchOffline } from '../support/connection';
import {
  buildAssignedRide,
  buildCancelledRide,
  buildCompletedRide,
  buildPage,
  buildPayment,
  buildStartedRide,
  buildUser,
  DROP,
} from '../support/factories';
import { createFakeServer } from '../support/fakeServer';
import { pressButton, pressByText } from '../support/interactions';
import { renderApp } from '../support/renderApp';

async function launchOfflineWithRide(ride, user) {
  const app = await renderApp({ ride, user });
  await relaunchOffline(app);
  return app.server;
}

async function openHistoryOffline() {
  const server = createFakeServer();
  const paidRide = buildCompletedRide({ payment: buildPayment({ status: 'paid' }) });
  const cancelledRide = buildCancelledRide({ id: 'ride-2', drop: { ...DROP, label: 'Lalbagh' } });
  server.setReply('GET /rides', buildPage([paidRide, cancelledRide]));
  const app = await renderApp({ server });
  await relaunchOffline(app);
  await pressButton(/See past rides/);
}

describe('a launch without a connection', () => {
  it('shows the current ride with its code', async () => {
    await launchOfflineWithRide(buildAssignedRide({ code: '4821' }));

    expect(await screen.findByLabelText(/4.?8.?2.?1/)).toBeOnTheScreen();
  });

  it('shows a driver her trip', async () => {
    await launchOfflineWithRide(buildStartedRide(), buildUser({ role: 'driver' }));

    expect(await screen.findByRole('button', { name: 'End trip' })).toBeOnTheScreen();
  });

  it('replaces the cached ride once the server answers', async () => {
    const server = await launchOfflineWithRide(buildAssignedRide());
    await screen.findByText('KA 01 AB 1234');
    server.setRide(buildStartedRide());
    server.isReachable = true;

    await emitNetInfoChange({ isConnected: true });

    expect(await screen.findByText('to Forum Mall')).toBeOnTheScreen();
  });

  it('keeps the emergency number', async () => {
    await launchOfflineWithRide(undefined);

    expect(await screen.findByRole('button', { name: /Call 112/ })).toBeOnTheScreen();
  });

  it('lists the history although she never opened it', async () => {
    await openHistoryOffline();

    expect(await screen.findByRole('button', { name: /Forum Mall/ })).toBeOnTheScreen();
  });

  it('filters the cached history', async () => {
    await openHistoryOffline();

    await pressByText('Completed');

    expect(screen.getByRole('button', { name: /Forum Mall/ })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /Lalbagh/ })).not.toBeOnTheScreen();
  });

  it('opens the detail of a cached ride', async () => {
    await openHistoryOffline();

    await pressButton(/Forum Mall/);

    expect(await screen.findByText('Base fare')).toBeOnTheScreen();
  });
});
