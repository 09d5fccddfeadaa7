import { screen, waitFor } from '@testing-library/react-native';

import { PassengerRow } from '../../../src/screens/driver/ride/PassengerRow';
import { getNewestPing } from '../../../src/services/tracking';
import { renderDriverApp } from '../../support/driver';
import { buildCompletedRide, buildStartedRide, DROP, PICKUP } from '../../support/factories';
import { failConnection } from '../../support/fakeServer';
import { pressButton } from '../../support/interactions';
import { advanceTime } from '../../support/timers';

jest.mock('../../../src/screens/driver/ride/PassengerRow', () => ({
  PassengerRow: jest.fn(() => null),
}));

const COMPLETE_ROUTE = 'POST /rides/ride-1/complete';
const PINGS_ROUTE = 'POST /driver/pings';

async function renderTrip({ location = DROP, replies } = {}) {
  const app = await renderDriverApp({
    ride: buildStartedRide(),
    location,
    replies: { [COMPLETE_ROUTE]: buildCompletedRide(), ...replies },
  });
  await waitFor(() => expect(getNewestPing()).not.toBeNull());
  return app;
}

describe('trip', () => {
  it('ends at the drop with her final position', async () => {
    const { server } = await renderTrip();

    await pressButton('End trip');

    expect(await screen.findByText('Trip complete')).toBeOnTheScreen();
    expect(server.getRequests(COMPLETE_ROUTE)).toMatchObject([
      { body: { position: { lat: 12.9346, lng: 77.6113 } } },
    ]);
  });

  it('updates the distance on a ping without rendering the rest of the sheet', async () => {
    const { device } = await renderTrip({ location: PICKUP });
    await advanceTime(5000);
    PassengerRow.mockClear();

    device.location.setPosition(DROP);
    await advanceTime(6000);

    expect(screen.getByText('0 m left')).toBeOnTheScreen();
    expect(PassengerRow).not.toHaveBeenCalled();
  });

  it('asks before ending away from the drop', async () => {
    const { server } = await renderTrip({ location: { lat: 12.96, lng: 77.63 } });

    await pressButton('End trip');

    expect(await screen.findByText('End the trip here?')).toBeOnTheScreen();
    expect(server.getRequests(COMPLETE_ROUTE)).toEqual([]);
  });

  it('does not end until the server has her pings', async () => {
    const { server } = await renderTrip({ replies: { [PINGS_ROUTE]: failConnection } });

    await pressButton('End trip');

    expect(await screen.findByRole('alert', { name: /We can’t reach Vahini/ })).toBeOnTheScreen();
    expect(server.getRequests(COMPLETE_ROUTE)).toEqual([]);
  });

  it('keeps the first final position when she retries from farther on', async () => {
    const { server, device } = await renderTrip({ replies: { [PINGS_ROUTE]: failConnection } });
    await pressButton('End trip');
    await screen.findByRole('alert');
    device.location.setPosition({ lat: 12.93, lng: 77.6 });
    await waitFor(() => expect(getNewestPing().lat).toBe(12.93));
    server.setReply(PINGS_ROUTE, null);

    await pressButton('End trip');

    await screen.findByText('Trip complete');
    expect(server.getRequests(COMPLETE_ROUTE)).toMatchObject([
      { body: { position: { lat: 12.9346 } } },
    ]);
  });
});
