import { screen } from '@testing-library/react-native';

import { createBookingServer, openPlaceSearch, typeDestination } from '../../support/booking';
import { buildConfig } from '../../support/factories/index';
import { renderApp } from '../../support/renderApp';

const CREDIT = '© OpenStreetMap contributors';

async function renderHome({ usesOpenStreetMap }) {
  const server = createBookingServer();
  server.setReply('GET /config', buildConfig({ usesOpenStreetMap }));
  await renderApp({ server });
  await screen.findByRole('button', { name: /Where to/ });
}

it('credits OpenStreetMap on the map when its data is in use', async () => {
  await renderHome({ usesOpenStreetMap: true });

  expect(await screen.findByText(CREDIT)).toBeOnTheScreen();
});

it('credits OpenStreetMap below search results', async () => {
  await renderHome({ usesOpenStreetMap: true });
  await openPlaceSearch();

  await typeDestination('forum');

  await screen.findByRole('button', { name: /Forum Mall/ });
  expect(screen.getByText(CREDIT)).toBeOnTheScreen();
});

it('shows no credit without an imported map', async () => {
  await renderHome({ usesOpenStreetMap: false });

  expect(screen.queryByText(CREDIT)).not.toBeOnTheScreen();
});
