import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { startApp } from '../../../src/startApp';
import { setAppState } from '../../support/appState';
import { disconnectServer, emitNetInfoChange } from '../../support/connection';
import { buildSafetyCheck, buildSafetyState, buildSos } from '../../support/factories/index';
import { createAndroidLocation } from '../../support/fakeDevice';
import { failConnection, timeOut } from '../../support/fakeServer';
import { pressButton } from '../../support/interactions';
import { resetAppState } from '../../support/resetAppState';
import {
  acceptSos,
  POSITION_ROUTE,
  raiseSos,
  renderTrip,
  SOS_ROUTE,
  updateSafetyState,
} from '../../support/sos';
import { advanceTime, advanceTimeInBackground } from '../../support/timers';

const SENT_TEXT = 'Waiting for someone to see it';

beforeEach(() => jest.spyOn(Linking, 'openURL').mockReset().mockResolvedValue());
beforeEach(() => setAppState('active'));

async function renderAndroidTrip({ safetyState, ...locationOptions } = {}) {
  const location = createAndroidLocation(locationOptions);
  return { ...(await renderTrip({ safetyState, device: { location } })), location };
}

async function raiseUnsentSos(locationOptions) {
  const app = await renderAndroidTrip(locationOptions);
  app.server.setReply(SOS_ROUTE, failConnection);
  await raiseSos();
  await advanceTime(0);
  return app;
}

async function raiseDeliveredSos(locationOptions) {
  const app = await renderAndroidTrip(locationOptions);
  await raiseSos();
  await screen.findByText(SENT_TEXT);
  return app;
}

describe('while the dialler is in the foreground', () => {
  it('a failed alert is retried', async () => {
    const { server } = await raiseUnsentSos();
    await setAppState('background');
    acceptSos(server);

    await advanceTimeInBackground(6000);

    expect(screen.getByText(SENT_TEXT)).toBeOnTheScreen();
  });

  it('the position is sent', async () => {
    const { server, location } = await raiseDeliveredSos();
    await setAppState('background');
    location.setPosition({ lat: 12.99, lng: 77.66 });

    await advanceTimeInBackground(15_000);

    expect(server.getRequests(POSITION_ROUTE).at(-1).body).toMatchObject({ lat: 12.99 });
  });

  it('the position is sent after a background launch', async () => {
    const { server, device, location } = await raiseDeliveredSos();
    await setAppState('background');
    screen.unmount();
    resetAppState();
    await startApp(device);
    location.setPosition({ lat: 12.99, lng: 77.66 });

    await advanceTimeInBackground(15_000);

    expect(server.getRequests(POSITION_ROUTE).at(-1).body).toMatchObject({ lat: 12.99 });
  });

  it('without the permission, an alert is retried when the connection returns', async () => {
    const { server } = await renderAndroidTrip({ permission: 'denied' });
    await disconnectServer(server);
    await raiseSos();
    await setAppState('background');
    server.isReachable = true;

    await emitNetInfoChange({ isConnected: true });
    await advanceTimeInBackground(1000);

    expect(screen.getByText(SENT_TEXT)).toBeOnTheScreen();
  });

  it('without the permission, an alert is retried when its request times out', async () => {
    const { server } = await renderAndroidTrip({ permission: 'denied' });
    let expireRequest;
    const expiry = new Promise((resolve) => {
      expireRequest = resolve;
    });
    server.setReply(SOS_ROUTE, () => expiry.then(timeOut));
    await raiseSos();
    await setAppState('background');
    await advanceTimeInBackground(10_000);
    acceptSos(server);

    expireRequest();
    await advanceTimeInBackground(1000);

    expect(screen.getByText(SENT_TEXT)).toBeOnTheScreen();
  });
});

describe('location updates', () => {
  it('start with the confirmation sheet', async () => {
    const { location } = await renderAndroidTrip();

    await pressButton('SOS');

    expect(location.getUpdateRequest()).toMatchObject({ intervalMs: 5000 });
  });

  it('start with a safety check', async () => {
    const { location } = await renderAndroidTrip({ safetyState: { check: buildSafetyCheck() } });

    await screen.findByRole('button', { name: 'I need help now' });

    expect(location.getUpdateRequest()).toMatchObject({ intervalMs: 5000 });
  });

  it('send no position before the confirmation', async () => {
    const { server } = await renderAndroidTrip();

    await pressButton('SOS');
    await advanceTime(15_000);

    expect(server.getRequests(POSITION_ROUTE)).toEqual([]);
  });

  it('stop when the confirmation is dismissed', async () => {
    const { location } = await renderAndroidTrip();
    await pressButton('SOS');

    await pressButton('Not now');

    expect(location.getUpdateRequest()).toBeNull();
  });

  it('stop at the resolution', async () => {
    const { server, location } = await raiseDeliveredSos();

    await updateSafetyState(server, { sos: null });
    await advanceTime(0);

    expect(location.getUpdateRequest()).toBeNull();
  });

  it('stop at the resolution while no view is mounted', async () => {
    const { server, location } = await renderAndroidTrip({ safetyState: { sos: buildSos() } });
    await setAppState('background');
    screen.unmount();
    server.setReply('GET /safety', buildSafetyState());

    await advanceTimeInBackground(40_000);

    expect(location.getUpdateRequest()).toBeNull();
  });
});

describe('with Location off', () => {
  it('no system dialog opens automatically', async () => {
    const showSystemDialog = jest.fn();

    await raiseDeliveredSos({ areServicesEnabled: false, showSystemDialog });
    await advanceTime(15_000);

    expect(showSystemDialog).not.toHaveBeenCalled();
  });

  it('the location row turns it on', async () => {
    const { location } = await raiseDeliveredSos({ areServicesEnabled: false });

    await pressButton(/Location is off/);

    expect(location.getUpdateRequest()).toMatchObject({ intervalMs: 5000 });
  });

  it('an unsent alert asks the user to return after the call', async () => {
    await raiseUnsentSos({ areServicesEnabled: false });

    expect(screen.getByText(/^Come back here after your call/)).toBeOnTheScreen();
  });
});

describe('before the first fix', () => {
  it.each([
    [120_000, { lat: 12.95, lng: 77.6 }],
    [660_000, null],
  ])('a last known position aged %i ms is sent as %j', async (ageMs, expectedPosition) => {
    const { server, location } = await renderAndroidTrip({ fixDelayMs: 60_000 });
    location.setLastKnownPosition({ lat: 12.95, lng: 77.6, timestamp: Date.now() - ageMs });

    await raiseSos();

    expect(server.getRequests(SOS_ROUTE)[0].body.position).toEqual(expectedPosition);
  });
});
