import { screen } from '@testing-library/react-native';

import { buildAssignedRide, buildPage, buildTime } from '../../support/factories';
import { failConnection } from '../../support/fakeServer';
import { pressButton, pressByRole } from '../../support/interactions';
import { renderConsole } from '../../support/operations';
import { buildRefund } from '../../support/operationsFactories';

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
    ['in_trip', 'Complete trip', 'Yes, complete the trip', 'POST /ops/rides/ride-1/completion'],
  ])('ends a ride with status %s through %s', async (status, label, confirmLabel, route) => {
    const server = await openRides([buildActiveRide(status)], { [route]: null });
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

  it('says that a cancellation was not sent', async () => {
    await openRides([buildActiveRide('arriving')], { 'POST /rides/ride-1/cancel': failConnection });
    await pressButton('Cancel ride');

    await pressButton('Yes, cancel the ride');

    expect(await screen.findByText(/wasn’t sent/)).toBeOnTheScreen();
  });
});

describe('refunds', () => {
  it('counts those that are due on their filter', async () => {
    await openRides([], { 'GET /ops/workload': { dueRefundCount: 2 } });

    expect(await screen.findByRole('button', { name: 'Refunds due · 2' })).toBeOnTheScreen();
  });

  it('marks a due refund as sent', async () => {
    const pages = { due: buildPage([buildRefund()]) };
    await openRides([], {
      'GET /ops/refunds': ({ params }) => pages[params.status],
      'POST /ops/refunds/refund-1/completion': buildRefund({ refundedAt: buildTime() }),
    });
    await pressButton('Refunds due');
    await pressButton('Mark refunded');

    await pressButton('Yes, it was sent');

    expect(await screen.findByText('Marked as refunded.')).toBeOnTheScreen();
  });

  it('offers no action on a refund that was sent', async () => {
    await openRides([], {
      'GET /ops/refunds': buildPage([buildRefund({ refundedAt: buildTime() })]),
    });

    await pressButton('Refunded');

    await screen.findByText('₹125 · Paid twice');
    expect(screen.queryByRole('button', { name: 'Mark refunded' })).not.toBeOnTheScreen();
  });
});
