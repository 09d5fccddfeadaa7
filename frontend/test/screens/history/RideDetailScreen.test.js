import { fireEventAsync, screen } from '@testing-library/react-native';
import { Share } from 'react-native';

import {
  buildCancelledRide,
  buildCompletedRide,
  buildPage,
  buildPayment,
  buildUser,
} from '../../support/factories/index';
import { buildFee, buildRideRefund, buildUpiRide } from '../../support/factories/payments';
import { createFakeServer, failConnection } from '../../support/fakeServer';
import { openHistory } from '../../support/history';
import { pressButton, pressByRole, pressByText } from '../../support/interactions';
import { renderApp } from '../../support/renderApp';

// Without an offset, these are times in the phone's time zone.
const STATUS_TIMES = {
  requested: new Date('2026-01-11T20:41:00').toISOString(),
  arrived: new Date('2026-01-11T20:46:00').toISOString(),
  in_trip: new Date('2026-01-11T20:47:00').toISOString(),
  completed: new Date('2026-01-11T21:16:00').toISOString(),
};

function buildPaidRide(overrides) {
  const payment = buildPayment({ status: 'paid' });
  return buildCompletedRide({ statusTimes: STATUS_TIMES, payment, ...overrides });
}

async function renderRideDetail(ride, { user = buildUser(), reply = ride } = {}) {
  const server = createFakeServer();
  server.setReply('GET /rides', buildPage([ride]));
  server.setReply('GET /rides/ride-1', reply);
  await renderApp({ server, user });
  await openHistory(user);
  await pressByText(ride.drop.label);
  return server;
}

describe('RideDetailScreen', () => {
  it('lists the times in order', async () => {
    await renderRideDetail(buildPaidRide());

    const times = await screen.findAllByText(/^\d+:\d+ pm$/);

    expect(times.map((time) => time.props.children)).toEqual([
      '8:41 pm',
      '8:46 pm',
      '8:47 pm',
      '9:16 pm',
    ]);
  });

  it('shows how the fare was paid', async () => {
    await renderRideDetail(buildPaidRide());

    expect(await screen.findByText('Paid in cash')).toBeOnTheScreen();
  });

  it('shows the driven distance and duration', async () => {
    await renderRideDetail(buildPaidRide());

    expect(await screen.findByText('5.0 km · 15 min')).toBeOnTheScreen();
  });

  it('marks an open fee as disputed', async () => {
    await renderRideDetail(buildCancelledRide({ fee: buildFee({ isHeld: true }) }));

    expect(await screen.findByText('Disputed')).toBeOnTheScreen();
  });

  it('shows the submitted rating', async () => {
    await renderRideDetail(buildPaidRide({ rating: { stars: 4, comment: null } }));

    expect(await screen.findByLabelText('Rated 4 out of 5')).toBeOnTheScreen();
  });

  it.each([
    [{ cancelledBy: 'passenger', cancelReason: 'other' }, 'You cancelled this ride.'],
    [{ cancelledBy: 'system', cancelCause: 'no_driver' }, 'No driver was available nearby.'],
  ])('explains the cancellation %j', async (cancellation, expectedText) => {
    await renderRideDetail(buildCancelledRide(cancellation));

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });

  it('shows a driver the areas without a map', async () => {
    const ride = buildPaidRide({
      pickup: { lat: null, lng: null, label: 'Indiranagar', area: 'Indiranagar' },
      drop: { lat: null, lng: null, label: 'Koramangala', area: 'Koramangala' },
      routePolyline: null,
    });

    await renderRideDetail(ride, { user: buildUser({ role: 'driver' }) });

    expect(await screen.findByText('Indiranagar')).toBeOnTheScreen();
    expect(screen.queryByLabelText(/Map of the route/)).not.toBeOnTheScreen();
  });

  it.each([
    [{ isHeld: true }, 'On hold until we decide your dispute. It isn’t added to new rides.'],
    [{ status: 'open' }, 'This fee is added to your next ride.'],
    [{ status: 'settled', settledOnRideId: 'ride-2' }, 'Included in a later ride’s total.'],
    [{ status: 'waived' }, 'You owe nothing for this ride.'],
  ])('shows the status of the fee %j', async (feeFields, expectedText) => {
    await renderRideDetail(buildCancelledRide({ fee: buildFee(feeFields) }));

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });

  it('navigates from an open fee to Fees', async () => {
    await renderRideDetail(buildCancelledRide({ fee: buildFee() }));

    await pressButton('Pay or dispute the fee');

    expect(await screen.findByRole('heading', { name: 'Fees' })).toBeOnTheScreen();
  });

  it('shows that a fee was waived while the screen is open', async () => {
    const server = await renderRideDetail(buildCancelledRide({ fee: buildFee() }));
    await screen.findByText('Late cancellation');
    server.setRide(buildCancelledRide({ fee: buildFee({ status: 'waived' }) }));

    await server.emit({ type: 'data.changed', topic: 'fees' });

    expect(await screen.findByText('Waived')).toBeOnTheScreen();
  });

  it('passes the receipt to the share sheet', async () => {
    const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
    await renderRideDetail(buildPaidRide());

    await pressButton('Share receipt');

    expect(share.mock.lastCall[0].message).toContain('Total: ₹125\nPaid in cash');
  });

  it('shows an error when the share sheet fails', async () => {
    jest.spyOn(Share, 'share').mockRejectedValue(new Error('No activity found'));
    await renderRideDetail(buildPaidRide());

    await pressButton('Share receipt');

    expect(await screen.findByText(/couldn’t share the receipt/)).toBeOnTheScreen();
  });

  it('loads the ride on retry after a failure', async () => {
    const server = await renderRideDetail(buildPaidRide(), { reply: failConnection });
    const retryButton = await screen.findByRole('button', { name: 'Try again', disabled: false });
    server.setReply('GET /rides/ride-1', buildPaidRide());

    await fireEventAsync.press(retryButton);

    expect(await screen.findByRole('heading', { name: 'Sun 11 Jan' })).toBeOnTheScreen();
  });
});

describe('a passenger’s payment in Ride detail', () => {
  it('navigates back to Pay after a failure', async () => {
    await renderRideDetail(buildUpiRide({ status: 'failed' }));

    await pressButton('Pay now');

    expect(await screen.findByRole('button', { name: 'Try UPI again' })).toBeOnTheScreen();
  });

  it('shows a refund that is due', async () => {
    await renderRideDetail(buildPaidRide({ refunds: [buildRideRefund()] }));

    expect(await screen.findByText('Refund due')).toBeOnTheScreen();
  });

  it('shows the bank reference of a sent refund', async () => {
    const refund = buildRideRefund({ refundedAt: '2027-01-09T10:00:00Z', bankReference: 'UTR42' });
    await renderRideDetail(buildPaidRide({ refunds: [refund] }));

    expect(await screen.findByText('Bank reference UTR42')).toBeOnTheScreen();
  });

  it('marks the refunded payment of a waived total', async () => {
    const fee = buildFee({ kind: 'unpaid_ride', status: 'waived' });
    await renderRideDetail({ ...buildUpiRide({ status: 'refunded' }), fee });

    expect(await screen.findByText('Refunded')).toBeOnTheScreen();
  });

  it('shows when part of the distance is estimated', async () => {
    await renderRideDetail(buildPaidRide({ isDistanceEstimated: true }));

    expect(await screen.findByText(/^Part of the distance is estimated/)).toBeOnTheScreen();
  });
});

describe('rating in Ride detail', () => {
  it('shows the rating once it is sent', async () => {
    const server = await renderRideDetail(buildPaidRide());
    server.setReply('PUT /rides/ride-1/rating', ({ body }) => {
      server.setRide(buildPaidRide({ rating: body }));
      return buildPaidRide({ rating: body });
    });
    await pressButton('Rate this ride');
    await pressByRole('radio', '4 stars');

    await pressButton('Send rating');

    expect(await screen.findByText('You rated')).toBeOnTheScreen();
  });
});

describe('a driver’s earnings in Ride detail', () => {
  const user = buildUser({ id: 'driver-1', role: 'driver' });

  it.each([
    ['pending', 'The ₹30 cancellation fee appears in Earnings once it’s paid.'],
    ['credited', 'The ₹30 cancellation fee was added to your earnings.'],
    ['waived', 'The ₹30 cancellation fee was waived, so it isn’t part of your earnings.'],
  ])('describes a %s cancellation fee', async (status, expectedText) => {
    const ride = buildCancelledRide({ cancellationCredit: { amount: 30, status } });
    await renderRideDetail(ride, { user });

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });

  it.each([
    ['open', 'Your ₹125 fare appears in Earnings once it’s paid.'],
    ['settled', 'Your ₹125 fare was paid later and added to your earnings.'],
    ['waived', 'Your ₹125 fare was waived, so it isn’t part of your earnings.'],
  ])('describes an unpaid fare that is %s', async (status, expectedText) => {
    const fee = buildFee({ kind: 'unpaid_ride', amount: 155, status });
    await renderRideDetail(buildCompletedRide({ fee }), { user });

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });
});
