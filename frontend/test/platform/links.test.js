import { act, screen } from '@testing-library/react-native';
import * as ExpoLinking from 'expo-linking';
import { Linking, Platform } from 'react-native';

import { buildSosSmsUrl } from '../../src/utils/safety/sos';
import { buildAssignedRide, buildConfig } from '../support/factories/index';
import { buildSharedTrip } from '../support/factories/sharedTrip';
import { createFakeServer } from '../support/fakeServer';
import { pressButton } from '../support/interactions';
import { renderApp } from '../support/renderApp';
import { raiseSos, renderTrip } from '../support/sos';

describe('tel:', () => {
  beforeEach(() => {
    jest.spyOn(Linking, 'openURL').mockResolvedValue();
  });

  it('dials the emergency number for an SOS', async () => {
    await renderTrip();

    await raiseSos();

    expect(Linking.openURL.mock.calls).toEqual([['tel:112']]);
  });

  it('keeps the plus sign of the relay number unescaped', async () => {
    const server = createFakeServer();
    server.setReply('GET /config', buildConfig({ relayNumber: '+918000000000' }));
    await renderApp({ server, ride: buildAssignedRide() });

    await pressButton(/^Call/);

    expect(Linking.openURL.mock.calls).toEqual([['tel:+918000000000']]);
  });
});

describe('sms:', () => {
  const PHONES = ['+919000000009', '+919000000008'];
  const BODY = 'SOS.%20I%20need%20help%20on%20my%20Vahini%20ride.';

  afterEach(() => jest.restoreAllMocks());

  it.each([
    ['ios', ['+919000000009'], `sms:+919000000009&body=${BODY}`],
    ['android', ['+919000000009'], `sms:+919000000009?body=${BODY}`],
    ['ios', [], `sms:&body=${BODY}`],
    ['android', [], `sms:?body=${BODY}`],
    ['ios', PHONES, `sms:/open?addresses=+919000000009,+919000000008&body=${BODY}`],
    ['android', PHONES, `sms:+919000000009,+919000000008?body=${BODY}`],
  ])('on %s with phones=%j', (platform, phones, expectedUrl) => {
    jest.replaceProperty(Platform, 'OS', platform);

    expect(buildSosSmsUrl({ alert: { rideId: 'ride-1' }, phones })).toBe(expectedUrl);
  });

  it('escapes a separator within the body', () => {
    const vehicle = { plate: 'KA01AB1234', model: 'M&M?' };

    expect(buildSosSmsUrl({ alert: { rideId: 'ride-1' }, vehicle })).toContain('M%26M%3F');
  });
});

describe('vahini:// while the app is running', () => {
  async function receiveLink(url) {
    const addEventListener = jest.spyOn(ExpoLinking, 'addEventListener');
    const server = createFakeServer();
    server.setReply('GET /trip/aB_1-2/data', buildSharedTrip());
    await renderApp({ server, device: { MapView: () => null } });
    await screen.findByRole('button', { name: 'Where to?' });
    await act(async () => addEventListener.mock.calls.forEach(([, listener]) => listener({ url })));
    return server;
  }

  it.each([
    'vahini://trip/aB_1-2',
    'vahini://trip/aB_1-2/',
    'vahini://trip?t=aB_1-2',
    'exp://192.168.1.5:8081/--/trip/aB_1-2',
  ])('opens the shared trip from %s', async (url) => {
    await receiveLink(url);

    expect(await screen.findByText('Ananya is on her way')).toBeOnTheScreen();
  });

  it.each(['vahini://', 'vahini://trip/', 'vahini://ride/aB_1-2'])('ignores %s', async (url) => {
    await receiveLink(url);

    expect(screen.getByRole('button', { name: 'Where to?' })).toBeOnTheScreen();
  });
});
