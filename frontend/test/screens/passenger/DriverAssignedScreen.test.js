import { screen } from '@testing-library/react-native';

import * as driverCardModule from '../../../src/components/ride/DriverCard';
import { buildAssignedRide, buildTime } from '../../support/factories';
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

  it('reminds her to check the plate once the driver has arrived', async () => {
    await renderAssignedRide({ status: 'arrived', freeCancellationUntil: null });

    expect(screen.getByText('Check the number plate before you get in.')).toBeOnTheScreen();
  });
});
