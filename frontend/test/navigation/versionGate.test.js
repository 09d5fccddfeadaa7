import { screen } from '@testing-library/react-native';
import { Linking, Platform } from 'react-native';

import { APP_VERSION, isVersionBelow } from '../../src/services/appVersion';
import { renderDriverApp } from '../support/driver';
import {
  buildCompletedRide,
  buildConfig,
  buildSafetyCheck,
  buildSafetyState,
  buildStartedRide,
  buildTime,
  buildUser,
} from '../support/factories/index';
import { buildUpiRide } from '../support/factories/payments';
import { createFakeServer } from '../support/fakeServer';
import { pressButton } from '../support/interactions';
import { renderApp } from '../support/renderApp';
import { acceptSos, raiseSos } from '../support/sos';

const TITLE = 'Time to update Vahini';
const CONFIG_REPLY = { 'GET /config': buildConfig({ minAppVersion: '99.0.0' }) };

function renderOutdatedApp({ replies, ...options } = {}) {
  const server = createFakeServer();
  Object.entries({ ...CONFIG_REPLY, ...replies }).forEach((entry) => server.setReply(...entry));
  return renderApp({ server, ...options });
}

it.each([
  ['1.9.0', '1.10.0', true],
  ['1.10.0', '1.10.0', false],
  ['2.0.0', '1.10.5', false],
  ['1.0.0', '1.0.1', true],
])('isVersionBelow(%s, %s) is %s', (version, minVersion, expected) => {
  expect(isVersionBelow(version, minVersion)).toBe(expected);
});

it('sends the version with a request', async () => {
  const { server } = await renderApp();
  await screen.findByText('Where to?');

  expect(server.getRequests('GET /config')[0].headers['X-App-Version']).toBe(APP_VERSION);
});

describe('an app below minAppVersion', () => {
  it('opens the store from the update screen', async () => {
    const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue();
    await renderOutdatedApp();

    await pressButton('Update Vahini');

    expect(openUrl).toHaveBeenCalledWith(
      Platform.select({
        android: 'https://play.google.com/store/apps/details?id=com.vahini.app',
        ios: 'https://apps.apple.com',
      }),
    );
  });

  it('reports a store that does not open', async () => {
    jest.spyOn(Linking, 'openURL').mockRejectedValue(new Error('No activity found'));
    await renderOutdatedApp();

    await pressButton('Update Vahini');

    expect(await screen.findByText(/^The store didn’t open/)).toBeOnTheScreen();
  });

  it('shows an active ride', async () => {
    await renderOutdatedApp({ ride: buildStartedRide() });

    expect(await screen.findByRole('button', { name: 'Cancel ride' })).toBeOnTheScreen();
  });

  it('shows the payment of a completed ride', async () => {
    await renderOutdatedApp({ ride: buildCompletedRide() });

    expect(await screen.findByText('You’ve arrived')).toBeOnTheScreen();
  });

  it('opens a due payment from the update screen', async () => {
    await renderOutdatedApp({
      replies: { 'GET /rides': { items: [buildUpiRide()], nextCursor: null } },
    });
    await screen.findByText(TITLE);

    await pressButton(/^Pay/);

    expect(await screen.findByText('You’ve arrived')).toBeOnTheScreen();
  });

  it('sends an SOS from the update screen', async () => {
    jest.spyOn(Linking, 'openURL').mockResolvedValue();
    const safetyState = buildSafetyState({
      sosRideId: 'ride-1',
      sosAvailableUntil: buildTime(600),
    });
    const { server } = await renderOutdatedApp({ replies: { 'GET /safety': safetyState } });
    await screen.findByText(TITLE);
    acceptSos(server);

    await raiseSos();

    expect(await screen.findByText('Waiting for someone to see it')).toBeOnTheScreen();
  });

  it('shows a safety check', async () => {
    const check = buildSafetyCheck({ trigger: 'reached_safely' });
    await renderOutdatedApp({ replies: { 'GET /safety': buildSafetyState({ check }) } });

    expect(await screen.findByRole('heading', { name: 'Reached safely?' })).toBeOnTheScreen();
  });

  it('allows sign-in, which an unsent SOS can depend on', async () => {
    await renderOutdatedApp({ user: null });

    expect(await screen.findByLabelText('Mobile number')).toBeOnTheScreen();
  });

  it('keeps the console of an operator', async () => {
    const { server } = await renderOutdatedApp({ user: buildUser({ role: 'ops' }) });
    await server.waitForSocket();

    expect(screen.queryByText(TITLE)).toBeNull();
  });

  it('shows the update screen to an offline driver', async () => {
    await renderDriverApp({ profile: { online: false }, replies: CONFIG_REPLY });

    expect(await screen.findByText(/Update to go online again/)).toBeOnTheScreen();
  });

  it('keeps the tabs of an online driver', async () => {
    const { server } = await renderDriverApp({ replies: CONFIG_REPLY });
    await server.waitForSocket();

    expect(screen.getByRole('tab', { name: 'Home' })).toBeOnTheScreen();
  });
});
