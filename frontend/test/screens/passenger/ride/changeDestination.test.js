import { screen, userEvent } from '@testing-library/react-native';

import {
  buildPolyline,
  buildStartedRide,
  buildTime,
  buildUser,
  PICKUP,
} from '../../../support/factories/index';
import { ALL_CHARGES, NO_CHARGES } from '../../../support/factories/tariffs';
import { createFakeServer, ErrorReply, failConnection, timeOut } from '../../../support/fakeServer';
import { pressButton } from '../../../support/interactions';
import { renderApp } from '../../../support/renderApp';
import { advanceTime, advancePastPressGuard } from '../../../support/timers';

const QUOTE_ROUTE = 'POST /rides/ride-1/destination-quotes';
const CHANGE_ROUTE = 'PUT /rides/ride-1/destination';
const NEW_DROP = { lat: 12.9507, lng: 77.5848, label: 'Lalbagh', area: 'Mavalli' };

function buildDestinationQuote(overrides) {
  return {
    id: 'quote-2',
    drop: NEW_DROP,
    expiresAt: buildTime(300),
    distanceM: 8000,
    durationS: 1440,
    polyline: buildPolyline(PICKUP, NEW_DROP),
    estimatedFare: 170,
    maximumFare: 204,
    carriedFee: 0,
    ...NO_CHARGES,
    ...overrides,
  };
}

function buildChangedRide() {
  return buildStartedRide({ version: 5, drop: NEW_DROP });
}

async function openSearch(quoteReply = buildDestinationQuote()) {
  const server = createFakeServer();
  server.setReply('GET /places', [{ ...NEW_DROP, distanceM: 6000 }]);
  server.setReply(QUOTE_ROUTE, quoteReply);
  await renderApp({ server, ride: buildStartedRide() });
  await pressButton('Change destination');
  return server;
}

async function selectNewDrop() {
  await userEvent.paste(screen.getByLabelText('New destination'), 'lal');
  await pressButton(/Mavalli/);
}

async function openQuote(quoteReply) {
  const server = await openSearch(quoteReply);
  await selectNewDrop();
  return server;
}

describe('changing the destination', () => {
  it('shows the night surcharge of the new estimate', async () => {
    await openQuote(buildDestinationQuote(ALL_CHARGES));

    expect(await screen.findByText(/Includes ₹42 night surcharge/)).toBeOnTheScreen();
  });

  it('shows the new estimate and a cap that includes the carried fee', async () => {
    await openQuote(buildDestinationQuote({ carriedFee: 30 }));

    expect(await screen.findByText('₹170')).toBeOnTheScreen();
    expect(screen.getByText(/₹234/)).toBeOnTheScreen();
  });

  it('sends the passenger’s position with the quote while the driver is offline', async () => {
    const server = await openSearch();
    await advanceTime(20_000);
    await advanceTime(1000);

    await selectNewDrop();

    await screen.findByText('₹170');
    expect(server.getRequests(QUOTE_ROUTE)).toMatchObject([
      { body: { position: { lat: 12.9719 } } },
    ]);
  });

  it('does not report an offline driver as notified', async () => {
    const server = await openQuote();
    server.setReply(CHANGE_ROUTE, buildChangedRide());
    await advanceTime(20_000);

    await pressButton('Accept new fare');

    expect(await screen.findByText(/offline, so please tell her\.$/)).toBeOnTheScreen();
  });

  it('keeps SOS on the screen beside the new fare', async () => {
    await openQuote();
    await screen.findByText('₹170');

    expect(screen.getByRole('button', { name: 'SOS' })).toBeOnTheScreen();
  });

  it('quotes a pinned destination', async () => {
    await openSearch();
    await pressButton(/map/i);

    await pressButton('See new fare');

    expect(await screen.findByText('₹170')).toBeOnTheScreen();
  });

  it('returns to the trip with the new destination after acceptance', async () => {
    const server = await openQuote();
    server.setReply(CHANGE_ROUTE, buildChangedRide());

    await pressButton('Accept new fare');

    expect(await screen.findByText('to Lalbagh')).toBeOnTheScreen();
  });

  it('sends no change when the passenger keeps the destination', async () => {
    const server = await openQuote();

    await pressButton('Keep my destination');

    expect(await screen.findByText('to Forum Mall')).toBeOnTheScreen();
    expect(server.getRequests(CHANGE_ROUTE)).toEqual([]);
  });

  it('replaces an expired quote with a new fare', async () => {
    const server = await openQuote();
    await screen.findByText('₹170');
    server.setReply(CHANGE_ROUTE, new ErrorReply(409, 'quote_expired'));
    server.setReply(QUOTE_ROUTE, buildDestinationQuote({ id: 'quote-3', estimatedFare: 182 }));

    await pressButton('Accept new fare');

    expect(await screen.findByText('₹182')).toBeOnTheScreen();
    expect(screen.getByText(/That fare has expired/)).toBeOnTheScreen();
  });

  it('shows that a change is unconfirmed', async () => {
    const server = await openQuote();
    server.setReply(CHANGE_ROUTE, failConnection);

    await pressButton('Accept new fare');

    expect(await screen.findByRole('alert', { name: /couldn’t confirm/ })).toBeOnTheScreen();
  });

  it('reports the change when only its response is lost', async () => {
    const server = await openQuote();
    server.setReply(CHANGE_ROUTE, failConnection);
    await pressButton('Accept new fare');

    await server.updateRide(buildChangedRide());

    expect(await screen.findByText(/^Destination changed\./)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Keep my destination' })).toBeNull();
  });

  it('retries with the same quote after a timeout', async () => {
    const server = await openQuote();
    server.setReply(CHANGE_ROUTE, timeOut);
    await pressButton('Accept new fare');
    await screen.findByRole('alert', { name: /That took too long/ });

    await pressButton('Accept new fare');

    expect(server.getRequests(CHANGE_ROUTE).map(({ body }) => body.quoteId)).toEqual([
      'quote-2',
      'quote-2',
    ]);
  });

  it('disables Accept when the server rejects the destination', async () => {
    await openQuote(new ErrorReply(422, 'trip_too_long'));

    expect(await screen.findByText(/That trip is too long/)).toBeOnTheScreen();
    await advancePastPressGuard();
    expect(screen.getByRole('button', { name: 'Accept new fare' })).toBeDisabled();
  });

  it('notifies the driver', async () => {
    const user = buildUser({ role: 'driver' });
    const { server } = await renderApp({ user, ride: buildStartedRide() });

    await server.updateRide(buildChangedRide());

    expect(await screen.findByText('Ananya changed the destination to Lalbagh.')).toBeOnTheScreen();
  });
});
