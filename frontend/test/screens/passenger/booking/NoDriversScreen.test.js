import { screen } from '@testing-library/react-native';

import { buildQuote, buildQuoteOption, buildSlowReply } from '../../../support/booking';
import { buildCancelledRide, buildRide } from '../../../support/factories/index';
import { createFakeServer, failConnection } from '../../../support/fakeServer';
import { pressButton } from '../../../support/interactions';
import { renderApp } from '../../../support/renderApp';
import { advanceTime } from '../../../support/timers';

const OPTIONS = [
  { rideType: 'auto', seats: 3, estimatedFare: 95, maximumFare: 114, pickupEtaS: null },
  { rideType: 'mini', seats: 4, estimatedFare: 140, maximumFare: 168, pickupEtaS: null },
  { rideType: 'sedan', seats: 4, estimatedFare: 180, maximumFare: 216, pickupEtaS: 300 },
].map((option) => buildQuoteOption(option));

function buildExpiredSearch(overrides) {
  return buildCancelledRide({ cancelledBy: 'system', cancelReason: 'no_driver', ...overrides });
}

async function renderFailedSearch(
  quoteReply = buildQuote({ options: OPTIONS }),
  rideOverrides = {},
) {
  const server = createFakeServer();
  server.setReply('POST /quotes', quoteReply);
  await renderApp({ server, ride: buildRide() });
  await screen.findByText('Finding your driver');
  await server.updateRide(buildExpiredSearch(rideOverrides));
  await screen.findByText('No drivers nearby');
}

describe('NoDriversScreen', () => {
  it('names the ride type and the search radius', async () => {
    await renderFailedSearch();

    expect(await screen.findByText('No Mini was available within 5 km.')).toBeOnTheScreen();
  });

  it('shows the new fare before booking again', async () => {
    await renderFailedSearch();

    await pressButton('Try again');

    expect(await screen.findByRole('button', { name: 'Book Mini, ₹140' })).toBeOnTheScreen();
  });

  it('suggests a ride type that has a driver nearby', async () => {
    await renderFailedSearch();

    await pressButton(/Try a Sedan/);

    expect(await screen.findByRole('button', { name: 'Book Sedan, ₹180' })).toBeOnTheScreen();
  });

  it.each([
    ['has no driver nearby', { pickupEtaS: null }, false],
    ['takes no companion', { pickupEtaWithCompanionS: null }, true],
  ])('does not suggest a ride type that %s', async (_title, etas, hasMaleCompanion) => {
    const options = [buildQuoteOption({ rideType: 'sedan', ...etas })];
    await renderFailedSearch(buildQuote({ options }), { hasMaleCompanion });

    await advanceTime(1000);

    expect(screen.queryByRole('button', { name: /Try a Sedan/ })).not.toBeOnTheScreen();
  });

  it('keeps the destination when the pickup changes', async () => {
    await renderFailedSearch();

    await pressButton('Change pickup');

    expect(await screen.findByLabelText('Destination')).toHaveDisplayValue('Forum Mall');
  });

  it('returns to Home with Back when no quote loads', async () => {
    await renderFailedSearch(failConnection);

    await pressButton('Back');

    expect(await screen.findByRole('tab', { name: 'Home' })).toBeSelected();
  });

  it('includes a carried fee in the suggested fare', async () => {
    await renderFailedSearch(buildQuote({ options: OPTIONS, carriedFee: 30 }));

    expect(await screen.findByRole('button', { name: /Try a Sedan/ })).toHaveTextContent(
      /₹180 \+ ₹30 earlier fee₹210/,
    );
  });

  it('opens at launch when the search expired while the app was closed', async () => {
    const { server, device } = await renderApp({ ride: buildRide() });
    await server.waitForSocket();
    screen.unmount();
    server.setRide(buildExpiredSearch());
    server.setReply('GET /rides/current', buildSlowReply(null));

    await renderApp({ server, device });

    expect(await screen.findByText('No drivers nearby')).toBeOnTheScreen();
  });
});
