import { screen } from '@testing-library/react-native';

import { renderDriverApp } from '../../support/driver';
import {
  buildAssignedRide,
  buildCancelledRide,
  buildStartedRide,
  buildTime,
} from '../../support/factories/index';
import { ErrorReply, failConnection } from '../../support/fakeServer';
import { pressButton, pressByRole } from '../../support/interactions';
import { advanceTime, advancePastPressGuard } from '../../support/timers';

const CANCEL_ROUTE = 'POST /rides/ride-1/cancel';
const ARRIVE_ROUTE = 'POST /rides/ride-1/arrive';

function buildArrivedRide(overrides) {
  return buildAssignedRide({
    version: 3,
    status: 'arrived',
    noShowAllowedAt: buildTime(300),
    ...overrides,
  });
}

function acceptCancellation({ body }) {
  return buildCancelledRide({ cancelledBy: 'driver', cancelCause: body.reason });
}

function requireConfirmedArrival({ body }) {
  return body.distantArrivalConfirmed
    ? buildArrivedRide()
    : new ErrorReply(409, 'distant_arrival', { distanceM: 2100 });
}

async function renderRide(ride, cancelReply = acceptCancellation) {
  const replies = { [CANCEL_ROUTE]: cancelReply, [ARRIVE_ROUTE]: requireConfirmedArrival };
  const { server } = await renderDriverApp({ ride, replies });
  return server;
}

async function selectReason(name) {
  await pressButton('Cancel ride');
  await pressByRole('radio', name);
}

describe('cancellation by the driver', () => {
  it('requires a reason', async () => {
    await renderRide(buildAssignedRide());

    await pressButton('Cancel ride');
    await advancePastPressGuard();

    expect(screen.getByRole('button', { name: 'Yes, cancel ride' })).toBeDisabled();
  });

  it('confirms the safety team alert for a safety reason', async () => {
    await renderRide(buildStartedRide());
    await selectReason('I feel unsafe');

    await pressButton('Yes, cancel ride');

    expect(await screen.findByText(/Our safety team has been told/)).toBeOnTheScreen();
  });

  it('cancels with the selected reason', async () => {
    await renderRide(buildAssignedRide());
    await selectReason('Vehicle problem');

    await pressButton('Yes, cancel ride');

    expect(await screen.findByText(/because of a problem with your vehicle/)).toBeOnTheScreen();
  });

  it('shows that the cancellation is unconfirmed while offline', async () => {
    await renderRide(buildAssignedRide(), failConnection);
    await selectReason('Vehicle problem');

    await pressButton('Yes, cancel ride');

    expect(await screen.findByText(/couldn’t confirm/)).toBeOnTheScreen();
  });

  it('disables a no-show before noShowAllowedAt', async () => {
    await renderRide(buildArrivedRide());

    await selectReason('She didn’t come');

    expect(screen.getByRole('button', { name: /^Yes, cancel ride, \d:\d\d$/ })).toBeDisabled();
  });

  it('enables a no-show at noShowAllowedAt', async () => {
    await renderRide(buildArrivedRide({ noShowAllowedAt: buildTime(5) }));
    await selectReason('She didn’t come');

    await advanceTime(6000);
    await advancePastPressGuard();

    expect(screen.getByRole('button', { name: 'Yes, cancel ride' })).toBeEnabled();
  });

  it('warns that a cancelled trip is not paid', async () => {
    await renderRide(buildStartedRide());

    await pressButton('Cancel ride');

    expect(screen.getByText(/A cancelled trip isn’t paid/)).toBeOnTheScreen();
  });

  it('sends no request for No woman traveller before confirmation', async () => {
    const server = await renderRide(buildArrivedRide());

    await pressButton('No woman traveller');

    expect(screen.getByText('No woman at the pickup?')).toBeOnTheScreen();
    expect(server.getRequests(CANCEL_ROUTE)).toEqual([]);
  });

  it('shows the fee that the driver earns from a late cancellation', async () => {
    const server = await renderRide(buildAssignedRide());

    await server.updateRide(buildCancelledRide({ cancellationFee: 30 }));

    expect(await screen.findByText(/You’ll earn a ₹30 cancellation fee/)).toBeOnTheScreen();
  });
});

describe('distant arrival', () => {
  it('shows the distance to the pickup', async () => {
    await renderRide(buildAssignedRide());

    await pressButton('Arrived');

    expect(await screen.findByText(/Your phone shows you 2.1 km from it/)).toBeOnTheScreen();
  });

  it('opens the code screen after confirmation', async () => {
    await renderRide(buildAssignedRide());
    await pressButton('Arrived');

    await pressButton('Yes, I’m at the pickup');

    expect(await screen.findByText('Ask for her ride code')).toBeOnTheScreen();
  });
});
