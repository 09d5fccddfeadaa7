import { screen, userEvent } from '@testing-library/react-native';

import { createBookingServer } from '../../support/booking';
import { buildRide, buildSavedPlace, DROP, PICKUP } from '../../support/factories';
import { pressButton } from '../../support/interactions';
import { renderApp } from '../../support/renderApp';

it('books to a saved place in three taps from Home', async () => {
  const server = createBookingServer();
  server.setReply('GET /me/saved-places', [buildSavedPlace({ kind: 'work' })]);
  server.setReply('POST /rides', buildRide());
  await renderApp({ server });
  await screen.findByText(PICKUP.label);

  await pressButton(/^Work/);
  await userEvent.press(await screen.findByLabelText('A woman traveller will ride'));
  await pressButton(/^Book /);

  expect(await screen.findByText('Finding your driver')).toBeOnTheScreen();
  expect(server.getRequests('POST /quotes')[0].body.drop).toMatchObject(DROP);
});
