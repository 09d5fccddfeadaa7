import { screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { relaunchOffline } from '../../support/connection';
import {
  buildAssignedRide,
  buildCancelledRide,
  buildRide,
  buildSafetyState,
  buildSos,
  buildStartedRide,
  buildTime,
} from '../../support/factories/index';
import { installFakeDevice } from '../../support/fakeDevice';
import { createFakeServer, failConnection } from '../../support/fakeServer';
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
import { advanceTime } from '../../support/timers';

beforeEach(() => jest.spyOn(Linking, 'openURL').mockReset().mockResolvedValue());

function renderSosOfOtherPhone() {
  return renderTrip({ safetyState: { sos: buildSos() } });
}

async function renderReplacementSearch() {
  const server = createFakeServer();
  const sosAvailableUntil = buildTime(1800);
  server.setReply('GET /safety', buildSafetyState({ sosRideId: 'ride-1', sosAvailableUntil }));
  acceptSos(server);
  await renderApp({ server, ride: buildRide({ id: 'ride-2', previousRideId: 'ride-1' }) });
  await screen.findByText('Finding your driver');
  return server;
}

describe('an active SOS', () => {
  it('stays active after a change of driver', async () => {
    const { server } = await renderTrip({ ride: buildAssignedRide() });
    await raiseSos();
    await pressButton('Back');

    await server.updateRide(buildAssignedRide({ id: 'ride-2', previousRideId: 'ride-1' }));

    await screen.findByText('You have a new driver and a new ride code.');
    expect(screen.getByRole('button', { name: 'SOS active' })).toBeOnTheScreen();
  });

  it('shows the plate of the current trip after a change of driver', async () => {
    const { server } = await renderTrip({ ride: buildAssignedRide() });
    await raiseSos();
    const driver = { ...buildStartedRide().driver, plate: 'KA05ZZ9876' };

    await server.updateRide(buildStartedRide({ id: 'ride-2', driver }));

    expect(await screen.findByText('KA 05 ZZ 9876')).toBeOnTheScreen();
  });

  it('opens on a second phone', async () => {
    await renderSosOfOtherPhone();

    await pressButton('SOS active');

    expect(screen.getByText('Waiting for someone to see it')).toBeOnTheScreen();
  });

  it('can be marked safe on a second phone', async () => {
    const { server } = await renderSosOfOtherPhone();
    await pressButton('SOS active');

    await markSafe();

    await waitFor(() => expect(server.getRequests(SAFE_ROUTE)).toHaveLength(1));
  });

  it('shows on a second phone after an offline launch', async () => {
    await relaunchOffline(await renderSosOfOtherPhone());

    expect(await screen.findByRole('button', { name: 'SOS active' })).toBeOnTheScreen();
  });

  it('ends when another phone marks it safe', async () => {
    const { server } = await renderTrip();
    await raiseSos();

    await updateSafetyState(server, { sos: buildSos({ markedSafeAt: buildTime() }) });

    expect(await screen.findByRole('button', { name: 'SOS' })).toBeOnTheScreen();
  });

  it('reports its resolution on a second phone', async () => {
    const { server } = await renderSosOfOtherPhone();

    await updateSafetyState(server, { sos: null });

    expect(await screen.findByText('The safety team has closed your SOS.')).toBeOnTheScreen();
  });
});

describe('after "I’m safe now"', () => {
  it('SOS is sent again with a new raisedAt', async () => {
    const { server } = await renderTrip();
    await raiseSos();
    await markSafe();
    await advanceTime(1000);

    await raiseSos();

    await waitFor(() => expect(server.getRequests(SOS_ROUTE)).toHaveLength(2));
    const [firstRequest, secondRequest] = server.getRequests(SOS_ROUTE);
    expect(secondRequest.body.raisedAt).not.toBe(firstRequest.body.raisedAt);
  });

  it('SOS is offered while the safe status is undelivered', async () => {
    const { server } = await renderTrip();
    server.setReply(SAFE_ROUTE, failConnection);
    await raiseSos();

    await markSafe();

    expect(screen.getByRole('button', { name: 'SOS' })).toBeOnTheScreen();
  });
});

describe('after a driver is reported', () => {
  it('SOS during the search names the cancelled ride', async () => {
    const server = await renderReplacementSearch();

    await raiseSos();

    await waitFor(() => expect(server.getRequests(SOS_ROUTE)).toHaveLength(1));
  });

  it('"Stop sharing" is offered for the links that moved to the search', async () => {
    const server = await renderReplacementSearch();
    server.setReply('GET /rides/ride-2/share-links', { activeLinkCount: 1 });

    await server.emit({ type: 'data.changed', topic: 'safety' });

    expect(await screen.findByRole('button', { name: 'Stop sharing' })).toBeOnTheScreen();
  });

  it('SOS is offered on "No drivers nearby"', async () => {
    const server = await renderReplacementSearch();

    await server.updateRide(
      buildCancelledRide({ id: 'ride-2', cancelledBy: 'system', cancelReason: 'no_driver' }),
    );

    await screen.findByText('No drivers nearby');
    expect(screen.getByRole('button', { name: 'SOS' })).toBeOnTheScreen();
  });
});

describe('a contact that the server cannot text', () => {
  it('is reported with the prepared SMS as the alternative', async () => {
    const { server } = await renderTrip();
    acceptSos(server, buildSos({ contactAlertStatus: 'failed' }));

    await raiseSos();

    expect(await screen.findByText('Our SMS failed. Send one yourself.')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Send SMS' })).toBeOnTheScreen();
  });

  it('is not named in the confirmation when the number cannot receive SMS', async () => {
    await renderTrip({ user: buildUserWithContact({ canTextEmergencyContact: false }) });

    await pressButton('SOS');

    expect(screen.getByText(/on 112 and alert the Vahini safety team\./)).toBeOnTheScreen();
  });
});

it('sends a queued alert in the storage format of the first release', async () => {
  const server = createFakeServer();
  acceptSos(server);
  const device = installFakeDevice(server);
  await device.secureStorage.setItem(
    'sosAlert',
    JSON.stringify({
      userId: 'user-1',
      rideId: 'ride-1',
      vehicle: { plate: 'KA01AB1234', model: 'Swift', driverName: 'Lakshmi', rideType: 'mini' },
      position: { lat: 12.97, lng: 77.64 },
      contact: { name: 'Meera Rao', phone: '+919000000009' },
      raisedAt: '2027-01-05T16:30:00.000Z',
      delivery: 'queued',
      isMarkedSafe: false,
    }),
  );

  await renderApp({ server, device });

  await screen.findByText('Waiting for someone to see it');
  expect(server.getRequests(SOS_ROUTE).map(({ body }) => body)).toEqual([
    { raisedAt: '2027-01-05T16:30:00.000Z', position: { lat: 12.97, lng: 77.64 } },
  ]);
});
