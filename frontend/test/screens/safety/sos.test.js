import { screen, waitFor } from '@testing-library/react-native';
import { AccessibilityInfo, Linking } from 'react-native';

import { emitNetInfoChange, relaunchOffline } from '../../support/connection';
import {
  buildAssignedRide,
  buildCancelledRide,
  buildCompletedRide,
  buildSafetyState,
  buildSos,
  buildStartedRide,
  buildTime,
  buildUser,
} from '../../support/factories/index';
import { createFakeServer, ErrorReply, timeOut } from '../../support/fakeServer';
import { pressButton } from '../../support/interactions';
import { renderApp } from '../../support/renderApp';
import {
  acceptSos,
  buildUserWithContact,
  markSafe,
  raiseSos,
  renderTrip,
  SAFE_ROUTE,
  SOS_ROUTE,
  updateSafetyState,
} from '../../support/sos';

const UNSENT_TEXT = 'Your alert is not sent yet. Call for help now.';
const SENT_TEXT = 'Waiting for someone to see it';

beforeEach(() => jest.spyOn(Linking, 'openURL').mockReset().mockResolvedValue());

async function renderHomeAfterRide({ sosAvailableUntil, user }) {
  const server = createFakeServer();
  server.setReply('GET /safety', buildSafetyState({ sosRideId: 'ride-1', sosAvailableUntil }));
  const app = await renderApp({ server, user });
  await server.waitForSocket();
  return app;
}

async function raiseSosWithExpiredSession() {
  const app = await renderTrip();
  app.server.setReply(SOS_ROUTE, new ErrorReply(401, 'unauthorized'));
  await raiseSos();
  await screen.findByText('Go back and sign in to send it');
  return app;
}

describe('the SOS button', () => {
  it.each([
    ['passenger', 'arriving', buildAssignedRide()],
    ['passenger', 'completed', buildCompletedRide()],
    ['driver', 'arrived', buildAssignedRide({ status: 'arrived' })],
    ['driver', 'in_trip', buildStartedRide()],
    ['driver', 'completed', buildCompletedRide()],
  ])('is offered to a %s whose ride has status %s', async (role, _status, ride) => {
    await renderApp({ user: buildUser({ role }), ride });

    expect(await screen.findByRole('button', { name: 'SOS' })).toBeOnTheScreen();
  });

  it.each([
    ['a passenger', buildUser()],
    ['a driver', buildUser({ role: 'driver' })],
    ['a suspended user', buildUser({ status: 'suspended', suspendedAt: buildTime() })],
  ])('stays on Home after the ride for %s', async (_description, user) => {
    await renderHomeAfterRide({ sosAvailableUntil: buildTime(600), user });

    expect(await screen.findByRole('button', { name: 'SOS' })).toBeOnTheScreen();
  });

  it('appears on Home when the ride is cancelled', async () => {
    const { server } = await renderApp({ ride: buildAssignedRide() });
    await server.waitForSocket();
    server.setReply(
      'GET /safety',
      buildSafetyState({ sosRideId: 'ride-1', sosAvailableUntil: buildTime(1800) }),
    );

    await server.updateRide(buildCancelledRide());

    await screen.findByRole('button', { name: 'Where to?' });
    expect(await screen.findByRole('button', { name: 'SOS' })).toBeOnTheScreen();
  });

  it('stays on Home after an offline launch', async () => {
    await relaunchOffline(await renderHomeAfterRide({ sosAvailableUntil: buildTime(600) }));

    expect(await screen.findByRole('button', { name: 'SOS' })).toBeOnTheScreen();
  });

  it('is removed from Home after sosAvailableUntil', async () => {
    await renderHomeAfterRide({ sosAvailableUntil: buildTime(-1) });

    await screen.findByRole('button', { name: 'Where to?' });
    expect(screen.queryByRole('button', { name: 'SOS' })).toBeNull();
  });

  it('neither dials nor alerts without confirmation', async () => {
    const { server } = await renderTrip();

    await pressButton('SOS');
    await pressButton('Not now');

    expect(Linking.openURL).not.toHaveBeenCalled();
    expect(server.getRequests(SOS_ROUTE)).toEqual([]);
  });

  it('dials while NetInfo reports offline', async () => {
    await renderTrip();
    await emitNetInfoChange({ isConnected: false });

    await raiseSos();

    expect(Linking.openURL).toHaveBeenCalledWith('tel:112');
  });
});

describe('a delivered SOS', () => {
  it('shows the plate to tell the operator', async () => {
    await renderTrip();

    await raiseSos();

    expect(await screen.findByText('KA 01 AB 1234')).toBeOnTheScreen();
  });

  it('is announced to the screen reader', async () => {
    await renderTrip();

    await raiseSos();

    await screen.findByText(SENT_TEXT);
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
      'Stay on the line. We have your alert.',
    );
  });

  it('shows the safety team’s acknowledgement', async () => {
    const { server } = await renderTrip();
    await raiseSos();
    await screen.findByText(SENT_TEXT);

    await updateSafetyState(server, { sos: buildSos({ status: 'acknowledged' }) });

    expect(await screen.findByText('Seen')).toBeOnTheScreen();
  });

  it('offers the prepared SMS while the server has not sent its own', async () => {
    const { server } = await renderTrip();
    acceptSos(server, buildSos({ contactAlertStatus: 'queued' }));

    await raiseSos();

    expect(await screen.findByText('Our SMS is waiting to go out')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Send SMS' })).toBeOnTheScreen();
  });

  it('stays on the screen when the driver ends the trip', async () => {
    const { server } = await renderTrip();
    await raiseSos();

    await server.updateRide(buildCompletedRide());

    expect(screen.getByRole('heading', { name: 'SOS is active' })).toBeOnTheScreen();
  });

  it('reopens from the ride screen without a second alert', async () => {
    const { server } = await renderTrip();
    await raiseSos();
    await pressButton('Back');

    await pressButton('SOS active');

    expect(await screen.findByText(SENT_TEXT)).toBeOnTheScreen();
    expect(server.getRequests(SOS_ROUTE)).toHaveLength(1);
  });

  it('records "I’m safe now"', async () => {
    const { server } = await renderTrip();
    await raiseSos();

    await markSafe();

    await waitFor(() => expect(server.getRequests(SAFE_ROUTE)).toHaveLength(1));
  });

  it('closes when operations resolves it', async () => {
    const { server } = await renderTrip();
    await raiseSos();
    await screen.findByText(SENT_TEXT);

    await updateSafetyState(server, { sos: null });

    expect(await screen.findByText('The safety team has closed your SOS.')).toBeOnTheScreen();
  });
});

describe('an undelivered SOS', () => {
  it('opens the dialler and shows "not sent yet" while the request is pending', async () => {
    const { server } = await renderTrip();
    server.setReply(SOS_ROUTE, () => new Promise(() => {}));

    await raiseSos();

    expect(Linking.openURL).toHaveBeenCalledWith('tel:112');
    expect(screen.getByText(UNSENT_TEXT)).toBeOnTheScreen();
  });

  it('offers an SMS to the contact with the plate after a timeout', async () => {
    const { server } = await renderTrip();
    server.setReply(SOS_ROUTE, timeOut);
    await raiseSos();

    await pressButton('Send SMS');

    expect(Linking.openURL).toHaveBeenLastCalledWith(
      expect.stringMatching(/^sms:\+919000000009[?&]body=SOS.*KA%2001%20AB%201234/),
    );
  });

  it('is retried until the server accepts it', async () => {
    const { server } = await renderTrip();
    server.setReply(SOS_ROUTE, timeOut);
    await raiseSos();

    acceptSos(server);

    expect(await screen.findByText(SENT_TEXT, {}, { timeout: 10_000 })).toBeOnTheScreen();
  });

  it('is sent after a restart with its original time', async () => {
    const { server, device } = await renderTrip();
    server.setReply(SOS_ROUTE, timeOut);
    await raiseSos();
    screen.unmount();
    acceptSos(server);

    await renderApp({ server, device, user: null });

    await screen.findByText(SENT_TEXT);
    const requests = server.getRequests(SOS_ROUTE);
    expect(requests.at(-1).body.raisedAt).toBe(requests[0].body.raisedAt);
  });

  it('keeps the dialler, the SMS and "not sent yet" when the session has expired', async () => {
    await raiseSosWithExpiredSession();

    expect(Linking.openURL).toHaveBeenCalledWith('tel:112');
    expect(screen.getByRole('button', { name: 'Send SMS' })).toBeOnTheScreen();
    expect(screen.getByText(UNSENT_TEXT)).toBeOnTheScreen();
  });

  it('is sent in the next session', async () => {
    const { server, device } = await raiseSosWithExpiredSession();
    screen.unmount();
    acceptSos(server);

    await renderApp({ server, device, user: buildUserWithContact() });

    expect(await screen.findByText(SENT_TEXT)).toBeOnTheScreen();
  });

  it('is discarded when another user signs in', async () => {
    const { device } = await raiseSosWithExpiredSession();
    screen.unmount();

    const { server } = await renderApp({
      device: { secureStorage: device.secureStorage },
      user: buildUser({ id: 'user-2' }),
    });

    await screen.findByRole('button', { name: 'Where to?' });
    expect(server.getRequests(SOS_ROUTE)).toEqual([]);
  });

  it('shows an error when the server rejects it', async () => {
    const { server } = await renderTrip();
    server.setReply(SOS_ROUTE, new ErrorReply(404, 'not_found'));

    await raiseSos();

    expect(await screen.findByText('We can’t send this alert')).toBeOnTheScreen();
  });
});

describe('the emergency call', () => {
  it('dials 112 from the sign-in screen without a server', async () => {
    const server = createFakeServer();
    server.isReachable = false;
    await renderApp({ server, user: null });

    await pressButton('Emergency? Call 112');

    expect(Linking.openURL).toHaveBeenCalledWith('tel:112');
  });
});
