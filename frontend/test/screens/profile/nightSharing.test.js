import { screen } from '@testing-library/react-native';

import { buildUser } from '../../support/factories/index';
import { enterText, pressButton, pressByRole } from '../../support/interactions';
import { openProfile } from '../../support/profile';

const CONTACT = { emergencyContactName: 'Meera', emergencyContactPhone: '+919000000009' };
const SWITCH_NAME = 'Share night trips';

describe('night sharing', () => {
  it('is disabled without an emergency contact', async () => {
    await openProfile({ user: buildUser() });

    expect(await screen.findByRole('switch', { name: SWITCH_NAME })).toBeDisabled();
  });

  it('names the hours and the contact', async () => {
    await openProfile({ user: buildUser(CONTACT) });

    expect(await screen.findByText(/From 9:00 pm to 6:00 am, we text Meera/)).toBeOnTheScreen();
  });

  it('omits the SMS description for an unreachable contact', async () => {
    await openProfile({ user: buildUser({ ...CONTACT, canTextEmergencyContact: false }) });

    expect(await screen.findByText(/We can’t text Meera your live link/)).toBeOnTheScreen();
  });

  it('is off for the contact that follows a removed one', async () => {
    const { server } = await openProfile({
      user: buildUser({ ...CONTACT, sharesNightTrips: true }),
    });
    server.setReply('PATCH /me', ({ body }) => buildUser({ ...body, sharesNightTrips: false }));
    await pressButton('Change');
    await pressButton('Remove contact');

    await pressButton('Add');
    await enterText('Contact’s name', 'Kavya');
    await enterText('Contact’s mobile number', '90000 12345');
    await pressButton('Save');

    await screen.findByText(/we text Kavya/);
    expect(screen.getByRole('switch', { name: SWITCH_NAME })).not.toBeChecked();
  });

  it('turns on once the server has stored the choice', async () => {
    const { server } = await openProfile({ user: buildUser(CONTACT) });
    server.setReply('PATCH /me', ({ body }) => buildUser({ ...CONTACT, ...body }));

    await pressByRole('switch', SWITCH_NAME);

    expect(
      await screen.findByRole('switch', { name: SWITCH_NAME, checked: true }),
    ).toBeOnTheScreen();
  });
});
