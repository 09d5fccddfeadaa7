import { screen } from '@testing-library/react-native';

import { buildUser } from '../../support/factories';
import { pressByRole } from '../../support/interactions';
import { renderApp } from '../../support/renderApp';

const CONTACT = { emergencyContactName: 'Meera', emergencyContactPhone: '+919000000009' };
const name = 'Share night trips';

async function renderProfile(user) {
  const { server } = await renderApp({ user });
  await pressByRole('tab', 'Profile');
  return server;
}

describe('night sharing', () => {
  it('is disabled without an emergency contact', async () => {
    await renderProfile(buildUser());

    expect(await screen.findByRole('switch', { name })).toBeDisabled();
  });

  it('names the hours and the contact', async () => {
    await renderProfile(buildUser(CONTACT));

    expect(await screen.findByText(/From 9:00 pm to 6:00 am, we text Meera/)).toBeOnTheScreen();
  });

  it('turns on once the server has stored the choice', async () => {
    const server = await renderProfile(buildUser(CONTACT));
    server.setReply('PATCH /me', ({ body }) => buildUser({ ...CONTACT, ...body }));

    await pressByRole('switch', name);

    expect(await screen.findByRole('switch', { name, checked: true })).toBeOnTheScreen();
  });
});
