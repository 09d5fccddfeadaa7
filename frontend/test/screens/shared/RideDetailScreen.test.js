import { fireEventAsync, screen } from '@testing-library/react-native';
import { Share } from 'react-native';

import {
  buildCancelledRide,
  buildCompletedRide,
  buildPage,
  buildPayment,
  buildUser,
} from '../../support/factories';
import { createFakeServer, failConnection } from '../../support/fakeServer';
import { openHistory } from '../../support/history';
import { pressButton, pressByText } from '../../support/interactions';
import { buildFee } from '../../support/payments';
import { renderApp } from '../../support/renderApp';

// Without an offset, these are times in the phone's time zone.
const STATUS_TIMES = {
  requested: '2026-01-11T20:41:00',
  arrived: '2026-01-11T20:46:00',
  in_trip: '2026-01-11T20:47:00',
  completed: '2026-01-11T21:16:00',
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

  it('marks an open fee that she has disputed', async () => {
    await renderRideDetail(buildCancelledRide({ fee: buildFee({ disputeTicketId: 'ticket-1' }) }));

    expect(await screen.findByText('Disputed')).toBeOnTheScreen();
  });

  it('shows her rating', async () => {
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
    [{ status: 'open' }, 'This fee is added to your next ride.'],
    [{ status: 'settled', settledOnRideId: 'ride-2' }, 'Included in a later ride’s total.'],
    [{ status: 'waived' }, 'You owe nothing for this ride.'],
  ])('says what became of the fee %j', async (feeFields, expectedText) => {
    await renderRideDetail(buildCancelledRide({ fee: buildFee(feeFields) }));

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });

  it('leads from an open fee to Fees', async () => {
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

  it('hands the receipt to the share sheet', async () => {
    const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
    await renderRideDetail(buildPaidRide());

    await pressButton('Share receipt');

    expect(share.mock.lastCall[0].message).toContain('Total: ₹125\nPaid in cash');
  });

  it('says so when the share sheet fails', async () => {
    jest.spyOn(Share, 'share').mockRejectedValue(new Error('No activity found'));
    await renderRideDetail(buildPaidRide());

    await pressButton('Share receipt');

    expect(await screen.findByText(/couldn’t share the receipt/)).toBeOnTheScreen();
  });

  it('loads the ride on retry after a failure', async () => {
    const server = await renderRideDetail(buildPaidRide(), { reply: failConnection });
    const retryButton = await screen.findByRole('button', { name: 'Try again' });
    server.setReply('GET /rides/ride-1', buildPaidRide());

    await fireEventAsync.press(retryButton);

    expect(await screen.findByRole('heading', { name: 'Sun 11 Jan' })).toBeOnTheScreen();
  });
});
