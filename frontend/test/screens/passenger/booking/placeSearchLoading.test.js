import { screen } from '@testing-library/react-native';

import { createBookingServer, openPlaceSearch, typeDestination } from '../../../support/booking';
import { renderApp } from '../../../support/renderApp';

const createPendingReply = () => new Promise(() => {});

let server;

beforeEach(async () => {
  server = createBookingServer();
  await renderApp({ server });
  await openPlaceSearch();
});

it('shows loading above the previous results until the next arrive', async () => {
  await typeDestination('forum');
  await screen.findByRole('button', { name: /Forum Mall/ });
  server.setReply('GET /places', createPendingReply);

  await typeDestination('airport');

  expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: /Forum Mall/ })).toBeOnTheScreen();
});

it('shows no loading once the results match the text', async () => {
  await typeDestination('forum');

  await screen.findByRole('button', { name: /Forum Mall/ });

  expect(screen.queryByRole('progressbar')).not.toBeOnTheScreen();
});

it('does not report an earlier empty result for new text', async () => {
  server.setReply('GET /places', []);
  await typeDestination('zzz');
  await screen.findByText('No places found');
  server.setReply('GET /places', createPendingReply);

  await typeDestination('airport');

  expect(screen.queryByText('No places found')).not.toBeOnTheScreen();
});
