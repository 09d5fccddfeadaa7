import { AppState } from 'react-native';

import { dismissOfferAlert } from '../../../src/services/notifications/offerAlerts';
import { connectSocket, disconnectSocket } from '../../../src/services/socket/socket';
import { saveSessionToken } from '../../../src/services/storage/sessionToken';
import {
  ensureLocationUpdates,
  setPingInterval,
  stopTracking,
} from '../../../src/services/tracking/tracking';
import { startApp } from '../../../src/startApp';
import { setAppState } from '../../support/appState';
import {
  buildDriverProfile,
  buildOffer,
  buildTime,
  buildUser,
} from '../../support/factories/index';
import { installFakeDevice } from '../../support/fakeDevice';
import { createFakeServer, failConnection } from '../../support/fakeServer';
import { advanceTime } from '../../support/timers';

const OFFER_ROUTE = 'GET /driver/offer';
const OFFER_NOTIFICATION = {
  title: 'New request · ₹125',
  body: 'Indiranagar to Koramangala, 2.0 km to pickup. Tap to answer.',
};

let server;
let notifications;

async function receiveOffer() {
  connectSocket('session-token');
  await server.emit({ type: 'offer', ...buildOffer() });
}

async function startTracking() {
  await setPingInterval(15_000);
  await ensureLocationUpdates();
  await advanceTime(0);
}

beforeEach(async () => {
  server = createFakeServer();
  server.setReply('GET /me', buildUser({ role: 'driver' }));
  server.setReply('GET /driver/profile', buildDriverProfile({ online: true }));
  const device = installFakeDevice(server);
  notifications = device.notifications;
  await saveSessionToken('session-token');
  await startApp(device);
  AppState.currentState = 'background';
});

afterEach(async () => {
  await dismissOfferAlert();
  disconnectSocket();
  await stopTracking();
});

describe('offer alerts over the socket', () => {
  it('shows a notification in the background', async () => {
    await receiveOffer();

    expect(notifications.listNotifications()).toEqual([OFFER_NOTIFICATION]);
  });

  it('shows none in the foreground', async () => {
    await setAppState('active');

    await receiveOffer();

    expect(notifications.listNotifications()).toEqual([]);
  });

  it('removes the notification when the offer is withdrawn', async () => {
    await receiveOffer();

    await server.emit({ type: 'offer.withdrawn', rideId: 'ride-1' });

    expect(notifications.listNotifications()).toEqual([]);
  });

  it('keeps the notification when an earlier offer is withdrawn', async () => {
    await receiveOffer();

    await server.emit({ type: 'offer.withdrawn', rideId: 'ride-0' });

    expect(notifications.listNotifications()).toEqual([OFFER_NOTIFICATION]);
  });

  it('removes the notification when the driver returns to the app', async () => {
    await receiveOffer();

    await setAppState('active');

    expect(notifications.listNotifications()).toEqual([]);
  });

  it('does not poll while the socket is open', async () => {
    await receiveOffer();

    await startTracking();

    expect(server.getRequests(OFFER_ROUTE)).toEqual([]);
  });
});

describe('offer alerts without a socket or a view', () => {
  it('finds an offer within 4 s', async () => {
    await startTracking();
    server.setReply(OFFER_ROUTE, buildOffer());

    await advanceTime(4000);

    expect(notifications.listNotifications()).toEqual([OFFER_NOTIFICATION]);
  });

  it('alerts once for an offer that several polls return', async () => {
    const showNotification = jest.spyOn(notifications, 'showNotification');
    server.setReply(OFFER_ROUTE, buildOffer());
    await startTracking();

    await advanceTime(12_000);

    expect(showNotification).toHaveBeenCalledTimes(1);
  });

  it('alerts again for a repeated offer of the same ride', async () => {
    const showNotification = jest.spyOn(notifications, 'showNotification');
    server.setReply(OFFER_ROUTE, buildOffer());
    await startTracking();
    server.setReply(OFFER_ROUTE, buildOffer({ expiresAt: buildTime(40) }));

    await advanceTime(4000);

    expect(showNotification).toHaveBeenCalledTimes(2);
  });

  it('removes the notification once the offer has expired', async () => {
    server.setReply(OFFER_ROUTE, buildOffer());
    await startTracking();
    server.setReply(OFFER_ROUTE, null);

    await advanceTime(4000);

    expect(notifications.listNotifications()).toEqual([]);
  });

  it('polls again after a failure', async () => {
    server.setReply(OFFER_ROUTE, failConnection);
    await startTracking();
    server.setReply(OFFER_ROUTE, buildOffer());

    await advanceTime(4000);

    expect(notifications.listNotifications()).toEqual([OFFER_NOTIFICATION]);
  });
});
