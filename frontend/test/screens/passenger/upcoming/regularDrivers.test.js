import { screen } from '@testing-library/react-native';

import { buildCompletedRide, buildPage, buildPayment } from '../../../support/factories/index';
import { buildRegularDriver } from '../../../support/factories/scheduling';
import { createFakeServer, ErrorReply, failConnection } from '../../../support/fakeServer';
import { pressButton, pressByRole } from '../../../support/interactions';
import { openProfile } from '../../../support/profile';
import { renderApp } from '../../../support/renderApp';

const LIST_ROUTE = 'GET /me/regular-drivers';
const ADD_ROUTE = 'POST /me/regular-drivers';
const ADD_LABEL = 'Make Lakshmi a regular driver';

async function rateFiveStars() {
  const server = createFakeServer();
  server.setReply('PUT /rides/ride-1/rating', buildCompletedRide());
  server.setReply(ADD_ROUTE, buildRegularDriver());
  await renderApp({ server, ride: buildCompletedRide() });
  await pressByRole('radio', '5 stars');
  return server;
}

async function openRatedRide(stars) {
  const server = createFakeServer();
  const payment = buildPayment({ status: 'paid' });
  const ride = buildCompletedRide({ payment, rating: { stars, comment: null } });
  server.setReply('GET /rides', buildPage([ride]));
  await renderApp({ server, ride });
  await pressByRole('tab', 'Rides');
  await pressButton(/Forum Mall/);
  await screen.findByText('You rated');
  return server;
}

describe('a regular driver on Pay and rate', () => {
  it('is added with the rating when the box is checked', async () => {
    const server = await rateFiveStars();

    await pressByRole('checkbox', ADD_LABEL);
    await pressButton(/Pay driver/);

    await screen.findByText('Lakshmi is now a regular driver.');
    expect(server.getRequests(ADD_ROUTE)[0].body).toEqual({ rideId: 'ride-1' });
  });

  it('is not added when the box is unchecked', async () => {
    const server = await rateFiveStars();

    await pressButton(/Pay driver/);

    await screen.findByRole('tab', { name: 'Home' });
    expect(server.getRequests(ADD_ROUTE)).toEqual([]);
  });

  it('is not added after the rating is lowered to 3', async () => {
    const server = await rateFiveStars();
    await pressByRole('checkbox', ADD_LABEL);

    await pressByRole('radio', '3 stars');
    await pressButton(/Pay driver/);

    await screen.findByRole('tab', { name: 'Home' });
    expect(server.getRequests(ADD_ROUTE)).toEqual([]);
  });

  it('is named in the error when the addition gets no response', async () => {
    const server = await rateFiveStars();
    server.setReply(ADD_ROUTE, failConnection);

    await pressByRole('checkbox', ADD_LABEL);
    await pressButton(/Pay driver/);

    expect(await screen.findByText(/^We couldn’t confirm that Lakshmi/)).toBeOnTheScreen();
  });

  it('does not keep the screen open when the addition fails', async () => {
    const server = await rateFiveStars();
    server.setReply(ADD_ROUTE, new ErrorReply(500, 'internal_error'));

    await pressByRole('checkbox', ADD_LABEL);
    await pressButton(/Pay driver/);

    expect(await screen.findByRole('tab', { name: 'Home' })).toBeOnTheScreen();
  });
});

describe('a regular driver on Ride detail', () => {
  it('is added from a ride rated 4', async () => {
    const server = await openRatedRide(4);
    server.setReply(ADD_ROUTE, () => {
      server.setReply(LIST_ROUTE, [buildRegularDriver()]);
      return buildRegularDriver();
    });

    await pressButton(ADD_LABEL);

    expect(await screen.findByText('Lakshmi is one of your regular drivers')).toBeOnTheScreen();
  });

  it('is not offered for a ride rated 3', async () => {
    await openRatedRide(3);

    expect(screen.queryByRole('button', { name: ADD_LABEL })).toBeNull();
  });
});

describe('the regular drivers in Profile', () => {
  it('lose a driver after the removal is confirmed', async () => {
    const server = createFakeServer();
    server.setReply(LIST_ROUTE, [buildRegularDriver()]);
    server.setReply('DELETE /me/regular-drivers/driver-1', () => {
      server.setReply(LIST_ROUTE, []);
      return null;
    });
    await openProfile({ server });

    await pressButton('Remove Lakshmi');
    await pressButton('Remove');

    expect(await screen.findByText('No regular drivers yet')).toBeOnTheScreen();
  });
});
