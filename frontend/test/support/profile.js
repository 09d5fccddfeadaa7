import { screen } from '@testing-library/react-native';

import { createBookingServer } from './booking';
import { enterText, pressButton, pressByRole } from './interactions';
import { renderApp } from './renderApp';

export async function openProfile(options) {
  const app = await renderApp(options);
  await pressByRole('tab', 'Profile');
  return app;
}

/** Opens the form that names a new saved place. */
export async function openPlaceForm() {
  await openProfile({ server: createBookingServer() });
  await pressButton(/Add a place/);
  await enterText('Address', 'forum');
  await pressButton(/Forum Mall/);
  await screen.findByLabelText('Name');
}
