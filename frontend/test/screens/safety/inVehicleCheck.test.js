import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { createBookingServer, openRideOptions } from '../../support/booking';
import {
  buildAssignedRide,
  buildCancelledRide,
  buildRide,
  buildSafetyCheck,
  buildSafetyState,
} from '../../support/factories/index';
import { ErrorReply, failConnection } from '../../support/fakeServer';
import { pressButton, pressByRole } from '../../support/interactions';
import { renderApp } from '../../support/renderApp';
import { renderTrip } from '../../support/sos';

const ANSWER_ROUTE = 'POST /rides/ride-1/safety-checks/in-vehicle';
const QUESTION = 'Are you in this vehicle?';

function buildLeftPickupCheck() {
  return buildSafetyCheck({ trigger: 'left_pickup' });
}

async function renderCheck() {
  const { server } = await renderTrip({
    ride: buildAssignedRide({ status: 'arrived' }),
    safetyState: { check: buildLeftPickupCheck() },
  });
  server.setReply(ANSWER_ROUTE, () => server.setReply('GET /safety', buildSafetyState()));
  await screen.findByText(QUESTION);
  return server;
}

async function renderCancelledRide() {
  const server = await renderCheck();
  await server.updateRide(buildCancelledRide({ cancelledBy: 'driver' }));
  return server;
}

describe('the left_pickup check', () => {
  it('shows the plate', async () => {
    await renderCheck();

    expect(screen.getByText('KA 01 AB 1234')).toBeOnTheScreen();
  });

  it.each([
    ['Yes, I’m in it', true],
    ['No, I’m not', false],
  ])('sends "%s" as isInVehicle=%s', async (label, isInVehicle) => {
    const server = await renderCheck();

    await pressButton(label);

    expect(server.getRequests(ANSWER_ROUTE).map(({ body }) => body)).toEqual([{ isInVehicle }]);
  });

  it('shows after "Yes" that the safety team is alerted', async () => {
    await renderCheck();

    await pressButton('Yes, I’m in it');

    expect(await screen.findByRole('heading', { name: 'Safety team alerted' })).toBeOnTheScreen();
  });

  it('shows that the safety team is alerted after a lost response', async () => {
    const server = await renderCheck();
    server.setReply(ANSWER_ROUTE, () => {
      server.setReply('GET /safety', buildSafetyState());
      server.setReply(ANSWER_ROUTE, null);
      return failConnection();
    });

    await pressButton('Yes, I’m in it');

    expect(await screen.findByRole('heading', { name: 'Safety team alerted' })).toBeOnTheScreen();
  });

  it('stays open with an error when the answer is not saved', async () => {
    const server = await renderCheck();
    server.setReply(ANSWER_ROUTE, failConnection);

    await pressButton('Yes, I’m in it');

    await screen.findByRole('alert');
    expect(screen.getByText(QUESTION)).toBeOnTheScreen();
  });

  it('raises SOS in one press', async () => {
    jest.spyOn(Linking, 'openURL').mockResolvedValue();
    await renderCheck();

    await pressButton('I need help now');

    expect(await screen.findByText('Waiting for someone to see it')).toBeOnTheScreen();
  });

  it('reopens when a booking is rejected with safety_check_unanswered', async () => {
    const server = createBookingServer();
    server.setReply('GET /safety', buildSafetyState({ check: buildLeftPickupCheck() }));
    server.setReply('POST /rides', new ErrorReply(409, 'safety_check_unanswered'));
    await renderApp({ server });
    await pressButton('Close');
    await openRideOptions();
    await pressByRole('checkbox', 'A woman traveller will ride');

    await pressButton(/^Book Mini/);

    expect(await screen.findByText(QUESTION)).toBeOnTheScreen();
  });
});

describe('a ride cancelled before the answer', () => {
  it('shows that no new search has started', async () => {
    await renderCancelledRide();

    await pressButton('Close');

    expect(await screen.findByText(/^We haven’t started a new search/)).toBeOnTheScreen();
  });

  it('reopens the question', async () => {
    await renderCancelledRide();
    await pressButton('Close');

    await pressButton('Answer now');

    expect(screen.getByText(QUESTION)).toBeOnTheScreen();
  });

  it('shows the replacement search after "No"', async () => {
    const server = await renderCancelledRide();
    server.setRide(buildRide({ id: 'ride-2', previousRideId: 'ride-1' }));

    await pressButton('No, I’m not');

    expect(await screen.findByText('Finding your driver')).toBeOnTheScreen();
  });
});
