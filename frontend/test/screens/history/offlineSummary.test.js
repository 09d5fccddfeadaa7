import { screen } from '@testing-library/react-native';

import { relaunchOffline } from '../../support/connection';
import { buildPage, buildRide, buildUser, DROP, PICKUP } from '../../support/factories/index';
import { createFakeServer } from '../../support/fakeServer';
import { openHistory } from '../../support/history';
import { pressButton } from '../../support/interactions';
import { renderApp } from '../../support/renderApp';

/** A paid ride as a RideSummaryView, without any optional field. */
const PAID_SUMMARY = {
  id: 'ride-1',
  status: 'completed',
  statusTimes: { requested: '2026-01-11T15:11:00Z', completed: '2026-01-11T15:46:00Z' },
  rideType: 'mini',
  passengerId: 'passenger-1',
  passenger: { firstName: 'Ananya' },
  pickup: PICKUP,
  drop: DROP,
  routePolyline: buildRide().routePolyline,
  driverId: 'driver-1',
  driver: { name: 'Kavya Shetty', plate: 'KA01AB1234', vehicleModel: 'Swift', vehicleColour: null },
  carriedFee: 0,
  finalFare: 80,
  totalAmount: 80,
  fareLines: [{ kind: 'base', amount: 80, rate: null }],
  drivenDistanceM: 2000,
  drivenDurationS: 600,
  payment: { status: 'paid', method: 'cash' },
};

const CANCELLED_SUMMARY = {
  ...PAID_SUMMARY,
  status: 'cancelled',
  statusTimes: { requested: '2026-01-11T15:11:00Z', cancelled: '2026-01-11T15:13:00Z' },
  finalFare: null,
  totalAmount: null,
  fareLines: [],
  drivenDistanceM: null,
  drivenDurationS: null,
  payment: null,
  cancelledBy: 'passenger',
};

async function openDetailOffline(summary) {
  const server = createFakeServer();
  server.setReply('GET /rides', buildPage([summary]));
  await relaunchOffline(await renderApp({ server }));
  await openHistory(buildUser());
  await pressButton(/Forum Mall/);
}

describe('History’s ride summaries', () => {
  it('requests summaries', async () => {
    const { server } = await renderApp();

    await openHistory(buildUser());

    expect(server.getRequests('GET /rides')[0].params.summary).toBe(true);
  });

  it('shows the receipt offline', async () => {
    await openDetailOffline(PAID_SUMMARY);

    expect(await screen.findByText('Paid in cash')).toBeOnTheScreen();
  });

  it('shows the route offline', async () => {
    await openDetailOffline(PAID_SUMMARY);

    expect(await screen.findByRole('img', { name: /Forum Mall/ })).toBeOnTheScreen();
  });

  it('shows the driver’s plate offline', async () => {
    await openDetailOffline(PAID_SUMMARY);

    expect(await screen.findByText(/KA 01 AB 1234/)).toBeOnTheScreen();
  });

  it('shows a free cancellation offline', async () => {
    await openDetailOffline(CANCELLED_SUMMARY);

    expect(await screen.findByText('Nothing was charged for this ride.')).toBeOnTheScreen();
  });
});
