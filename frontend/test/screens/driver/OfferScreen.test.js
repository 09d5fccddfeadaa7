import { fireEvent, screen } from '@testing-library/react-native';

import { syncServerClock } from '../../../src/utils/serverClock';
import { renderDriverApp } from '../../support/driver';
import { buildAssignedRide, buildOffer, buildTime } from '../../support/factories/index';
import { ErrorReply, failConnection } from '../../support/fakeServer';
import { pressButton } from '../../support/interactions';

const RESPONSE_ROUTE = 'POST /driver/offer/response';

async function receiveOffer({ offer = buildOffer(), reply = null } = {}) {
  const app = await renderDriverApp({ replies: { [RESPONSE_ROUTE]: reply } });
  await app.server.emit();
  app.server.setReply('GET /driver/offer', offer);
  await app.server.emit({ type: 'offer', ...offer });
  await screen.findByText('New request');
  return app;
}

function loadMap() {
  fireEvent(screen.getByTestId('phone-map'), 'mapReady', { nativeEvent: {} });
}

describe('incoming request', () => {
  it.each(['₹125', '2.0 km to pickup · 6 min', '5.0 km trip · 15 min', 'Indiranagar', 'Cash'])(
    'shows %s',
    async (text) => {
      await receiveOffer();

      expect(screen.getByText(text)).toBeOnTheScreen();
    },
  );

  it('marks the pickup area on the map', async () => {
    await receiveOffer();

    loadMap();

    expect(screen.getByText('Pickup area')).toBeOnTheScreen();
  });

  it('marks no area for an offer without an outline', async () => {
    await receiveOffer({ offer: buildOffer({ outline: undefined }) });

    loadMap();

    expect(screen.queryByText('Pickup area')).toBeNull();
  });

  it('shows the earning after commission', async () => {
    await receiveOffer({ offer: buildOffer({ driverEarning: 112.5 }) });

    expect(screen.getByText('You keep ₹112.50')).toBeOnTheScreen();
  });

  it('does not mention a commission of 0', async () => {
    await receiveOffer({ offer: buildOffer({ driverEarning: 125 }) });

    expect(screen.queryByText(/You keep/)).toBeNull();
  });

  it('states no distance for a pickup within 50 m', async () => {
    await receiveOffer({ offer: buildOffer({ pickupDistanceM: 4 }) });

    expect(screen.getByText('Pickup is nearby')).toBeOnTheScreen();
  });

  it('shows a carried fee that the driver must collect', async () => {
    await receiveOffer({ offer: buildOffer({ carriedFee: 30 }) });

    expect(screen.getByText(/Also collect a ₹30 fee/)).toBeOnTheScreen();
  });

  it('omits the collection notice for a fee that is paid digitally', async () => {
    await receiveOffer({ offer: buildOffer({ carriedFee: 30, paymentMethod: 'digital' }) });

    expect(screen.getByText(/She also pays a ₹30 fee/)).toBeOnTheScreen();
  });

  it('names a declared male companion', async () => {
    await receiveOffer({ offer: buildOffer({ hasMaleCompanion: true }) });

    expect(screen.getByText('An adult man travels with her.')).toBeOnTheScreen();
  });

  it('vibrates the phone', async () => {
    const { device } = await receiveOffer();

    expect(device.haptics.playAlert).toHaveBeenCalled();
  });

  it('shows and alerts again when an expired offer is repeated', async () => {
    const { server, device } = await receiveOffer();
    await server.emit({ type: 'offer.withdrawn', rideId: 'ride-1' });
    device.haptics.playAlert.mockClear();

    await server.emit({ type: 'offer', ...buildOffer({ expiresAt: buildTime(40) }) });

    expect(await screen.findByText('New request')).toBeOnTheScreen();
    expect(device.haptics.playAlert).toHaveBeenCalled();
  });

  it('keeps a repeated offer when the response to the expired one is rejected', async () => {
    let resolveResponse;
    const response = new Promise((resolve) => {
      resolveResponse = resolve;
    });
    const { server } = await receiveOffer({ reply: () => response });
    await pressButton('Accept');
    await server.emit({ type: 'offer', ...buildOffer({ expiresAt: buildTime(40) }) });

    resolveResponse(new ErrorReply(409, 'offer_expired'));

    await screen.findByRole('alert');
    expect(screen.getByRole('button', { name: 'Accept' })).toBeOnTheScreen();
  });

  it('shows the exact pickup after acceptance', async () => {
    await receiveOffer({ reply: buildAssignedRide() });

    await pressButton('Accept');

    expect(await screen.findByText('12th Main Road')).toBeOnTheScreen();
  });

  it('returns to Home after a decline', async () => {
    const { server } = await receiveOffer();

    await pressButton('Decline');

    expect(await screen.findByText('You’re online')).toBeOnTheScreen();
    expect(server.getRequests(RESPONSE_ROUTE)).toMatchObject([
      { body: { rideId: 'ride-1', accepted: false } },
    ]);
  });

  it('returns to Home at the deadline without an event', async () => {
    const { server } = await receiveOffer();
    server.setReply('GET /driver/offer', null);

    syncServerClock(buildTime(20));

    expect(await screen.findByText('You’re online')).toBeOnTheScreen();
  });

  it('shows a message when the offer was withdrawn before the response', async () => {
    await receiveOffer({ reply: new ErrorReply(409, 'offer_unavailable') });

    await pressButton('Accept');

    expect(await screen.findByText('That request is no longer available.')).toBeOnTheScreen();
    expect(screen.queryByText('New request')).toBeNull();
  });

  it('stays open when the response is not delivered', async () => {
    await receiveOffer({ reply: failConnection });

    await pressButton('Accept');

    expect(await screen.findByText(/We can’t reach Vahini/)).toBeOnTheScreen();
    expect(screen.getByText('New request')).toBeOnTheScreen();
  });
});
