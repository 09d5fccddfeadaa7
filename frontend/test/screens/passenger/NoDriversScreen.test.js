import { fireEvent, screen } from '@testing-library/react-native';

import { buildQuote } from '../../support/booking';
import { buildCancelledRide, buildRide } from '../../support/factories';
import { createFakeServer, failConnection } from '../../support/fakeServer';
import { pressButton } from '../../support/interactions';
import { renderApp } from '../../support/renderApp';

const OPTIONS = [
  { rideType: 'auto', seats: 3, estimatedFare: 95, maximumFare: 114, pickupEtaS: null },
  { rideType: 'mini', seats: 4, estimatedFare: 140, maximumFare: 168, pickupEtaS: null },
  { rideType: 'sedan', seats: 4, estimatedFare: 180, maximumFare: 216, pickupEtaS: 300 },
];

async function renderFailedSearch(quoteReply = buildQuote({ options: OPTIONS })) {
  const server = createFakeServer();
  server.setReply('POST /quotes', quoteReply);
  await renderApp({ server, ride: buildRide() });
  await screen.findByText('Finding your driver');
  await server.updateRide(buildCancelledRide({ cancelledBy: 'system', cancelReason: 'no_driver' }));
  await screen.findByText('No drivers nearby');
}

describe('NoDriversScreen', () => {
  it('names the ride type and the search radius', async () => {
    await renderFailedSearch();

    expect(await screen.findByText('No Mini was available within 5.0 km.')).toBeOnTheScreen();
  });

  it('shows the new fare before booking again', async () => {
    await renderFailedSearch();

    fireEvent.press(screen.getByRole('button', { name: 'Try again' }));

    expect(await screen.findByRole('button', { name: 'Book Mini, ₹140' })).toBeOnTheScreen();
  });

  it('suggests a ride type that has a driver nearby', async () => {
    await renderFailedSearch();

    await pressButton(/Try a Sedan/);

    expect(await screen.findByRole('button', { name: 'Book Sedan, ₹180' })).toBeOnTheScreen();
  });

  it('keeps the destination when she changes the pickup', async () => {
    await renderFailedSearch();

    fireEvent.press(screen.getByRole('button', { name: 'Change pickup' }));

    expect(await screen.findByLabelText('Destination')).toHaveDisplayValue('Forum Mall');
  });

  it('returns to Home with Back when no quote loads', async () => {
    await renderFailedSearch(failConnection);

    fireEvent.press(screen.getByRole('button', { name: 'Back' }));

    expect(await screen.findByRole('tab', { name: 'Home' })).toBeSelected();
  });
});
