import { screen } from '@testing-library/react-native';

import { buildPage } from '../../../support/factories/index';
import { buildReservedRide, buildScheduledRide } from '../../../support/factories/scheduling';
import { createFakeServer, ErrorReply } from '../../../support/fakeServer';
import { pressButton, pressByRole } from '../../../support/interactions';
import { renderApp } from '../../../support/renderApp';

const LIST_ROUTE = 'GET /scheduled-rides';
const DETAIL_ROUTE = 'GET /scheduled-rides/scheduled-1';
const CANCEL_ROUTE = 'DELETE /scheduled-rides/scheduled-1';
const SERIES = { id: 'series-1', weekdays: [1, 3] };

async function openHome(...scheduledRides) {
  const server = createFakeServer();
  server.setReply(LIST_ROUTE, buildPage(scheduledRides));
  server.setReply(DETAIL_ROUTE, scheduledRides[0]);
  await renderApp({ server });
  return server;
}

async function openRides(...scheduledRides) {
  const server = await openHome(...scheduledRides);
  await pressByRole('tab', 'Rides');
  return server;
}

async function openDetail(scheduledRide) {
  const server = await openRides(scheduledRide);
  await pressButton(/Forum Mall/);
  return server;
}

function buildThreeRides() {
  return [
    buildScheduledRide(),
    buildScheduledRide({ id: 'scheduled-2' }),
    buildScheduledRide({ id: 'scheduled-3' }),
  ];
}

describe('the next ride on Home', () => {
  it('shows the booked time in the service time zone', async () => {
    jest.setSystemTime(Date.parse('2027-01-11T12:00:00Z'));

    await openHome(buildScheduledRide({ pickupAt: '2027-01-12T03:00:00Z' }));

    expect(await screen.findByText('Tomorrow, 8:30 am')).toBeOnTheScreen();
  });

  it('shows that an open ride has no driver', async () => {
    await openHome(buildScheduledRide());

    expect(await screen.findByText('Looking for a driver')).toBeOnTheScreen();
  });

  it('shows the driver, vehicle model and rating after a reservation', async () => {
    const server = await openHome(buildScheduledRide());
    await screen.findByText('Looking for a driver');
    server.setReply(LIST_ROUTE, buildPage([buildReservedRide()]));

    await server.emit({ type: 'data.changed', topic: 'scheduling' });

    expect(await screen.findByRole('button', { name: /Lakshmi will drive you/ })).toHaveTextContent(
      /Maruti Swift.*4\.9/,
    );
  });

  it('shows the vehicle colour before the model', async () => {
    const driver = { ...buildReservedRide().driver, vehicleColour: 'red' };
    await openHome(buildReservedRide({ driver }));

    expect(await screen.findByText('Red Maruti Swift')).toBeOnTheScreen();
  });

  it('names the guest as the traveller', async () => {
    await openHome(buildReservedRide({ guest: { name: 'Meera Rao', phone: '+919000000007' } }));

    expect(await screen.findByText('Lakshmi will drive Meera')).toBeOnTheScreen();
  });
});

describe('the upcoming rides on Rides', () => {
  it('start collapsed to the two soonest', async () => {
    await openRides(...buildThreeRides());

    await screen.findByText('Upcoming');

    expect(screen.getAllByRole('button', { name: /Forum Mall/ })).toHaveLength(2);
  });

  it('expand to all rides', async () => {
    await openRides(...buildThreeRides());

    await pressButton('Show all 3 upcoming rides');

    expect(screen.getAllByRole('button', { name: /Forum Mall/ })).toHaveLength(3);
  });

  it('replace the empty state of an empty history', async () => {
    await openRides(buildScheduledRide());

    expect(
      await screen.findByText('Your finished trips and receipts will appear here.'),
    ).toBeOnTheScreen();
  });

  it('report a failed request', async () => {
    const server = createFakeServer();
    server.setReply(LIST_ROUTE, new ErrorReply(500, 'internal_error'));
    await renderApp({ server });

    await pressByRole('tab', 'Rides');

    expect(await screen.findByText('Your upcoming rides didn’t load.')).toBeOnTheScreen();
  });
});

describe('UpcomingRideScreen', () => {
  it('includes the carried fee in the cap', async () => {
    await openDetail(buildScheduledRide({ maximumFare: 150, carriedFee: 30 }));

    expect(await screen.findByText('Never more than ₹180, fee included')).toBeOnTheScreen();
  });

  it('shows the weekdays of a series', async () => {
    await openDetail(buildScheduledRide({ series: SERIES }));

    expect(await screen.findByText('Every Mon, Wed')).toBeOnTheScreen();
  });

  it('removes a cancelled ride from Rides', async () => {
    const server = await openDetail(buildScheduledRide());
    server.setReply(CANCEL_ROUTE, buildScheduledRide({ status: 'cancelled' }));
    server.setReply(LIST_ROUTE, buildPage());

    await pressButton('Cancel ride');
    await pressButton('Yes, cancel');

    expect(await screen.findByText('No rides yet')).toBeOnTheScreen();
  });

  it('skips one occurrence of a series', async () => {
    const server = await openDetail(buildScheduledRide({ series: SERIES }));
    server.setReply(CANCEL_ROUTE, buildScheduledRide({ status: 'cancelled' }));

    await pressButton('Skip this ride');
    await pressButton('Yes, skip it');

    expect(await screen.findByText('Ride skipped.')).toBeOnTheScreen();
  });

  it('ends a series', async () => {
    const server = await openDetail(buildScheduledRide({ series: SERIES }));
    server.setReply('DELETE /ride-series/series-1', null);

    await pressButton('Stop repeating');
    await pressButton('Yes, stop them');

    expect(await screen.findByText('Weekly rides stopped.')).toBeOnTheScreen();
  });

  it('warns that ending a series also cancels its earlier rides', async () => {
    await openDetail(buildScheduledRide({ series: SERIES }));

    await pressButton('Stop repeating');

    expect(await screen.findByText(/even those before this one/)).toBeOnTheScreen();
  });

  it('shows a failed cancellation in the sheet', async () => {
    const server = await openDetail(buildScheduledRide());
    server.setReply(CANCEL_ROUTE, new ErrorReply(500, 'internal_error'));

    await pressButton('Cancel ride');
    await pressButton('Yes, cancel');

    expect(await screen.findByRole('alert')).toBeOnTheScreen();
  });

  it('offers no cancellation once the ride has expired', async () => {
    const server = await openDetail(buildScheduledRide());
    server.setReply(DETAIL_ROUTE, buildScheduledRide({ status: 'expired' }));

    await server.emit({ type: 'data.changed', topic: 'scheduling' });

    await screen.findByText('This ride didn’t start');
    expect(screen.queryByRole('button', { name: 'Cancel ride' })).toBeNull();
  });
});
