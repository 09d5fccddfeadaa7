import { screen } from '@testing-library/react-native';

import {
  buildSlowReply,
  createBookingServer,
  offerUpi,
  openRideOptions,
} from '../../../support/booking';
import { buildCancelledRide, buildRide } from '../../../support/factories/index';
import { pressButton, pressByRole } from '../../../support/interactions';
import { renderApp } from '../../../support/renderApp';

const COMPANION_LABEL = 'An adult man is travelling too';
const CHOICES = { paymentMethod: 'digital', hasMaleCompanion: true };

let server;

beforeEach(() => {
  server = offerUpi(createBookingServer());
});

function buildExpiredSearch() {
  return buildCancelledRide({ cancelledBy: 'system', cancelReason: 'no_driver', ...CHOICES });
}

async function renderExpiredSearch() {
  await renderApp({ server, ride: buildRide(CHOICES) });
  await screen.findByText('Finding your driver');
  await server.updateRide(buildExpiredSearch());
  await screen.findByText('No drivers nearby');
}

async function expectChoicesKept() {
  expect(await screen.findByRole('checkbox', { name: COMPANION_LABEL })).toBeChecked();
  expect(screen.getByRole('radio', { name: 'UPI' })).toBeChecked();
}

describe('the companion and the payment method', () => {
  it('are kept after Back from the ride options', async () => {
    await renderApp({ server });
    await openRideOptions();
    await pressByRole('checkbox', COMPANION_LABEL);
    await pressByRole('radio', 'UPI');
    await pressButton('Back');

    await pressButton('See fares');

    await expectChoicesKept();
  });

  it('are kept by Try again after no driver was found', async () => {
    await renderExpiredSearch();

    await pressButton('Try again');

    await expectChoicesKept();
  });

  it('are kept for a booking from Home after no driver was found', async () => {
    await renderExpiredSearch();
    await pressButton('Back');

    await openRideOptions();

    await expectChoicesKept();
  });

  it('are kept by Try again after a restart', async () => {
    const { device } = await renderApp({ server, ride: buildRide(CHOICES) });
    await server.waitForSocket();
    screen.unmount();
    server.setRide(buildExpiredSearch());
    server.setReply('GET /rides/current', buildSlowReply(null));
    await renderApp({ server, device });

    await pressButton('Try again');

    await expectChoicesKept();
  });
});
