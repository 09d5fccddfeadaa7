import { screen } from '@testing-library/react-native';

import { createFakeLocation } from '../../../../dev/fakes/location';
import {
  buildAssignedRide,
  buildCancelledRide,
  buildStartedRide,
  buildTime,
  DROP,
  PICKUP,
} from '../../../support/factories/index';
import { pressButton } from '../../../support/interactions';
import { renderApp } from '../../../support/renderApp';
import { advanceTime } from '../../../support/timers';

const POSITION_ROUTE = 'PUT /rides/ride-1/passenger-position';
const CANCEL_ROUTE = 'POST /rides/ride-1/cancel';

async function renderRide({ buildRide = buildStartedRide, positionAgeS = 60, permission } = {}) {
  const driverPosition = {
    lat: PICKUP.lat,
    lng: PICKUP.lng,
    heading: 0,
    at: buildTime(-positionAgeS),
  };
  const { server } = await renderApp({
    ride: buildRide({ driverPosition }),
    device: { location: createFakeLocation({ ...DROP, permission }) },
  });
  await server.waitForSocket();
  await advanceTime(1000);
  return server;
}

describe('the passenger’s position', () => {
  it('is sent every 10 s while the driver’s is stale', async () => {
    const server = await renderRide();

    await advanceTime(10_000);

    expect(server.getRequests(POSITION_ROUTE)).toMatchObject([
      { body: { lat: 12.9346 } },
      { body: { lat: 12.9346 } },
    ]);
  });

  it('is not sent while the driver’s is fresh', async () => {
    const server = await renderRide({ positionAgeS: 0 });

    expect(server.getRequests(POSITION_ROUTE)).toEqual([]);
  });

  it('is not sent before the trip', async () => {
    const server = await renderRide({ buildRide: buildAssignedRide });

    expect(server.getRequests(POSITION_ROUTE)).toEqual([]);
  });

  it('is not sent without an earlier permission', async () => {
    const server = await renderRide({ permission: 'undetermined' });

    expect(server.getRequests(POSITION_ROUTE)).toEqual([]);
  });

  it('is sent with a cancellation', async () => {
    const server = await renderRide();
    server.setReply(CANCEL_ROUTE, buildCancelledRide());
    await pressButton('Cancel ride');

    await pressButton('Yes, cancel ride');

    expect(server.getRequests(CANCEL_ROUTE)).toMatchObject([
      { body: { position: { lat: 12.9346 } } },
    ]);
  });
});

describe('the cancellation sheet', () => {
  it('labels a fee that is based on an estimate', async () => {
    const server = await renderRide();
    server.setRide(buildStartedRide({ cancellationFee: 112, isDistanceEstimated: true }));

    await pressButton('Cancel ride');

    expect(await screen.findByText(/^Part of the distance is estimated/)).toBeOnTheScreen();
  });

  it('shows a fee that became free while it was open', async () => {
    const lateRide = buildAssignedRide({
      freeCancellationUntil: buildTime(-60),
      cancellationFee: 30,
    });
    const { server } = await renderApp({ ride: lateRide });
    await pressButton('Cancel ride');
    await screen.findByText('Cancel with ₹30 fee');

    server.setRide({ ...lateRide, cancellationFee: 0 });
    await advanceTime(10_000);

    expect(await screen.findByText('You won’t be charged.')).toBeOnTheScreen();
  });
});
