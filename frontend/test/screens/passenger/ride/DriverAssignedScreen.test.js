import { screen } from '@testing-library/react-native';

import { disconnectServer } from '../../../support/connection';
import { buildAssignedRide, buildTime } from '../../../support/factories/index';
import { pressButton } from '../../../support/interactions';
import { renderApp } from '../../../support/renderApp';
import { simulateShortScreen } from '../../../support/screenSize';

function buildHalfwayPing() {
  const position = { lat: 12.9809, lng: 77.6412, heading: 180, at: buildTime(1) };
  return { type: 'driver.ping', rideId: 'ride-1', ...position };
}

async function renderAssignedRide(overrides) {
  const { server } = await renderApp({ ride: buildAssignedRide(overrides) });
  await screen.findByText('Lakshmi Devi');
  return server;
}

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

  it('shows the plate reminder once the driver has arrived', async () => {
    await renderAssignedRide({ status: 'arrived', freeCancellationUntil: null });

    expect(screen.getByText('Check the number plate before you get in.')).toBeOnTheScreen();
  });
});

describe('DriverAssignedScreen on a short screen', () => {
  simulateShortScreen();

  it('keeps the offline banner off the map', async () => {
    const server = await renderAssignedRide();

    await disconnectServer(server);

    expect(screen.queryByText('Check your connection')).not.toBeOnTheScreen();
  });

  it('checks the connection from the offline pill', async () => {
    const server = await renderAssignedRide();
    await disconnectServer(server);
    server.isReachable = true;

    await pressButton('No connection, Retry');

    expect(screen.queryByText('No connection')).not.toBeOnTheScreen();
  });
});
