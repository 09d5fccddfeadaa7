import { screen } from '@testing-library/react-native';

import { buildQuote, createBookingServer, openRideOptions } from '../../../support/booking';
import { buildCancelledRide, buildPage, buildRide } from '../../../support/factories/index';
import { buildReservedRide, buildScheduledRide } from '../../../support/factories/scheduling';
import { createAndroidLocation } from '../../../support/fakeDevice';
import { ErrorReply, failConnection } from '../../../support/fakeServer';
import { pressButton, pressByRole } from '../../../support/interactions';
import { renderApp } from '../../../support/renderApp';
import { advanceTime } from '../../../support/timers';

// Tuesday, 6:20 pm in Asia/Kolkata.
const PICKUP_AT = '2027-01-12T12:50:00.000Z';

let server;
let scheduledRide;

beforeEach(() => {
  jest.setSystemTime(new Date('2027-01-11T12:11:00Z'));
  scheduledRide = buildScheduledRide({ pickupAt: PICKUP_AT });
  server = createBookingServer();
  server.setReply('POST /quotes', ({ body }) => buildQuote({ pickupAt: body.pickupAt ?? null }));
  server.setReply('POST /scheduled-rides', scheduledRide);
  server.setReply('GET /scheduled-rides/scheduled-1', scheduledRide);
});

async function chooseTomorrow() {
  await pressButton('Book for later');
  await pressByRole('radio', 'Tomorrow');
  await pressButton('Set pickup time');
}

async function submitBooking() {
  await pressByRole('checkbox', 'A woman traveller will ride');
  await pressButton(/^Schedule Mini/);
}

describe('Ride options for a later time', () => {
  let location;

  beforeEach(async () => {
    location = createAndroidLocation({ lat: 12.9719, lng: 77.6412 });
    await renderApp({ server, device: { location } });
    await openRideOptions();
    await chooseTomorrow();
    await screen.findByRole('button', { name: 'Schedule Mini, ₹125' });
  });

  it('requests the quote for pickupAt', () => {
    expect(server.getRequests('POST /quotes').at(-1).body.pickupAt).toBe(PICKUP_AT);
  });

  it('shows the drop time instead of a pickup estimate', () => {
    const name = 'Mini, ₹125, 4 seats, Drop around 6:35 pm';
    expect(screen.getByRole('radio', { name })).toBeOnTheScreen();
  });

  it('shows the locked fare limit', () => {
    expect(screen.getByText('Rates locked: at most ₹150')).toBeOnTheScreen();
  });

  it('limits only the first ride of a weekly series', async () => {
    await pressButton(/^Tomorrow, 6:20 pm/);
    await pressByRole('switch', 'Repeat weekly');
    await pressButton('Set pickup time');

    expect(await screen.findByText('First ride: at most ₹150')).toBeOnTheScreen();
    expect(screen.getByText(/^Each repeat gets its own price/)).toBeOnTheScreen();
  });

  it('names the driver in the confirmation once the ride is reserved', async () => {
    server.setReply(
      'GET /scheduled-rides',
      buildPage([buildReservedRide({ pickupAt: PICKUP_AT })]),
    );

    await submitBooking();

    await screen.findByText('Your ride is booked');
    expect(await screen.findByText('Lakshmi will drive you')).toBeOnTheScreen();
    expect(screen.queryByText(/^Looking for a driver\./)).toBeNull();
  });

  it('keeps the pickup when the phone moves', async () => {
    location.setPosition({ lat: 12.9755, lng: 77.6068 });

    await advanceTime(20_000);

    expect(server.getRequests('POST /quotes').at(-1).body.pickup.lat).toBe(12.9719);
  });

  it('sends the chosen weekdays with the weekday of the first ride', async () => {
    await pressButton(/^Tomorrow, 6:20 pm/);
    await pressByRole('switch', 'Repeat weekly');
    await pressByRole('checkbox', 'Thursday');
    await pressButton('Set pickup time');

    await submitBooking();

    expect(server.getRequests('POST /scheduled-rides')[0].body.weekdays).toEqual([2, 4]);
  });

  it('opens the upcoming ride from the confirmation', async () => {
    await submitBooking();

    await pressButton('View ride');

    expect(await screen.findByText('Looking for a driver')).toBeOnTheScreen();
  });

  it('resets the next booking to Now', async () => {
    await submitBooking();

    await pressButton('Done');

    expect(await screen.findByRole('button', { name: 'Pickup time: Now' })).toBeOnTheScreen();
  });

  it('explains limit_reached', async () => {
    server.setReply('POST /scheduled-rides', new ErrorReply(409, 'limit_reached'));

    await submitBooking();

    expect(await screen.findByRole('alert', { name: /20 upcoming rides/ })).toBeOnTheScreen();
  });

  describe('when the response is lost', () => {
    beforeEach(() => server.setReply('POST /scheduled-rides', failConnection));

    it('confirms the ride that the server created', async () => {
      server.setReply('GET /scheduled-rides', buildPage([scheduledRide]));

      await submitBooking();

      expect(await screen.findByText('Your ride is booked')).toBeOnTheScreen();
    });

    it('does not confirm a ride with another pickupAt', async () => {
      server.setReply('GET /scheduled-rides', buildPage([buildScheduledRide()]));

      await submitBooking();

      expect(await screen.findByRole('alert', { name: /no ride is booked/ })).toBeOnTheScreen();
    });

    it('locks the time while the outcome is unknown', async () => {
      server.setReply('GET /scheduled-rides', failConnection);

      await submitBooking();
      await screen.findByText(/Checking…/);

      expect(screen.getByRole('button', { name: /^Tomorrow, 6:20 pm/ })).toBeDisabled();
    });
  });
});

it('offers Change time when the quote rejects pickupAt', async () => {
  await renderApp({ server });
  await openRideOptions();
  server.setReply('POST /quotes', new ErrorReply(422, 'pickup_time_out_of_range'));

  await chooseTomorrow();

  expect(await screen.findByRole('button', { name: 'Change time' })).toBeOnTheScreen();
});

describe('No drivers nearby', () => {
  const NO_DRIVER = { cancelledBy: 'system', cancelReason: 'no_driver' };

  it('quotes the same trip after Book for later', async () => {
    await renderApp({ server, ride: buildRide() });
    await server.updateRide(buildCancelledRide(NO_DRIVER));

    await chooseTomorrow();

    expect(await screen.findByRole('button', { name: 'Schedule Mini, ₹125' })).toBeOnTheScreen();
  });

  it('names the booked time of a dispatched ride', async () => {
    await renderApp({ server, ride: buildRide() });

    await server.updateRide(buildCancelledRide({ ...NO_DRIVER, pickupAt: PICKUP_AT }));

    expect(await screen.findByText('We found no driver for your 6:20 pm ride.')).toBeOnTheScreen();
  });
});

it('shows the booked time and the deadline while searching for a dispatched ride', async () => {
  const times = { pickupAt: '2027-01-11T12:30:00Z', searchExpiresAt: '2027-01-11T12:40:00Z' };

  await renderApp({ server, ride: buildRide(times) });

  expect(
    await screen.findByText('For your 6:00 pm pickup. We’ll keep looking until 6:10 pm.'),
  ).toBeOnTheScreen();
});
