import { screen } from '@testing-library/react-native';

import { createFakeLocation } from '../../../../dev/fakes/location';
import {
  buildSlowReply,
  createBookingServer,
  openPlaceSearch,
  typeDestination,
} from '../../../support/booking';
import { buildRide, buildSavedPlace, DROP, PICKUP } from '../../../support/factories/index';
import { pressButton, pressByRole } from '../../../support/interactions';
import { renderApp } from '../../../support/renderApp';

let server;

beforeEach(() => {
  server = createBookingServer();
  server.setReply('GET /me/saved-places', [buildSavedPlace({ kind: 'work' })]);
});

it('books to a saved place in three taps from Home', async () => {
  server.setReply('POST /rides', buildRide());
  await renderApp({ server });
  await screen.findByText(PICKUP.label);

  await pressButton(/^Work/);
  await pressByRole('checkbox', 'A woman traveller will ride');
  await pressButton(/^Book Mini/);

  expect(await screen.findByText('Finding your driver')).toBeOnTheScreen();
  expect(server.getRequests('POST /quotes')[0].body.drop).toEqual({
    lat: 12.9346,
    lng: 77.6113,
    label: 'Forum Mall',
  });
});

it('quotes the trip to a recent place after one tap', async () => {
  server.setReply('GET /me/recent-places', [{ ...DROP, label: 'Lalbagh' }]);
  await renderApp({ server });
  await screen.findByText(PICKUP.label);

  await pressButton(/Lalbagh/);

  await screen.findByText('Choose a ride');
  expect(server.getRequests('POST /quotes')[0].body.drop.label).toBe('Lalbagh');
});

it('opens the ride options when the pickup loads after the tap', async () => {
  server.setReply('GET /places/nearest', buildSlowReply(PICKUP));
  await renderApp({ server });
  await screen.findByText('Finding address…');

  await pressButton(/^Work/);

  expect(await screen.findByText('Choose a ride')).toBeOnTheScreen();
});

it('prompts for the pickup when the current location is unknown', async () => {
  await renderApp({ server, device: { location: createFakeLocation({ permission: 'denied' }) } });

  await pressButton(/^Work/);

  expect(await screen.findByLabelText('Pickup')).toHaveDisplayValue('');
});

it.each(['', 'kor'])('offers a saved place for the search text "%s"', async (searchText) => {
  await renderApp({ server });
  await openPlaceSearch();
  await typeDestination(searchText);

  await pressButton(/^Work/);

  expect(await screen.findByText('Choose a ride')).toBeOnTheScreen();
});
