import { act, fireEvent, screen } from '@testing-library/react-native';

import { checkConnection } from '../../../../src/stores/connectionStore';
import { buildStartedRide, buildTime } from '../../../support/factories/index';
import { renderApp } from '../../../support/renderApp';
import { advanceTime } from '../../../support/timers';

const MIDPOINT = { lat: 12.95325, lng: 77.62625, heading: 200 };

async function renderTrip({ positionAgeS = 0 } = {}) {
  const driverPosition = { ...MIDPOINT, at: buildTime(-positionAgeS) };
  const { server } = await renderApp({ ride: buildStartedRide({ driverPosition }) });
  await screen.findByText('to Forum Mall');
  fireEvent(screen.getByTestId('phone-map'), 'mapReady', { nativeEvent: {} });
  return server;
}

describe('InTripScreen', () => {
  it('shows the distance left from the vehicle', async () => {
    await renderTrip();

    expect(screen.getByText('2.5 km left')).toBeOnTheScreen();
  });

  it('shows no last-seen label for a 14 s old position', async () => {
    await renderTrip();

    await advanceTime(14_000);

    expect(screen.queryByText(/Last seen/)).not.toBeOnTheScreen();
  });

  it('shows the age of a position older than 15 s', async () => {
    await renderTrip();

    await advanceTime(18_500);

    expect(screen.getByText('Last seen 18s ago')).toBeOnTheScreen();
  });

  it('shows a long age in minutes', async () => {
    await renderTrip({ positionAgeS: 300 });

    expect(await screen.findByText('Last seen 5 min ago')).toBeOnTheScreen();
  });

  it('removes the last-seen label when pings resume', async () => {
    const server = await renderTrip({ positionAgeS: 30 });
    await screen.findByText(/Last seen/);

    await server.emit({ type: 'driver.ping', rideId: 'ride-1', ...MIDPOINT, at: buildTime() });

    expect(screen.queryByText(/Last seen/)).not.toBeOnTheScreen();
  });

  it('attributes a stale position to the driver while the socket is open', async () => {
    await renderTrip({ positionAgeS: 30 });

    expect(await screen.findByText(/^Your driver’s phone seems to be offline/)).toBeOnTheScreen();
  });

  it('shows that it is reconnecting while the socket is closed', async () => {
    const server = await renderTrip({ positionAgeS: 30 });

    await server.closeSocket();

    expect(screen.getByText('Reconnecting. Showing the last known position.')).toBeOnTheScreen();
  });

  it('shows that it is reconnecting while offline, before the socket has timed out', async () => {
    const server = await renderTrip({ positionAgeS: 30 });
    server.isReachable = false;

    await act(checkConnection);

    expect(screen.getByText('Reconnecting. Showing the last known position.')).toBeOnTheScreen();
  });
});
