import { screen } from '@testing-library/react-native';

import {
  createBookingServer,
  openPlaceSearch,
  openRideOptions,
  typeDestination,
} from '../../../support/booking';
import { DROP } from '../../../support/factories/index';
import { failConnection } from '../../../support/fakeServer';
import { enterText, pressButton } from '../../../support/interactions';
import { renderApp } from '../../../support/renderApp';

let server;

beforeEach(async () => {
  server = createBookingServer();
  await renderApp({ server });
});

it('fills the pickup with the current location', async () => {
  await openPlaceSearch();

  expect(await screen.findByLabelText('Pickup')).toHaveDisplayValue('12th Main Road');
});

it('lists each result with its area and distance', async () => {
  await openPlaceSearch();

  await typeDestination('forum');

  const result = await screen.findByRole('button', { name: /Forum Mall/ });
  expect(result).toHaveTextContent(/Koramangala5\.2 km/);
});

it('sends one trimmed query near the pickup after the debounce delay', async () => {
  await openPlaceSearch();

  await typeDestination('fo');
  await enterText('Destination', ' forum ');
  await screen.findByRole('button', { name: /Forum Mall/ });

  expect(server.getRequests('GET /places')).toMatchObject([
    { params: { q: 'forum', lat: 12.9719, lng: 77.6412 } },
  ]);
});

it('shows the empty state when no place matches', async () => {
  server.setReply('GET /places', []);
  await openPlaceSearch();

  await typeDestination('zzz');

  expect(await screen.findByText('No places found')).toBeOnTheScreen();
});

it('repeats a failed search with the typed text', async () => {
  server.setReply('GET /places', failConnection);
  await openPlaceSearch();
  await typeDestination('forum');
  await screen.findByText('Search isn’t working');
  server.setReply('GET /places', [{ ...DROP, distanceM: null }]);

  await pressButton('Try again');

  expect(await screen.findByRole('button', { name: /Forum Mall/ })).toBeOnTheScreen();
});

it('requests no quote while the pickup is only typed text', async () => {
  await openPlaceSearch();
  await enterText('Pickup', 'dom');
  await typeDestination('forum');

  await pressButton(/Forum Mall/);

  expect(await screen.findByRole('button', { name: 'Clear pickup' })).toBeOnTheScreen();
  expect(server.getRequests('POST /quotes')).toEqual([]);
});

it('keeps both stops on return from the ride options', async () => {
  await openRideOptions();

  await pressButton('Back');

  expect(await screen.findByLabelText('Pickup')).toHaveDisplayValue('12th Main Road');
  expect(screen.getByLabelText('Destination')).toHaveDisplayValue('Forum Mall');
});
