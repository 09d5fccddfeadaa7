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
} from '../support/factories/index';
import { createFakeServer } from '../support/fakeServer';
import { pressButton, pressByText } from '../support/interactions';
import { renderApp } from '../support/renderApp';
import { advanceTime } from '../support/timers';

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

async function launchWithHangingSnapshot(ride) {
  const { server, device } = await renderApp({ ride });
  await server.waitForSocket();
  screen.unmount();
  server.setReply('GET /rides/current', () => new Promise(() => {}));
  await renderApp({ server, device, user: null });
}

describe('a launch while requests stay pending', () => {
  it('shows the cached ride’s code immediately', async () => {
    await launchWithHangingSnapshot(buildAssignedRide({ code: '4821' }));

    expect(await screen.findByLabelText(/4.?8.?2.?1/)).toBeOnTheScreen();
  });

  it('offers SOS immediately', async () => {
    await launchWithHangingSnapshot(buildStartedRide());

    expect(await screen.findByRole('button', { name: 'SOS' })).toBeOnTheScreen();
  });

  it('does not open Home without a cached ride while the snapshot is pending', async () => {
    await launchWithHangingSnapshot(undefined);

    await advanceTime(5000);

    expect(screen.queryByRole('button', { name: 'Where to?' })).not.toBeOnTheScreen();
  });
});

describe('a launch without a connection', () => {
  it('shows the current ride with its code', async () => {
    await launchOfflineWithRide(buildAssignedRide({ code: '4821' }));

    expect(await screen.findByLabelText(/4.?8.?2.?1/)).toBeOnTheScreen();
  });

  it('shows the cached trip to a driver', async () => {
    await launchOfflineWithRide(buildStartedRide(), buildUser({ role: 'driver' }));

    expect(await screen.findByRole('button', { name: 'End trip' })).toBeOnTheScreen();
  });

  it('replaces the cached ride once the server responds', async () => {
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

  it('lists the prefetched history', async () => {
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
