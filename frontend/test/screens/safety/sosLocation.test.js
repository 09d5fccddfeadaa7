import { screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { createFakeLocation } from '../../../dev/fakes/location';
import { buildAssignedRide, buildSos, buildTime } from '../../support/factories/index';
import { failConnection } from '../../support/fakeServer';
import { pressButton } from '../../support/interactions';
import {
  POSITION_ROUTE,
  raiseSos,
  renderTrip,
  SOS_ROUTE,
  updateSafetyState,
} from '../../support/sos';
import { advanceTime } from '../../support/timers';

beforeEach(() => jest.spyOn(Linking, 'openURL').mockReset().mockResolvedValue());

async function raiseSosWithoutPermission(ride) {
  const location = createFakeLocation({ permission: 'denied' });
  const app = await renderTrip({ ride, device: { location } });
  await raiseSos();
  await screen.findByText('Waiting for someone to see it');
  return app;
}

describe('the phone’s position', () => {
  it('is reported as sent once its request succeeds', async () => {
    await renderTrip();

    await raiseSos();

    expect(await screen.findByText('Sent, also during your call')).toBeOnTheScreen();
  });

  it('is reported as interrupted when its request fails', async () => {
    const { server } = await renderTrip();
    server.setReply(POSITION_ROUTE, failConnection);

    await raiseSos();

    expect(await screen.findByText('Not reaching us. We keep trying.')).toBeOnTheScreen();
  });

  it('is sent after the SOS is marked safe', async () => {
    const sos = buildSos({ markedSafeAt: buildTime() });

    const { server } = await renderTrip({ safetyState: { sos } });

    await waitFor(() => expect(server.getRequests(POSITION_ROUTE)).toHaveLength(1));
  });

  it('is no longer sent after the resolution', async () => {
    const { server } = await renderTrip({ safetyState: { sos: buildSos() } });
    await updateSafetyState(server, { sos: null });

    await advanceTime(10_000);

    expect(server.getRequests(POSITION_ROUTE)).toHaveLength(1);
  });
});

describe('without the location permission', () => {
  it('the SOS screen names the pickup before the trip', async () => {
    await raiseSosWithoutPermission(buildAssignedRide());

    expect(screen.getByText(/^This is your pickup point/)).toBeOnTheScreen();
  });

  it('the prepared SMS gives the pickup before the trip', async () => {
    const { server } = await raiseSosWithoutPermission(buildAssignedRide());
    await updateSafetyState(server, { sos: buildSos({ contactAlertStatus: 'failed' }) });

    await pressButton('Send SMS');

    const [url] = Linking.openURL.mock.lastCall;
    expect(decodeURIComponent(url)).toContain('My pickup point: 12.97190, 77.64120');
  });

  it('the SOS screen names the vehicle as the source during the trip', async () => {
    await raiseSosWithoutPermission();

    expect(screen.getByText(/^The vehicle’s location at/)).toBeOnTheScreen();
  });

  it('the alert does not include the vehicle’s position as the phone’s', async () => {
    const { server } = await raiseSosWithoutPermission();

    expect(server.getRequests(SOS_ROUTE)[0].body.position).toBeNull();
  });

  it('the location row opens Settings', async () => {
    const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
    await raiseSosWithoutPermission();

    await pressButton(/Tap to allow location/);

    await waitFor(() => expect(openSettings).toHaveBeenCalledTimes(1));
  });
});
