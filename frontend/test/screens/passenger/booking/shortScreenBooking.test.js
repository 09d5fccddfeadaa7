import { screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import { createBookingServer } from '../../../support/booking';
import { disconnectServer } from '../../../support/connection';
import { buildSavedPlace, PICKUP } from '../../../support/factories/index';
import { pressButton, pressByRole } from '../../../support/interactions';
import { renderApp } from '../../../support/renderApp';
import { advancePastPressGuard } from '../../../support/timers';

let server;

beforeAll(() => Dimensions.set({ window: { width: 360, height: 640, scale: 2, fontScale: 1 } }));

beforeEach(async () => {
  server = createBookingServer();
  server.setReply('GET /me/saved-places', [buildSavedPlace({ kind: 'work' })]);
  await renderApp({ server });
  await screen.findByText(PICKUP.label);
  await pressButton(/^Work/);
});

describe('ride options on a short screen', () => {
  it.each(['5.0 km', '15 min', 'Forum Mall'])('shows "%s" in the header', async (text) => {
    expect(await screen.findByText(text)).toBeOnTheScreen();
  });

  it('selects a ride type by its tile', async () => {
    await pressByRole('radio', /^Sedan/);

    expect(screen.getByRole('button', { name: 'Book Sedan, ₹180' })).toBeOnTheScreen();
  });

  it('disables Book without a connection', async () => {
    await pressByRole('checkbox', 'A woman traveller will ride');

    await disconnectServer(server);
    await advancePastPressGuard();

    expect(screen.getByRole('button', { name: /^Book Mini/ })).toBeDisabled();
  });
});
