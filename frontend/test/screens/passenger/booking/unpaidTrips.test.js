import { screen } from '@testing-library/react-native';

import {
  buildQuote,
  createBookingServer,
  offerUpi,
  openRideOptions,
} from '../../../support/booking';
import { buildPage } from '../../../support/factories/index';
import { buildFeeDetail, buildUpiRide } from '../../../support/factories/payments';
import { ErrorReply } from '../../../support/fakeServer';
import { pressButton, pressByRole } from '../../../support/interactions';
import { renderApp } from '../../../support/renderApp';

const BLOCKED_QUOTE = buildQuote({ unpaidTripsAmount: 279 });

async function renderRideOptions(replies, server = offerUpi(createBookingServer())) {
  server.setReply('POST /quotes', BLOCKED_QUOTE);
  server.setReply('GET /fees', buildPage());
  Object.entries(replies).forEach(([route, reply]) => server.setReply(route, reply));
  await renderApp({ server });
  await openRideOptions();
  return server;
}

describe('booking with unpaid trips', () => {
  it('replaces Book with the amount owed', async () => {
    await renderRideOptions({});

    expect(await screen.findByText('₹279')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /Book Mini/ })).toBeNull();
  });

  it('shows the amount when the server rejects the booking', async () => {
    const server = await renderRideOptions({
      'POST /quotes': buildQuote(),
      'POST /rides': new ErrorReply(409, 'unpaid_trips', { amount: 279, count: 2 }),
    });
    await pressByRole('checkbox', /A woman traveller/);
    server.setReply('POST /quotes', BLOCKED_QUOTE);

    await pressButton(/Book Mini/);

    expect(await screen.findByText('₹279')).toBeOnTheScreen();
  });

  it('navigates to the payment of a trip that has become a fee', async () => {
    const fee = buildFeeDetail({ kind: 'unpaid_ride', amount: 154 });
    await renderRideOptions({ 'GET /fees': buildPage([fee]) });

    await pressButton('Pay unpaid trips');

    expect(await screen.findByRole('button', { name: 'Pay ₹154 by UPI' })).toBeOnTheScreen();
  });

  it('navigates to the payment of a ride that is still being collected', async () => {
    await renderRideOptions({ 'GET /rides': buildPage([buildUpiRide()]) });
    await pressButton('Pay unpaid trips');

    await pressButton('Pay now');

    expect(await screen.findByRole('button', { name: 'Pay ₹125 by UPI' })).toBeOnTheScreen();
  });

  it('offers Book again after the trips are paid', async () => {
    const server = await renderRideOptions({});
    await pressButton('Pay unpaid trips');
    server.setReply('POST /quotes', buildQuote());

    await pressButton('Back');

    expect(await screen.findByRole('button', { name: /Book Mini.*₹125/ })).toBeOnTheScreen();
  });

  it('links to Support when the server accepts only cash', async () => {
    await renderRideOptions({}, createBookingServer());

    await pressButton('Pay through Support');

    expect(await screen.findByRole('button', { name: 'Send to support' })).toBeOnTheScreen();
  });
});
