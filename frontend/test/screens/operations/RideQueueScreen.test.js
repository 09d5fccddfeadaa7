import { screen } from '@testing-library/react-native';

import {
  buildAssignedRide,
  buildCancelledRide,
  buildCompletedRide,
  buildPage,
  buildTime,
  buildWorkload,
} from '../../support/factories/index';
import { buildCompletionQuote, buildRefund } from '../../support/factories/operations';
import { ErrorReply, failConnection } from '../../support/fakeServer';
import { enterText, pressButton, pressByRole } from '../../support/interactions';
import { renderConsole } from '../../support/operations';
import { advancePastPressGuard } from '../../support/timers';

function buildActiveRide(status) {
  return buildAssignedRide({ status, statusTimes: { [status]: buildTime() } });
}

async function openRides(rides, replies) {
  const server = await renderConsole({ 'GET /ops/rides': buildPage(rides), ...replies });
  await pressByRole('tab', /Rides/);
  return server;
}

describe('active rides', () => {
  it.each([
    ['arriving', 'Cancel ride', 'Yes, cancel the ride', 'POST /rides/ride-1/cancel'],
    [
      'arrived',
      'Record no woman traveller',
      'Record and cancel the ride',
      'POST /ops/rides/ride-1/no-woman-traveller',
    ],
  ])('ends a ride with status %s through %s', async (status, label, confirmLabel, route) => {
    const server = await openRides([buildActiveRide(status)], { [route]: buildCancelledRide() });
    await pressButton(label);
    server.setReply('GET /ops/rides', buildPage());

    await pressButton(confirmLabel);

    await screen.findByText('No active rides');
    expect(server.getRequests(route)).toHaveLength(1);
  });

  it('offers only cancellation before the driver has arrived', async () => {
    await openRides([buildActiveRide('arriving')]);

    await screen.findByRole('button', { name: 'Cancel ride' });
    expect(screen.queryByRole('button', { name: /Complete trip|no woman/ })).not.toBeOnTheScreen();
  });

  it('states no fee for no woman traveller before pickupAt', async () => {
    await openRides([{ ...buildActiveRide('arrived'), pickupAt: buildTime(600) }]);

    await pressButton('Record no woman traveller');

    expect(screen.getByText(/no fee before the booked time/)).toBeOnTheScreen();
  });

  it('says that nothing was saved when the ride has ended meanwhile', async () => {
    const server = await openRides([buildActiveRide('in_trip')], {
      'POST /rides/ride-1/cancel': new ErrorReply(409, 'wrong_state'),
    });
    await pressButton('Cancel ride');
    server.setReply('GET /ops/rides', buildPage());

    await pressButton('Yes, cancel the ride');

    await screen.findByText('No active rides');
    expect(screen.getByText(/so nothing was saved/)).toBeOnTheScreen();
  });

  it('shows that a cancellation is unconfirmed', async () => {
    await openRides([buildActiveRide('arriving')], { 'POST /rides/ride-1/cancel': failConnection });
    await pressButton('Cancel ride');

    await pressButton('Yes, cancel the ride');

    expect(await screen.findByText(/couldn’t confirm/)).toBeOnTheScreen();
  });
});

describe('completing a trip', () => {
  const QUOTE_ROUTE = 'GET /ops/rides/ride-1/completion-quote';
  const COMPLETION_ROUTE = 'POST /ops/rides/ride-1/completion';
  const FARE_LABEL = 'Fare to charge (₹). You can lower it.';

  async function openCompletion(quoteReply = buildCompletionQuote()) {
    const server = await openRides([buildActiveRide('in_trip')], {
      [QUOTE_ROUTE]: quoteReply,
      [COMPLETION_ROUTE]: ({ body }) => buildCompletedRide({ finalFare: body.fare }),
    });
    await pressButton('Complete trip');
    return server;
  }

  it('bills the displayed fare', async () => {
    const server = await openCompletion();

    await pressButton('Complete and charge, ₹266');

    await screen.findByText('Trip completed.');
    expect(server.getRequests(COMPLETION_ROUTE)).toMatchObject([{ body: { fare: 266 } }]);
  });

  it('bills a lowered fare', async () => {
    const server = await openCompletion();
    await enterText(FARE_LABEL, '₹ २००');

    await pressButton('Complete and charge, ₹200');

    await screen.findByText('Trip completed.');
    expect(server.getRequests(COMPLETION_ROUTE)).toMatchObject([{ body: { fare: 200 } }]);
  });

  it('states the fare of a trip that had already ended', async () => {
    const server = await openCompletion();
    server.setReply(COMPLETION_ROUTE, buildCompletedRide({ finalFare: 280 }));

    await pressButton('Complete and charge, ₹266');

    expect(
      await screen.findByText('The trip had already ended, with a fare of ₹280.'),
    ).toBeOnTheScreen();
  });

  it.each(['267', '0', '99.50', 'two', ''])('rejects the fare %j', async (text) => {
    await openCompletion();

    await enterText(FARE_LABEL, text);
    await advancePastPressGuard();

    expect(screen.getByText('Enter whole rupees, from ₹1 to ₹266.')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Complete and charge' })).toBeDisabled();
  });

  it('shows that the distance is estimated', async () => {
    await openCompletion(buildCompletionQuote({ isDistanceEstimated: true }));

    expect(await screen.findByText(/The distance is estimated/)).toBeOnTheScreen();
  });

  it('includes a carried fee in the total', async () => {
    await openCompletion(buildCompletionQuote({ carriedFee: 30 }));

    expect(
      await screen.findByRole('button', { name: 'Complete and charge, ₹296' }),
    ).toBeOnTheScreen();
  });

  it('offers no completion without an amount', async () => {
    await openCompletion(failConnection);

    await screen.findByRole('button', { name: 'Try again' });
    expect(screen.queryByRole('button', { name: /Complete and charge/ })).not.toBeOnTheScreen();
  });

  it('shows the new amount after the server rejects the displayed one', async () => {
    const server = await openCompletion();
    await screen.findByLabelText(FARE_LABEL);
    server.setReply(QUOTE_ROUTE, buildCompletionQuote({ fare: 180 }));
    server.setReply(COMPLETION_ROUTE, new ErrorReply(422, 'validation_failed'));

    await pressButton('Complete and charge, ₹266');

    expect(
      await screen.findByRole('button', { name: 'Complete and charge, ₹180' }),
    ).toBeOnTheScreen();
  });
});

describe('refunds', () => {
  it('shows the count of due refunds on its queue', async () => {
    await openRides([], { 'GET /ops/workload': buildWorkload({ dueRefundCount: 2 }) });

    expect(await screen.findByRole('radio', { name: 'Refunds, 2 waiting' })).toBeOnTheScreen();
  });

  it('marks a due refund as sent with its bank reference', async () => {
    const pages = { due: buildPage([buildRefund()]) };
    const server = await openRides([], {
      'GET /ops/refunds': ({ params }) => pages[params.status],
      'POST /ops/refunds/refund-1/completion': buildRefund({ refundedAt: buildTime() }),
    });
    await pressByRole('radio', 'Refunds');
    await pressButton('Mark refunded');
    await enterText('Bank reference of the refund', ' UTR987 ');

    await pressButton('Yes, it was sent');

    expect(await screen.findByText('Marked as refunded.')).toBeOnTheScreen();
    expect(server.getRequests('POST /ops/refunds/refund-1/completion')).toMatchObject([
      { body: { bankReference: 'UTR987' } },
    ]);
  });

  it('warns of a refund that is recorded with another reference', async () => {
    await openRides([], {
      'GET /ops/refunds': buildPage([buildRefund()]),
      'POST /ops/refunds/refund-1/completion': buildRefund({
        refundedAt: buildTime(),
        bankReference: 'UTR111',
      }),
    });
    await pressByRole('radio', 'Refunds');
    await pressButton('Mark refunded');
    await enterText('Bank reference of the refund', 'UTR987');

    await pressButton('Yes, it was sent');

    expect(await screen.findByText(/^Already refunded, with reference UTR111/)).toBeOnTheScreen();
  });

  it('requires the bank reference', async () => {
    await openRides([], { 'GET /ops/refunds': buildPage([buildRefund()]) });
    await pressByRole('radio', 'Refunds');

    await pressButton('Mark refunded');

    const button = await screen.findByRole('button', { name: 'Yes, it was sent' });
    await advancePastPressGuard();
    expect(button).toBeDisabled();
  });

  it.each([
    '₹125 · Wrong amount',
    'Payment’s bank reference: UTR123',
    'Refund’s bank reference: UTR987',
  ])('shows "%s" on a sent refund', async (text) => {
    const refund = buildRefund({
      reason: 'wrong_amount',
      refundedAt: buildTime(),
      bankReference: 'UTR987',
    });
    await openRides([], { 'GET /ops/refunds': buildPage([refund]) });
    await pressByRole('radio', 'Refunds');

    await pressButton('Refunded');

    expect(await screen.findByText(text)).toBeOnTheScreen();
  });

  it('offers no action on a refund that was sent', async () => {
    await openRides([], {
      'GET /ops/refunds': buildPage([buildRefund({ refundedAt: buildTime() })]),
    });
    await pressByRole('radio', 'Refunds');

    await pressButton('Refunded');

    await screen.findByText('₹125 · Paid twice');
    expect(screen.queryByRole('button', { name: 'Mark refunded' })).not.toBeOnTheScreen();
  });
});
