import { fireEvent, screen } from '@testing-library/react-native';

import * as driverCardModule from '../../../src/components/ride/DriverCard';
import { buildAssignedRide, buildCancelledRide, buildTime } from '../../support/factories';
import { ErrorReply, failConnection } from '../../support/fakeServer';
import { renderApp } from '../../support/renderApp';
import { advanceTime } from '../../support/timers';

function buildHalfwayPing() {
  const position = { lat: 12.9809, lng: 77.6412, heading: 180, at: buildTime(1) };
  return { type: 'driver.ping', rideId: 'ride-1', ...position };
}

async function renderAssignedRide(overrides) {
  const { server } = await renderApp({ ride: buildAssignedRide(overrides) });
  await screen.findByText('Lakshmi Devi');
  return server;
}

function confirmCancellation() {
  fireEvent.press(screen.getByRole('button', { name: 'Cancel ride' }));
  fireEvent.press(screen.getByRole('button', { name: 'Yes, cancel ride' }));
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('DriverAssignedScreen', () => {
  it('shows the plate and the ride code', async () => {
    await renderAssignedRide();

    expect(screen.getByText('KA 01 AB 1234')).toBeOnTheScreen();
    expect(screen.getByLabelText('Ride code 4 8 2 1. Tell her at pickup.')).toBeOnTheScreen();
  });

  it('shortens the arrival time as the driver approaches', async () => {
    const server = await renderAssignedRide();

    await server.emit(buildHalfwayPing());

    expect(screen.getByText('Lakshmi is 3 min away')).toBeOnTheScreen();
  });

  it('does not render the driver card again for a ping', async () => {
    const driverCardSpy = jest.spyOn(driverCardModule, 'DriverCard');
    const server = await renderAssignedRide();
    await advanceTime(1000);
    const renderCount = driverCardSpy.mock.calls.length;

    await server.emit(buildHalfwayPing());

    expect(renderCount).toBeGreaterThan(0);
    expect(driverCardSpy).toHaveBeenCalledTimes(renderCount);
  });

  it('cancels the ride once she confirms', async () => {
    const server = await renderAssignedRide();
    server.setReply('POST /rides/ride-1/cancel', buildCancelledRide());

    confirmCancellation();

    expect(await screen.findByText('Ride cancelled. You haven’t been charged.')).toBeOnTheScreen();
  });

  it('sends nothing when she keeps the ride', async () => {
    const server = await renderAssignedRide();

    fireEvent.press(screen.getByRole('button', { name: 'Cancel ride' }));
    fireEvent.press(screen.getByRole('button', { name: 'Keep my ride' }));
    await advanceTime(1000);

    expect(server.getRequests('POST /rides/ride-1/cancel')).toEqual([]);
  });

  it('removes Cancel ride when the free period ends', async () => {
    await renderAssignedRide({ freeCancellationUntil: buildTime(5) });

    await advanceTime(6000);

    expect(screen.queryByRole('button', { name: 'Cancel ride' })).not.toBeOnTheScreen();
  });

  it('shows the reason when the server refuses the cancellation', async () => {
    const server = await renderAssignedRide();
    server.setReply('POST /rides/ride-1/cancel', new ErrorReply(409, 'cancellation_not_free'));

    confirmCancellation();

    expect(await screen.findByText('The free cancellation period has ended.')).toBeOnTheScreen();
  });

  it('does not resend an offline cancellation after reconnecting', async () => {
    const server = await renderAssignedRide();
    server.setReply('POST /rides/ride-1/cancel', failConnection);
    confirmCancellation();
    await screen.findByText(/We couldn’t send your cancellation/);

    await server.closeSocket();
    await advanceTime(10_000);

    expect(server.getRequests('POST /rides/ride-1/cancel')).toHaveLength(1);
  });

  it('reminds her to check the plate once the driver has arrived', async () => {
    await renderAssignedRide({ status: 'arrived', freeCancellationUntil: null });

    expect(screen.getByText('Check the number plate before you get in.')).toBeOnTheScreen();
  });
});
