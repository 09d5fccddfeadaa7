import { fireEvent, screen } from '@testing-library/react-native';

import {
  buildAssignedRide,
  buildCancelledRide,
  buildRide,
  buildStartedRide,
  buildTime,
} from '../../../support/factories/index';
import { ErrorReply, failConnection } from '../../../support/fakeServer';
import { pressButton } from '../../../support/interactions';
import { renderApp } from '../../../support/renderApp';
import { advanceTime } from '../../../support/timers';

const CANCEL_ROUTE = 'POST /rides/ride-1/cancel';

function buildLateRide() {
  return buildAssignedRide({ freeCancellationUntil: buildTime(-60), cancellationFee: 30 });
}

async function openCancellation(ride, cancelReply = buildCancelledRide()) {
  const { server } = await renderApp({ ride });
  server.setReply(CANCEL_ROUTE, cancelReply);
  await pressButton('Cancel ride');
  return server;
}

describe('cancellation by the passenger', () => {
  it('states the fee that follows the free period', async () => {
    await renderApp({ ride: buildAssignedRide() });

    expect(await screen.findByText(/^Free to cancel until .*, then ₹30$/)).toBeOnTheScreen();
  });

  it('cancels for free without a reason', async () => {
    await openCancellation(buildAssignedRide());

    await pressButton('Yes, cancel ride');

    expect(await screen.findByText('Ride cancelled. You haven’t been charged.')).toBeOnTheScreen();
  });

  it('accepts no fee for a different driver after the free period', async () => {
    const server = await openCancellation(buildLateRide());

    fireEvent.press(screen.getByRole('radio', { name: 'Different driver or vehicle' }));
    await pressButton('Yes, cancel ride');

    await screen.findByText('Ride cancelled. You haven’t been charged.');
    expect(server.getRequests(CANCEL_ROUTE)[0].body).toEqual({
      reason: 'different_driver',
      acceptedFee: 0,
    });
  });

  it('warns the passenger not to board with a different driver', async () => {
    await openCancellation(buildAssignedRide());

    fireEvent.press(screen.getByRole('radio', { name: 'Different driver or vehicle' }));

    expect(screen.getByText(/^Don’t get in, and don’t share your code/)).toBeOnTheScreen();
  });

  it('sends no request when the passenger keeps the ride', async () => {
    const server = await openCancellation(buildAssignedRide());

    await pressButton('Keep my ride');

    expect(server.getRequests(CANCEL_ROUTE)).toEqual([]);
  });

  it('sends the selected reason and the displayed fee', async () => {
    const server = await openCancellation(buildLateRide());

    fireEvent.press(screen.getByRole('radio', { name: 'The wait is too long' }));
    await pressButton('Cancel with ₹30 fee');
    await screen.findByRole('tab', { name: 'Home' });

    expect(server.getRequests(CANCEL_ROUTE)[0].body).toEqual({
      reason: 'long_wait',
      acceptedFee: 30,
    });
  });

  it('confirms the fee that was charged', async () => {
    await openCancellation(buildLateRide(), buildCancelledRide({ cancellationFee: 30 }));

    await pressButton('Cancel with ₹30 fee');

    expect(
      await screen.findByText('Ride cancelled. ₹30 will be added to your next ride.'),
    ).toBeOnTheScreen();
  });

  it('shows no fee after the free period when the server waives it', async () => {
    await openCancellation(buildAssignedRide({ freeCancellationUntil: buildTime(-600) }));

    expect(await screen.findByText('You won’t be charged.')).toBeOnTheScreen();
  });

  it('fetches the fee for the distance driven when the sheet opens', async () => {
    const { server } = await renderApp({ ride: buildStartedRide({ cancellationFee: 30 }) });
    await screen.findByText('Lakshmi Devi');
    server.setRide(buildStartedRide({ cancellationFee: 96 }));

    await pressButton('Cancel ride');

    expect(await screen.findByRole('button', { name: 'Cancel with ₹96 fee' })).toBeOnTheScreen();
  });

  it('requires a new confirmation when the fee has increased', async () => {
    const errorReply = new ErrorReply(409, 'fee_changed', { fee: 30 });
    const server = await openCancellation(buildAssignedRide(), errorReply);
    server.setReply('GET /rides/ride-1', failConnection);

    await pressButton('Yes, cancel ride');

    expect(await screen.findByRole('button', { name: 'Cancel with ₹30 fee' })).toBeOnTheScreen();
    expect(screen.getByRole('alert', { name: /^The fee has changed/ })).toBeOnTheScreen();
  });

  it('requires confirmation of the fee on reconnection after the free period', async () => {
    const ride = buildAssignedRide({ freeCancellationUntil: buildTime(5) });
    const server = await openCancellation(ride, failConnection);
    await pressButton('Yes, cancel ride');
    await screen.findByText(/couldn’t confirm/);

    server.setRide({ ...ride, cancellationFee: 30 });
    await server.closeSocket();
    await advanceTime(10_000);

    expect(screen.getByText(/couldn’t confirm/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Cancel with ₹30 fee' })).toBeOnTheScreen();
    expect(server.getRequests(CANCEL_ROUTE)).toHaveLength(1);
  });
});

describe('cancellation of a passenger’s ride by others', () => {
  it.each([
    ['no_woman_traveller', 'driver', /no woman traveller was at the pickup/],
    ['no_show', 'driver', /waited at the pickup but couldn’t find you/],
    ['other', 'driver', /Your driver had to cancel/],
    ['operations', 'system', /The Vahini team cancelled/],
  ])('explains cancelCause=%s', async (cancelCause, cancelledBy, expectedText) => {
    const { server } = await renderApp({ ride: buildAssignedRide() });

    await server.updateRide(buildCancelledRide({ cancelCause, cancelledBy }));

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });

  it('shows the reason for a replacement search', async () => {
    const { server } = await renderApp({ ride: buildAssignedRide() });
    server.setRide(
      buildCancelledRide({ cancelCause: 'driver_unresponsive', cancelledBy: 'system' }),
    );

    await server.updateRide(buildRide({ id: 'ride-2', previousRideId: 'ride-1' }));

    expect(
      await screen.findByText(/^We lost contact with your driver.*same fare/),
    ).toBeOnTheScreen();
  });

  it('announces the new driver and code when the replacement search is matched', async () => {
    await renderApp({ ride: buildAssignedRide({ previousRideId: 'ride-0' }) });

    expect(await screen.findByText('You have a new driver and a new ride code.')).toBeOnTheScreen();
  });
});
