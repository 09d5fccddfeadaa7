import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { relaunchOffline } from '../../support/connection';
import { renderDriverApp } from '../../support/driver';
import { buildSafetyState, buildSos, buildTime } from '../../support/factories/index';
import { pressButton, pressByRole } from '../../support/interactions';
import { raiseSos } from '../../support/sos';
import { advanceTime } from '../../support/timers';

beforeEach(() => jest.spyOn(Linking, 'openURL').mockReset().mockResolvedValue());

function renderOfflineDriver(rideFreeSosUntil) {
  return renderDriverApp({
    profile: { online: false },
    replies: { 'GET /safety': buildSafetyState({ rideFreeSosUntil }) },
  });
}

describe('SOS for a driver without a ride', () => {
  it('is delivered from Home while online', async () => {
    const { server } = await renderDriverApp();
    const sos = buildSos({ rideId: null });
    server.setReply('POST /driver/sos', () => {
      server.setReply('GET /safety', buildSafetyState({ sos }));
      return sos;
    });

    await raiseSos();

    expect(await screen.findByText('Waiting for someone to see it')).toBeOnTheScreen();
  });

  it('stays on Home after going offline', async () => {
    const { server } = await renderDriverApp();
    await server.waitForSocket();
    server.setReply('GET /safety', buildSafetyState({ rideFreeSosUntil: buildTime(1800) }));

    await pressByRole('switch', /online/i);

    await screen.findByText('You’re offline');
    expect(await screen.findByRole('button', { name: 'SOS' })).toBeOnTheScreen();
  });

  it('is removed from Home at rideFreeSosUntil', async () => {
    await renderOfflineDriver(buildTime(5));
    await screen.findByRole('button', { name: 'SOS' });

    await advanceTime(6000);

    expect(screen.queryByRole('button', { name: 'SOS' })).toBeNull();
  });

  it('prepares an SMS that names no ride after an offline launch', async () => {
    await relaunchOffline(await renderDriverApp());
    await raiseSos();

    await pressButton('Send SMS');

    const [url] = Linking.openURL.mock.lastCall;
    expect(decodeURIComponent(url)).toMatch(/body=SOS\. I need help\. My location: 12\.97190/);
  });
});
