import { screen } from '@testing-library/react-native';

import { createBookingServer, offerUpi, openRideOptions } from '../../../support/booking';
import { buildRide, buildTime } from '../../../support/factories/index';
import { ErrorReply } from '../../../support/fakeServer';
import { pressButton, pressByRole } from '../../../support/interactions';
import { renderApp } from '../../../support/renderApp';

let server;

beforeEach(async () => {
  server = offerUpi(createBookingServer());
  server.setReply('POST /rides', buildRide());
  await renderApp({ server });
  await openRideOptions();
  await pressByRole('checkbox', 'A woman traveller will ride');
});

async function submitBooking() {
  await pressButton(/^Book Mini/);
  await screen.findByText('Finding your driver');
  return server.getRequests('POST /rides')[0].body;
}

describe('booking', () => {
  it('sends UPI as the digital method', async () => {
    await pressByRole('radio', 'UPI');

    expect(await submitBooking()).toMatchObject({ paymentMethod: 'digital' });
  });

  it('declares a male companion', async () => {
    await pressByRole('checkbox', 'An adult man is travelling too');

    expect(await submitBooking()).toMatchObject({ hasMaleCompanion: true });
  });

  it('shows the end time of a booking pause', async () => {
    server.setReply(
      'POST /rides',
      new ErrorReply(429, 'booking_paused', { retryAt: buildTime(1800) }),
    );

    await pressButton(/^Book Mini/);

    expect(await screen.findByRole('alert', { name: /book again after \d/ })).toBeOnTheScreen();
  });
});
