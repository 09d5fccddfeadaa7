import { screen } from '@testing-library/react-native';

import { renderDriverApp } from '../../support/driver';
import { buildAssignedRide, buildOffer, buildPage } from '../../support/factories/index';
import { buildDriverScheduledRide } from '../../support/factories/reservations';
import { ErrorReply, failConnection } from '../../support/fakeServer';
import { pressButton } from '../../support/interactions';
import { advanceTime } from '../../support/timers';

const LIST_ROUTE = 'GET /driver/scheduled-rides';
const RESERVE_ROUTE = 'PUT /driver/scheduled-rides/scheduled-1/reservation';
const WITHDRAW_ROUTE = 'DELETE /driver/scheduled-rides/scheduled-1/reservation';
// In Asia/Kolkata: 10:00 am, 10:40 am and 8:30 am on the next day.
const NOW = '2027-01-11T04:30:00Z';
const IN_40_MINUTES = '2027-01-11T05:10:00Z';
const TOMORROW = '2027-01-12T03:00:00Z';
const OPEN_RIDE = buildDriverScheduledRide({ pickupAt: TOMORROW });
const RESERVED_RIDE = { ...OPEN_RIDE, isReserved: true };

function buildListReply(rides) {
  return ({ params }) => buildPage(rides.filter((ride) => ride.isReserved === params.reserved));
}

function openHome(rides, { profile, replies } = {}) {
  return renderDriverApp({ profile, replies: { [LIST_ROUTE]: buildListReply(rides), ...replies } });
}

async function openList(rides, options) {
  const { server } = await openHome(rides, options);
  await pressButton(/Upcoming rides/);
  return server;
}

async function openReserveSheet(reply) {
  const server = await openList([OPEN_RIDE], { replies: { [RESERVE_ROUTE]: reply } });
  await pressButton('Reserve, Tomorrow, 8:30 am');
  return server;
}

async function openWithdrawSheet(reply) {
  const { server } = await openHome([RESERVED_RIDE], { replies: { [WITHDRAW_ROUTE]: reply } });
  await pressButton(/Reserved · Indiranagar to Koramangala/);
  await pressButton('Withdraw, Tomorrow, 8:30 am');
  return server;
}

beforeEach(() => {
  jest.setSystemTime(Date.parse(NOW));
});

describe('a ride with commission', () => {
  it('shows the driver’s earning', async () => {
    await openList([{ ...OPEN_RIDE, estimatedFare: 200, driverEarning: 180 }]);

    expect(await screen.findByText('You keep ₹180')).toBeOnTheScreen();
  });
});

describe('open rides', () => {
  it.each(['Tomorrow, 8:30 am', 'Indiranagar', 'Koramangala', '5.0 km · 15 min', '₹125'])(
    'shows %s',
    async (text) => {
      await openList([OPEN_RIDE]);

      expect(await screen.findByText(text)).toBeOnTheScreen();
    },
  );

  it.each([
    ['hasMaleCompanion', 'An adult man travels with her.'],
    ['isForRegulars', 'Regular passenger'],
  ])('marks a ride with %s', async (field, text) => {
    await openList([{ ...OPEN_RIDE, [field]: true }]);

    expect(await screen.findByText(text)).toBeOnTheScreen();
  });

  it('opens for an offline driver', async () => {
    await openList([], { profile: { online: false } });

    expect(await screen.findByText('No open rides')).toBeOnTheScreen();
  });

  it('polls for new rides', async () => {
    const server = await openList([]);
    await screen.findByText('No open rides');
    server.setReply(LIST_ROUTE, buildListReply([OPEN_RIDE]));

    await advanceTime(30_000);

    expect(await screen.findByText('Tomorrow, 8:30 am')).toBeOnTheScreen();
  });
});

describe('reserving', () => {
  it('states the online deadline before the confirmation', async () => {
    await openReserveSheet(RESERVED_RIDE);

    expect(screen.getByText(/Be online by 8:10 am and accept/)).toBeOnTheScreen();
  });

  it('moves the ride to the reserved list', async () => {
    const server = await openReserveSheet(RESERVED_RIDE);
    server.setReply(LIST_ROUTE, buildListReply([RESERVED_RIDE]));

    await pressButton('Yes, reserve it');

    await screen.findByText('Ride reserved.');
    await pressButton('Reserved by you');
    expect(await screen.findByRole('button', { name: /^Withdraw/ })).toBeOnTheScreen();
  });

  it.each([
    ['reservation_taken', 'Another driver has reserved this ride.'],
    ['reservation_overlap', /Rides need 30 minutes between them/],
  ])('explains %s', async (code, text) => {
    await openReserveSheet(new ErrorReply(409, code));

    await pressButton('Yes, reserve it');

    expect(await screen.findByText(text)).toBeOnTheScreen();
  });

  it('removes a ride that another driver reserved', async () => {
    const server = await openReserveSheet(new ErrorReply(409, 'reservation_taken'));
    server.setReply(LIST_ROUTE, buildPage());

    await pressButton('Yes, reserve it');

    expect(await screen.findByText('No open rides')).toBeOnTheScreen();
  });

  it('confirms a reservation whose first response was lost', async () => {
    const reply = jest.fn(() => RESERVED_RIDE).mockImplementationOnce(failConnection);
    await openReserveSheet(reply);

    await pressButton('Yes, reserve it');

    expect(await screen.findByText('Ride reserved.')).toBeOnTheScreen();
  });

  it('keeps the sheet open after a connection failure', async () => {
    await openReserveSheet(failConnection);

    await pressButton('Yes, reserve it');

    await screen.findByRole('alert');
    expect(screen.getByText('Reserve this ride?')).toBeOnTheScreen();
  });
});

describe('withdrawing', () => {
  it('removes the reservation', async () => {
    const server = await openWithdrawSheet(null);
    server.setReply(LIST_ROUTE, buildListReply([OPEN_RIDE]));

    await pressButton('Yes, withdraw');

    await screen.findByText('No reservations');
    expect(server.getRequests(WITHDRAW_ROUTE)).toHaveLength(1);
  });

  it('sends no request when dismissed', async () => {
    const server = await openWithdrawSheet(null);

    await pressButton('Keep the ride');

    expect(server.getRequests(WITHDRAW_ROUTE)).toEqual([]);
  });

  it('explains wrong_state', async () => {
    await openWithdrawSheet(new ErrorReply(409, 'wrong_state'));

    await pressButton('Yes, withdraw');

    expect(await screen.findByText(/This ride has changed/)).toBeOnTheScreen();
  });
});

describe('the next reservation on Home', () => {
  it.each([
    [TOMORROW, false, 'Be online by 8:10 am to keep this ride.'],
    [IN_40_MINUTES, false, 'Go online now to keep this ride.'],
    [IN_40_MINUTES, true, 'Stay online. The request comes to you first.'],
  ])('with pickupAt=%s and online=%s shows "%s"', async (pickupAt, online, text) => {
    await openHome([{ ...RESERVED_RIDE, pickupAt }], { profile: { online } });

    expect(await screen.findByText(text)).toBeOnTheScreen();
  });

  it('appears on a scheduling event', async () => {
    const { server } = await openHome([]);
    await screen.findByText('Upcoming rides');
    server.setReply(LIST_ROUTE, buildListReply([RESERVED_RIDE]));

    await server.emit({ type: 'data.changed', topic: 'scheduling' });

    expect(await screen.findByText('Tomorrow, 8:30 am')).toBeOnTheScreen();
  });
});

describe('the booked time', () => {
  it('is shown on an offer', async () => {
    await renderDriverApp({
      replies: { 'GET /driver/offer': buildOffer({ pickupAt: IN_40_MINUTES }) },
    });

    expect(await screen.findByText('Booked for 10:40 am')).toBeOnTheScreen();
  });

  it.each(['arriving', 'arrived'])('is shown on a ride with status %s', async (status) => {
    await renderDriverApp({ ride: buildAssignedRide({ status, pickupAt: IN_40_MINUTES }) });

    expect(await screen.findByText('Booked for 10:40 am')).toBeOnTheScreen();
  });

  it.each([
    [IN_40_MINUTES, /There’s no fee/],
    [NOW, /charge the cancellation fee/],
  ])('with pickupAt=%s makes No woman traveller state %s', async (pickupAt, text) => {
    await renderDriverApp({ ride: buildAssignedRide({ status: 'arrived', pickupAt }) });

    await pressButton('No woman traveller');

    expect(screen.getByText(text)).toBeOnTheScreen();
  });
});
