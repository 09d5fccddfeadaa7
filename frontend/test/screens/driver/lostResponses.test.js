import { screen } from '@testing-library/react-native';

import { renderDriverApp } from '../../support/driver';
import { buildDocument, buildRenewal } from '../../support/factories/documents';
import {
  buildAssignedRide,
  buildDriverProfile,
  buildOffer,
  buildTime,
} from '../../support/factories/index';
import { ErrorReply, failConnection, timeOut } from '../../support/fakeServer';
import { pressButton, pressByRole } from '../../support/interactions';

const EXPIRING = { status: 'expiring', validUntil: '2027-01-28' };

/** Makes `route` store `profileFields` and then fail without a response. */
function loseResponse(server, route, profileFields) {
  server.setReply(route, () => {
    server.setReply('GET /driver/profile', buildDriverProfile(profileFields));
    failConnection();
  });
}

async function takePhoto() {
  await pressButton('Take photo');
  await screen.findByRole('button', { name: 'Retake', busy: false });
}

describe('a stored write whose response is lost', () => {
  it('sets the driver online without an error', async () => {
    const { server } = await renderDriverApp({ profile: { online: false } });
    loseResponse(server, 'PUT /driver/availability', { online: true });

    await pressByRole('switch', 'Online');

    await screen.findByText('You’re online');
    expect(screen.queryByRole('alert')).toBeNull();
  });

  it('saves a preference without an error', async () => {
    const { server } = await renderDriverApp();
    loseResponse(server, 'PUT /driver/preferences', { acceptsMaleCompanion: false });
    await pressByRole('tab', 'Profile');

    await pressByRole('switch', 'Rides with a male companion');

    await screen.findByText(/You get no requests that say a man/);
    expect(screen.queryByRole('alert')).toBeNull();
  });

  it('uploads the documents once', async () => {
    const route = 'POST /driver/documents';
    const { server } = await renderDriverApp({
      profile: { online: false, verification: 'rejected', rejectedParts: ['selfie'] },
    });
    loseResponse(server, route, { verification: 'pending', submittedAt: buildTime(1) });
    await pressButton('Fix and send again');
    await takePhoto();
    await pressButton('Use this photo');

    await pressButton('Send for review');

    await screen.findByText('We’re checking your documents');
    expect(server.getRequests(route)).toHaveLength(1);
  });

  it('uploads the daily selfie once', async () => {
    const route = 'POST /driver/check-ins';
    const { server } = await renderDriverApp({
      profile: { online: false, isSelfieRequired: true },
      replies: { 'PUT /driver/availability': new ErrorReply(403, 'selfie_required') },
    });
    await pressByRole('switch', 'Online');
    await screen.findByText('Today’s selfie');
    server.setReply('PUT /driver/availability', buildDriverProfile({ online: true }));
    loseResponse(server, route, { online: false, isSelfieRequired: false });

    await pressButton('Take selfie and go online');

    await screen.findByText('You’re online');
    expect(server.getRequests(route)).toHaveLength(1);
  });

  it('uploads a renewal once', async () => {
    const route = 'POST /driver/renewals';
    const { server } = await renderDriverApp({ profile: { documents: [buildDocument(EXPIRING)] } });
    loseResponse(server, route, {
      documents: [buildDocument({ ...EXPIRING, renewal: buildRenewal() })],
    });
    await pressButton('Renew now');
    await takePhoto();

    await pressButton('Send for review');

    await screen.findByText('Sent for review.');
    expect(server.getRequests(route)).toHaveLength(1);
  });

  it('does not repeat an upload that the profile shows only after the failure', async () => {
    const route = 'POST /driver/renewals';
    const { server } = await renderDriverApp({
      profile: { documents: [buildDocument(EXPIRING)] },
      replies: { [route]: timeOut },
    });
    await pressButton('Renew now');
    await takePhoto();
    await pressButton('Send for review');
    await screen.findByText(/Your photo is saved on this phone/);
    const documents = [buildDocument({ ...EXPIRING, renewal: buildRenewal() })];
    server.setReply('GET /driver/profile', buildDriverProfile({ documents }));
    await server.emit({ type: 'data.changed', topic: 'driver' });

    await pressButton('Try again');

    await screen.findByText('Sent for review.');
    expect(server.getRequests(route)).toHaveLength(1);
  });

  it('opens an accepted ride without an error', async () => {
    const { server } = await renderDriverApp({ replies: { 'GET /driver/offer': buildOffer() } });
    server.setReply('POST /driver/offer/response', () => {
      server.setRide(buildAssignedRide());
      server.setReply('GET /driver/offer', null);
      failConnection();
    });

    await pressButton('Accept');

    await screen.findByText('Pick up Ananya');
    expect(screen.queryByRole('alert')).toBeNull();
  });
});
