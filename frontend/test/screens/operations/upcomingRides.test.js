import { screen } from '@testing-library/react-native';

import { buildPage, buildTime, buildWorkload } from '../../support/factories/index';
import {
  buildCandidate,
  buildOperationsScheduledRide,
  RESERVED_DRIVER,
} from '../../support/factories/reservations';
import { ErrorReply, failConnection } from '../../support/fakeServer';
import { pressButton, pressByRole } from '../../support/interactions';
import { renderConsole } from '../../support/operations';
import { advancePastPressGuard } from '../../support/timers';

const LIST_ROUTE = 'GET /ops/scheduled-rides';
const CANDIDATES_ROUTE = 'GET /ops/scheduled-rides/scheduled-1/candidates';
const ASSIGN_ROUTE = 'PUT /ops/scheduled-rides/scheduled-1/driver';
const RESERVED_RIDE = buildOperationsScheduledRide({
  status: 'reserved',
  reservedDriver: RESERVED_DRIVER,
});

async function openUpcomingRides(ride, replies) {
  const server = await renderConsole({
    'GET /ops/rides': buildPage(),
    [LIST_ROUTE]: buildPage([ride]),
    ...replies,
  });
  await pressByRole('tab', /Rides/);
  await pressByRole('radio', /^Upcoming/);
  return server;
}

async function openAssignmentSheet(replies) {
  const server = await openUpcomingRides(buildOperationsScheduledRide(), {
    [CANDIDATES_ROUTE]: [buildCandidate()],
    [ASSIGN_ROUTE]: RESERVED_RIDE,
    ...replies,
  });
  await pressButton('Assign a driver');
  return server;
}

describe('upcoming rides', () => {
  it.each([
    [7140, 'No driver, within 2 hours'],
    [7260, 'No driver'],
  ])('marks an unreserved ride in %i s as "%s"', async (leadS, label) => {
    await openUpcomingRides(buildOperationsScheduledRide({ pickupAt: buildTime(leadS) }));

    expect(await screen.findByText(label)).toBeOnTheScreen();
  });

  it('names the reserved driver', async () => {
    await openUpcomingRides(RESERVED_RIDE);

    expect(await screen.findByText('Lakshmi Devi')).toBeOnTheScreen();
  });

  it('names the guest', async () => {
    const guest = { name: 'Kamala Rao', phone: '+919000000009' };
    await openUpcomingRides(buildOperationsScheduledRide({ guest }));

    expect(await screen.findByText('Booked for Kamala Rao')).toBeOnTheScreen();
  });

  it('adds unreservedSoonCount to the tab badge', async () => {
    await renderConsole({
      'GET /ops/workload': buildWorkload({ unreservedSoonCount: 2, dueRefundCount: 1 }),
    });

    expect(await screen.findByRole('tab', { name: /Rides.*3/ })).toBeOnTheScreen();
  });
});

describe('assigning a driver', () => {
  it('sends the selected driverId', async () => {
    const server = await openAssignmentSheet();
    await pressByRole('radio', /Lakshmi Devi/);

    await pressButton('Assign this driver');

    await screen.findByText('Driver assigned.');
    expect(server.getRequests(ASSIGN_ROUTE)).toMatchObject([{ body: { driverId: 'driver-1' } }]);
  });

  it('refetches the list', async () => {
    const server = await openAssignmentSheet();
    await pressByRole('radio', /Lakshmi Devi/);
    server.setReply(LIST_ROUTE, buildPage([RESERVED_RIDE]));

    await pressButton('Assign this driver');

    expect(await screen.findByText('Reserved')).toBeOnTheScreen();
  });

  it('keeps the selection for a retry after a lost response', async () => {
    const server = await openAssignmentSheet({ [ASSIGN_ROUTE]: failConnection });
    await pressByRole('radio', /Lakshmi Devi/);
    server.setReply(CANDIDATES_ROUTE, []);
    await pressButton('Assign this driver');
    await screen.findByText(/couldn’t confirm/);
    server.setReply(ASSIGN_ROUTE, RESERVED_RIDE);

    await pressButton('Assign this driver');

    expect(await screen.findByText('Driver assigned.')).toBeOnTheScreen();
  });

  it('is disabled without a selection', async () => {
    await openAssignmentSheet();

    await advancePastPressGuard();

    expect(screen.getByRole('button', { name: 'Assign this driver' })).toBeDisabled();
  });

  it('explains reservation_overlap', async () => {
    await openAssignmentSheet({ [ASSIGN_ROUTE]: new ErrorReply(409, 'reservation_overlap') });
    await pressByRole('radio', /Lakshmi Devi/);

    await pressButton('Assign this driver');

    expect(await screen.findByText(/Rides need 30 minutes between them/)).toBeOnTheScreen();
  });

  it('explains an empty candidate list', async () => {
    await openAssignmentSheet({ [CANDIDATES_ROUTE]: [] });

    expect(await screen.findByText('No driver can take this ride')).toBeOnTheScreen();
  });
});
