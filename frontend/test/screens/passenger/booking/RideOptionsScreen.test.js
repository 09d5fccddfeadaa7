import { fireEventAsync, screen } from '@testing-library/react-native';

import { createFakeNotifications } from '../../../../dev/fakes/notifications';
import {
  buildQuote,
  buildQuoteOption,
  createBookingServer,
  openRideOptions,
} from '../../../support/booking';
import { buildRide } from '../../../support/factories/index';
import { ErrorReply, failConnection, timeOut } from '../../../support/fakeServer';
import { pressButton, pressByRole } from '../../../support/interactions';
import { renderApp } from '../../../support/renderApp';
import { advancePastPressGuard } from '../../../support/timers';

let server;
let notifications;

beforeEach(async () => {
  server = createBookingServer();
  server.setReply('POST /rides', buildRide());
  notifications = createFakeNotifications({ permission: 'undetermined' });
  await renderApp({ server, device: { notifications } });
});

function confirmWomanTraveller() {
  return pressByRole('checkbox', 'A woman traveller will ride');
}

async function prepareBooking() {
  await openRideOptions();
  await screen.findByRole('radio', { name: /^Mini/ });
  await confirmWomanTraveller();
}

function getBookedQuoteIds() {
  return server.getRequests('POST /rides').map(({ body }) => body.quoteId);
}

describe('the quote', () => {
  it.each([
    'Auto, ₹95, 3 seats, 4 min away',
    'Mini, ₹125, 4 seats, 4 min away',
    'Sedan, ₹180, 4 seats, None nearby',
  ])('lists the option "%s"', async (name) => {
    await openRideOptions();

    expect(await screen.findByRole('radio', { name })).toBeOnTheScreen();
  });

  it.each([
    [540, 'Mini, ₹125, 4 seats, 9 min away'],
    [null, 'Mini, ₹125, 4 seats, None nearby'],
  ])(
    'follows pickupEtaWithCompanionS=%s with a companion',
    async (pickupEtaWithCompanionS, name) => {
      server.setReply(
        'POST /quotes',
        buildQuote({ options: [buildQuoteOption({ pickupEtaWithCompanionS })] }),
      );
      await prepareBooking();

      await pressByRole('checkbox', 'An adult man is travelling too');

      expect(await screen.findByRole('radio', { name })).toBeOnTheScreen();
    },
  );

  it('shows the distance and duration', async () => {
    await openRideOptions();

    expect(await screen.findByText('5.0 km · 15 min')).toBeOnTheScreen();
  });

  it('shows the maximum fare of the selected option', async () => {
    await openRideOptions();

    await pressByRole('radio', /^Auto/);

    expect(screen.getByText('Never more than ₹114')).toBeOnTheScreen();
  });

  describe('with a carried fee', () => {
    beforeEach(() => {
      const quote = buildQuote({ carriedFee: 30, carriedFeeSince: '2027-01-08T10:00:00Z' });
      server.setReply('POST /quotes', quote);
    });

    it('lists the fee with its date', async () => {
      await openRideOptions();

      expect(await screen.findByText('+ ₹30')).toBeOnTheScreen();
      expect(screen.getByText('Fee carried from 8 Jan')).toBeOnTheScreen();
    });

    it('adds the fee to the total', async () => {
      await openRideOptions();

      expect(await screen.findByRole('button', { name: 'Book Mini, ₹155' })).toBeOnTheScreen();
    });

    it('adds the fee to the maximum fare', async () => {
      await openRideOptions();

      expect(await screen.findByText('Never more than ₹180, fee included')).toBeOnTheScreen();
    });
  });

  it('offers no booking while the fare is unavailable', async () => {
    server.setReply('POST /quotes', failConnection);

    await openRideOptions();

    await screen.findByText('Fare unavailable');
    expect(screen.queryByRole('button', { name: /^Book/ })).not.toBeOnTheScreen();
  });

  it('loads the fare on retry', async () => {
    server.setReply('POST /quotes', timeOut);
    await openRideOptions();
    await screen.findByText('Fare unavailable');
    server.setReply('POST /quotes', buildQuote());

    await pressButton('Try again');

    expect(await screen.findByRole('radio', { name: /^Mini, ₹125/ })).toBeOnTheScreen();
  });

  it('explains a trip that is too short, without a retry', async () => {
    server.setReply('POST /quotes', new ErrorReply(422, 'trip_too_short'));

    await openRideOptions();

    expect(await screen.findByText(/too close together/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Try again' })).not.toBeOnTheScreen();
  });
});

describe('booking', () => {
  it('disables Book until the traveller box is checked', async () => {
    await openRideOptions();

    const button = await screen.findByRole('button', { name: 'Book Mini, ₹125' });
    await advancePastPressGuard();
    expect(button).toBeDisabled();
  });

  it('requests the notification permission once the ride is booked', async () => {
    await prepareBooking();

    await pressButton('Book Mini, ₹125');

    await screen.findByText('Finding your driver');
    expect(await notifications.getPermission()).toBe('granted');
  });

  it('books the selected option for cash', async () => {
    await prepareBooking();
    await pressByRole('radio', /^Auto/);

    await pressButton('Book Auto, ₹95');

    await screen.findByText('Finding your driver');
    expect(server.getRequests('POST /rides').map(({ body }) => body)).toEqual([
      {
        quoteId: 'quote-1',
        rideType: 'auto',
        paymentMethod: 'cash',
        womanTravellerConfirmed: true,
        hasMaleCompanion: false,
      },
    ]);
  });

  it('ignores a second tap while the booking is pending', async () => {
    server.setReply('POST /rides', () => new Promise(() => {}));
    await prepareBooking();
    await pressButton(/^Book Mini/);

    await fireEventAsync.press(
      await screen.findByRole('button', { name: /^Book Mini/, busy: true }),
    );

    expect(getBookedQuoteIds()).toEqual(['quote-1']);
  });

  it('retries an unconfirmed booking with the same quote', async () => {
    server.setReply('POST /rides', timeOut);
    await prepareBooking();
    server.setReply('POST /quotes', buildQuote({ id: 'quote-2' }));
    await pressButton(/^Book Mini/);
    await screen.findByText(/no ride is booked/);
    server.setReply('POST /rides', buildRide());

    await pressButton(/^Book Mini/);

    await screen.findByText('Finding your driver');
    expect(getBookedQuoteIds()).toEqual(['quote-1', 'quote-1']);
  });

  it('shows the ride that already exists on the server', async () => {
    await prepareBooking();
    server.setReply('POST /rides', new ErrorReply(409, 'active_ride_exists'));
    server.setRide(buildRide());

    await pressButton(/^Book Mini/);

    expect(await screen.findByText('Finding your driver')).toBeOnTheScreen();
  });

  it('shows the new fare instead of booking it when the quote has expired', async () => {
    await prepareBooking();
    server.setReply('POST /rides', new ErrorReply(409, 'quote_expired'));
    const options = [buildQuoteOption({ estimatedFare: 140 })];
    server.setReply('POST /quotes', buildQuote({ id: 'quote-2', options }));

    await pressButton('Book Mini, ₹125');

    expect(
      await screen.findByRole('button', { name: 'Book Mini, ₹140', disabled: false }),
    ).toBeOnTheScreen();
    expect(screen.getByText(/That fare expired/)).toBeOnTheScreen();
    expect(getBookedQuoteIds()).toEqual(['quote-1']);
  });
});
