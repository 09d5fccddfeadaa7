import { screen, waitFor } from '@testing-library/react-native';

import { PassengerRow } from '../../../src/screens/driver/ride/PassengerRow';
import { getNewestPing } from '../../../src/services/tracking/tracking';
import { relaunchOffline } from '../../support/connection';
import { renderDriverApp } from '../../support/driver';
import {
  buildCompletedRide,
  buildStartedRide,
  buildTime,
  DROP,
  PICKUP,
} from '../../support/factories/index';
import { ErrorReply, failConnection } from '../../support/fakeServer';
import { pressButton, pressByText } from '../../support/interactions';
import { advanceTime } from '../../support/timers';

jest.mock('../../../src/screens/driver/ride/PassengerRow', () => ({
  PassengerRow: jest.fn(() => null),
}));

const COMPLETE_ROUTE = 'POST /rides/ride-1/complete';
const PENDING_END_TEXT = /^You ended the trip at/;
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
  it('ends at the drop with the driver’s final position', async () => {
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

  it('requires confirmation to end away from the drop', async () => {
    const { server } = await renderTrip({ location: { lat: 12.96, lng: 77.63 } });

    await pressButton('End trip');

    expect(await screen.findByText('End the trip here?')).toBeOnTheScreen();
    expect(server.getRequests(COMPLETE_ROUTE)).toEqual([]);
  });

  it('does not confirm cash on the second tap of a double tap', async () => {
    await renderTrip();

    await pressButton('End trip');

    expect(await screen.findByRole('button', { name: 'I received ₹125' })).toBeDisabled();
  });

  it('sends the time of the press with the older time of the last position', async () => {
    jest.setSystemTime(new Date('2027-01-05T10:00:00Z'));
    const { server, device } = await renderTrip();
    await device.location.stopUpdates();
    await advanceTime(60_000);

    await pressButton('End trip');

    await screen.findByText('Trip complete');
    expect(server.getRequests(COMPLETE_ROUTE)[0].body).toMatchObject({
      endedAt: expect.stringMatching(/^2027-01-05T10:01:0/),
      position: { at: expect.stringMatching(/^2027-01-05T10:00:0/) },
    });
  });
});

describe('pending end of a trip', () => {
  async function renderPendingEnd() {
    const app = await renderTrip({ replies: { [PINGS_ROUTE]: failConnection } });
    await pressButton('End trip');
    await screen.findByText(PENDING_END_TEXT);
    return app;
  }

  async function restoreConnection(server) {
    server.isReachable = true;
    server.setReply(PINGS_ROUTE, null);
    await advanceTime(5000);
  }

  it('is not sent until the pings are uploaded', async () => {
    const { server } = await renderPendingEnd();

    expect(server.getRequests(COMPLETE_ROUTE)).toEqual([]);
  });

  it('is sent on reconnection with the position of the press', async () => {
    const { server, device } = await renderPendingEnd();
    device.location.setPosition({ lat: 12.93, lng: 77.6 });
    await advanceTime(10_000);

    await restoreConnection(server);

    expect(server.getRequests(COMPLETE_ROUTE)).toMatchObject([
      { body: { position: { lat: 12.9346 } } },
    ]);
  });

  it('is sent on reconnection without any new position', async () => {
    const { server, device } = await renderPendingEnd();
    await device.location.stopUpdates();

    await restoreConnection(server);

    expect(screen.getByText('Trip complete')).toBeOnTheScreen();
  });

  it('is shown after a restart', async () => {
    await relaunchOffline(await renderPendingEnd());

    expect(await screen.findByText(PENDING_END_TEXT)).toBeOnTheScreen();
  });

  it('is sent after a restart with the position of the press', async () => {
    const app = await renderPendingEnd();
    app.device.location.setPosition({ lat: 12.93, lng: 77.6 });
    await relaunchOffline(app);

    await restoreConnection(app.server);

    expect(app.server.getRequests(COMPLETE_ROUTE)).toMatchObject([
      { body: { position: { lat: 12.9346 } } },
    ]);
  });

  it('is not sent once withdrawn', async () => {
    const { server } = await renderPendingEnd();

    await pressByText('Continue the trip instead');
    await restoreConnection(server);

    expect(server.getRequests(COMPLETE_ROUTE)).toEqual([]);
  });

  it('is discarded when the destination changes', async () => {
    const { server } = await renderPendingEnd();

    await server.updateRide(buildStartedRide({ version: 5, destinationChangedAt: buildTime(1) }));

    expect(await screen.findByRole('button', { name: 'End trip' })).toBeOnTheScreen();
  });

  it('is discarded when the server reports a changed destination', async () => {
    const { server } = await renderPendingEnd();
    server.setReply(COMPLETE_ROUTE, new ErrorReply(409, 'destination_changed'));

    server.setReply(PINGS_ROUTE, null);

    expect(await screen.findByText(/so the trip continues/)).toBeOnTheScreen();
    expect(screen.queryByText(PENDING_END_TEXT)).not.toBeOnTheScreen();
  });
});
