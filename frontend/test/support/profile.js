import { screen } from '@testing-library/react-native';

import { createBookingServer } from './booking';
import { buildUser } from './factories/index';
import { enterText, pressButton, pressByRole } from './interactions';
import { renderApp } from './renderApp';

export async function openProfile(options) {
  const app = await renderApp(options);
  await pressByRole('tab', 'Profile');
  return app;
}

/** Makes `server` answer with the contacts that it is sent, each able to receive SMS. */
export function acceptContacts(server) {
  server.setReply('PUT /me/emergency-contacts', ({ body }) =>
    buildUser({ emergencyContacts: body.map((contact) => ({ ...contact, canReceiveSms: true })) }),
  );
}

export async function openContacts(emergencyContacts) {
  const app = await openProfile({ user: buildUser({ emergencyContacts }) });
  acceptContacts(app.server);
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
