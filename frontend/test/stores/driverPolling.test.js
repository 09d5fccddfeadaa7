import { screen } from '@testing-library/react-native';

import { startApp } from '../../src/startApp';
import { setAppState } from '../support/appState';
import { renderDriverApp } from '../support/driver';
import {
  buildCancelledRide,
  buildDriverProfile,
  buildOffer,
  buildStartedRide,
  buildTime,
} from '../support/factories/index';
import { failConnection } from '../support/fakeServer';
import { pressButton } from '../support/interactions';
import { resetAppState } from '../support/resetAppState';
import { advanceTime, advanceTimeInBackground } from '../support/timers';

const MESSAGES_ROUTE = 'GET /rides/ride-1/messages';
const COMPLETION_ROUTE = 'POST /rides/ride-1/complete';
const SEVERAL_POLLS_MS = 20_000;

function buildMessage(overrides) {
  return {
    id: 'message-1',
    senderId: 'user-1',
    text: 'At gate 2',
    preset: null,
    at: buildTime(),
    ...overrides,
  };
}

async function renderAndroidApp(options) {
  const { server, device } = await renderDriverApp({
    ...options,
    location: { platform: 'android' },
  });
  await server.waitForSocket();
  await advanceTime(1000);
  const showNotification = jest.spyOn(device.notifications, 'showNotification');
  const listShownBodies = () => showNotification.mock.calls.map(([{ body }]) => body);
  return { server, device, listShownBodies };
}

async function unmountApp() {
  await setAppState('background');
  screen.unmount();
}

async function launchHeadless(device) {
  await unmountApp();
  resetAppState();
  await startApp(device);
}

beforeEach(() => setAppState('active'));

describe.each([
  ['after the app is removed from recent apps', unmountApp],
  ['in a headless launch', launchHeadless],
])('driver polling %s', (_, closeApp) => {
  it('announces a cancellation once', async () => {
    const { server, device, listShownBodies } = await renderAndroidApp({
      ride: buildStartedRide(),
    });
    await closeApp(device);

    server.setRide(buildCancelledRide({ cancelledBy: 'passenger', version: 9 }));
    await advanceTimeInBackground(SEVERAL_POLLS_MS);

    expect(device.notifications.listNotifications()).toMatchObject([
      { title: 'Your ride was cancelled' },
    ]);
    expect(listShownBodies()).toHaveLength(1);
  });

  it('announces a message once', async () => {
    const { server, device, listShownBodies } = await renderAndroidApp({
      ride: buildStartedRide(),
    });
    await closeApp(device);

    server.setReply(MESSAGES_ROUTE, [buildMessage()]);
    await advanceTimeInBackground(SEVERAL_POLLS_MS);

    expect(listShownBodies()).toEqual(['At gate 2']);
  });

  it('does not announce a message that the socket delivered', async () => {
    const { server, device, listShownBodies } = await renderAndroidApp({
      ride: buildStartedRide(),
    });
    server.setReply(MESSAGES_ROUTE, [buildMessage()]);
    await server.emit({ type: 'chat.message', rideId: 'ride-1', ...buildMessage() });
    await closeApp(device);

    await advanceTimeInBackground(SEVERAL_POLLS_MS);

    expect(listShownBodies()).toEqual([]);
  });

  it('announces a changed destination once', async () => {
    const ride = buildStartedRide();
    const { server, device, listShownBodies } = await renderAndroidApp({ ride });
    await closeApp(device);

    server.setRide({ ...ride, version: 9, drop: { ...ride.drop, lat: 13.03, label: 'Hebbal' } });
    await advanceTimeInBackground(SEVERAL_POLLS_MS);

    expect(listShownBodies()).toEqual(['Ananya changed the destination to Hebbal.']);
  });

  it('announces an offer within 5 s', async () => {
    const { server, device } = await renderAndroidApp();
    await closeApp(device);

    server.setReply('GET /driver/offer', buildOffer());
    await advanceTimeInBackground(5000);

    expect(device.notifications.listNotifications()).toMatchObject([
      { title: 'New request · ₹125' },
    ]);
  });

  it('stops GPS when the server has taken the driver offline', async () => {
    const { server, device } = await renderAndroidApp();
    await closeApp(device);

    server.setReply('GET /driver/profile', buildDriverProfile({ online: false }));
    await advanceTimeInBackground(SEVERAL_POLLS_MS);

    expect(device.location.getUpdateRequest()).toBeNull();
  });

  it('announces once that the driver is offline', async () => {
    const { server, device, listShownBodies } = await renderAndroidApp();
    await closeApp(device);

    server.setReply(
      'GET /driver/profile',
      buildDriverProfile({ online: false, offlineReason: 'offers_missed' }),
    );
    await advanceTimeInBackground(SEVERAL_POLLS_MS);

    expect(listShownBodies()).toEqual([
      'You missed 3 requests in a row, so we took you offline. Go online when you’re ready.',
    ]);
  });

  it('keeps GPS running for an offline driver on a ride', async () => {
    const { device } = await renderAndroidApp({
      profile: { online: false },
      ride: buildStartedRide(),
    });
    await closeApp(device);

    await advanceTimeInBackground(SEVERAL_POLLS_MS);

    expect(device.location.getUpdateRequest()).not.toBeNull();
  });

  it('retries a pending End trip', async () => {
    const ride = buildStartedRide();
    const { server, device } = await renderAndroidApp({
      ride,
      replies: { [COMPLETION_ROUTE]: failConnection },
    });
    device.location.setPosition(ride.drop);
    await advanceTime(5000);
    await pressButton('End trip');
    await closeApp(device);
    await advanceTimeInBackground(1000);
    const completeTrip = jest.fn(() => ({ ...ride, status: 'completed', version: 9 }));

    server.setReply(COMPLETION_ROUTE, completeTrip);
    await advanceTimeInBackground(SEVERAL_POLLS_MS);

    expect(completeTrip).toHaveBeenCalledTimes(1);
  });
});
