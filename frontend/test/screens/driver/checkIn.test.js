import { screen, waitFor } from '@testing-library/react-native';

import { renderDriverApp } from '../../support/driver';
import { buildDriverProfile, buildRide } from '../../support/factories/index';
import { createFakeCamera } from '../../support/fakeCamera';
import { ErrorReply, failConnection } from '../../support/fakeServer';
import { pressButton, pressByRole } from '../../support/interactions';

const CHECK_IN_ROUTE = 'POST /driver/check-ins';
const AVAILABILITY_ROUTE = 'PUT /driver/availability';
const CAPTURE_LABEL = 'Take selfie and go online';
const DUE_MESSAGE = 'Take today’s selfie to keep getting requests.';
const OFFLINE_PROFILE = buildDriverProfile({ online: false });

async function openCheckIn(checkInReply = OFFLINE_PROFILE) {
  const camera = createFakeCamera();
  const { server } = await renderDriverApp({
    profile: { online: false, isSelfieRequired: true },
    replies: {
      [AVAILABILITY_ROUTE]: new ErrorReply(403, 'selfie_required'),
      [CHECK_IN_ROUTE]: checkInReply,
    },
    camera,
  });
  await pressByRole('switch', 'Online');
  await screen.findByText('Today’s selfie');
  server.setReply(AVAILABILITY_ROUTE, buildDriverProfile({ online: true }));
  return { server, camera };
}

describe('daily selfie', () => {
  it('sets the driver online after two taps', async () => {
    const { server } = await openCheckIn();

    await pressButton(CAPTURE_LABEL);

    expect(await screen.findByText('You’re online')).toBeOnTheScreen();
    expect(server.getRequests(CHECK_IN_ROUTE)[0].body).toEqual({ selfie: 'selfie-1' });
  });

  it('deletes the photo once the server has it', async () => {
    const { camera } = await openCheckIn();

    await pressButton(CAPTURE_LABEL);

    await screen.findByText('You’re online');
    expect([...camera.photoIds]).toEqual([]);
  });

  it('uploads nothing when the camera is cancelled', async () => {
    const { server, camera } = await openCheckIn();
    camera.capturePhoto.mockResolvedValue(null);

    await pressButton(CAPTURE_LABEL);

    await screen.findByRole('button', { name: CAPTURE_LABEL, busy: false });
    expect(server.getRequests(CHECK_IN_ROUTE)).toEqual([]);
  });

  it('sends the same photo after a failed upload', async () => {
    const { server } = await openCheckIn(failConnection);
    await pressButton(CAPTURE_LABEL);
    await screen.findByText(/Your photo is saved on this phone/);
    server.setReply(CHECK_IN_ROUTE, OFFLINE_PROFILE);

    await pressButton('Try again');

    await screen.findByText('You’re online');
    expect(server.getRequests(CHECK_IN_ROUTE).at(-1).body).toEqual({ selfie: 'selfie-1' });
  });

  it('offers only a retake for an unreadable photo', async () => {
    await openCheckIn(new ErrorReply(422, 'invalid_image', { part: 'selfie' }));

    await pressButton(CAPTURE_LABEL);

    await screen.findByText('We couldn’t read that photo. Please retake it.');
    expect(screen.queryByRole('button', { name: 'Try again' })).toBeNull();
  });

  it('is requested on Home when it falls due while online', async () => {
    const { server } = await renderDriverApp();
    await screen.findByText('You’re online');
    server.setReply(
      'GET /driver/profile',
      buildDriverProfile({ online: true, isSelfieRequired: true }),
    );

    await server.emit({ type: 'data.changed', topic: 'driver' });

    expect(await screen.findByText(DUE_MESSAGE)).toBeOnTheScreen();
    expect(screen.getByText('Selfie needed')).toBeOnTheScreen();
  });

  it('is not requested during a ride', async () => {
    const { server } = await renderDriverApp({
      profile: { isSelfieRequired: true },
      ride: buildRide({ status: 'in_trip' }),
    });

    await screen.findByRole('button', { name: 'End trip' });

    await waitFor(() => expect(server.getRequests('GET /driver/profile')).not.toEqual([]));
    expect(screen.queryByText(DUE_MESSAGE)).toBeNull();
  });
});

describe('a sign-in on another phone', () => {
  async function closeSession() {
    const { server } = await renderDriverApp();
    await screen.findByText('You’re online');
    await server.closeSocket(4401, 'signed_in_elsewhere');
  }

  it('is explained beside the emergency number when the socket closes', async () => {
    await closeSession();

    expect(await screen.findByText(/was signed in on another phone/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: /112/ })).toBeOnTheScreen();
  });

  it('is explained when a request is refused', async () => {
    await renderDriverApp({
      replies: { [AVAILABILITY_ROUTE]: new ErrorReply(401, 'signed_in_elsewhere') },
    });

    await pressByRole('switch', 'Online');

    expect(await screen.findByText('You’re signed out on this phone')).toBeOnTheScreen();
  });

  it('leads to sign-in', async () => {
    await closeSession();

    await pressButton('Sign in again');

    expect(await screen.findByLabelText('Mobile number')).toBeOnTheScreen();
  });
});
