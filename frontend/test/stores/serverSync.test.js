import { screen, waitFor } from '@testing-library/react-native';

import { queryClient } from '../../src/services/api/queryClient';
import { useRideStore } from '../../src/stores/rideStore';
import { buildAssignedRide, buildRide, buildTime } from '../support/factories/index';
import { createFakeServer, failConnection } from '../support/fakeServer';
import { renderApp } from '../support/renderApp';
import { advanceTime } from '../support/timers';

const PLATE = 'KA 01 AB 1234';

function waitForRequests() {
  return waitFor(() => expect(queryClient.isFetching()).toBe(0));
}

async function renderSearch(server = createFakeServer()) {
  await renderApp({ server, ride: buildRide() });
  await waitFor(() => expect(server.sockets).not.toEqual([]));
  await waitForRequests();
  return server;
}

describe('startRideSync', () => {
  it('shows a change that was missed while the socket was down', async () => {
    const server = await renderSearch();
    await server.closeSocket();
    server.setRide(buildAssignedRide());

    await advanceTime(1500);

    expect(screen.getByText(PLATE)).toBeOnTheScreen();
  });

  it('shows the change that a ride.update event announces', async () => {
    const server = await renderSearch();

    await server.updateRide(buildAssignedRide());

    expect(await screen.findByText(PLATE)).toBeOnTheScreen();
  });

  it('polls on a network that blocks sockets', async () => {
    const server = createFakeServer();
    server.acceptsSockets = false;
    await renderSearch(server);
    server.setRide(buildAssignedRide());

    await advanceTime(5000);

    expect(await screen.findByText(PLATE)).toBeOnTheScreen();
  });

  it('retries a snapshot that failed after an event', async () => {
    const server = await renderSearch();
    server.setReply('GET /rides/current', failConnection);
    await server.emit({ type: 'ride.update', rideId: 'ride-1', status: 'arriving', version: 2 });
    await waitForRequests();
    server.setRide(buildAssignedRide());

    await advanceTime(5000);

    expect(await screen.findByText(PLATE)).toBeOnTheScreen();
  });

  it('ignores late events of a previous ride', async () => {
    const server = await renderSearch();
    await server.closeSocket();
    server.setRide(buildRide({ id: 'ride-1', version: 7, status: 'cancelled' }));
    server.setRide(buildAssignedRide({ id: 'ride-2' }));
    await screen.findByText(PLATE);

    await server.emit(
      { type: 'ride.update', rideId: 'ride-1', status: 'cancelled', version: 7 },
      { type: 'driver.ping', rideId: 'ride-1', lat: 13.2, lng: 77.7, heading: 0, at: buildTime(1) },
    );
    await waitForRequests();

    expect(screen.getByText(PLATE)).toBeOnTheScreen();
    expect(useRideStore.getState().driverPosition.lat).toBe(12.9899);
  });
});
