import { screen } from '@testing-library/react-native';

import { createFakeBattery } from '../../../dev/fakes/battery';
import { buildStartedRide, buildUser } from '../../support/factories/index';
import { enterText, pressButton } from '../../support/interactions';
import { openProfile } from '../../support/profile';
import { renderApp } from '../../support/renderApp';

const CONTACT = { emergencyContactName: 'Meera', emergencyContactPhone: '+918022221111' };
const UNREACHABLE_CONTACT = { ...CONTACT, canTextEmergencyContact: false };
const WARNING = /Meera’s number can’t receive SMS/;

describe('an emergency contact that cannot receive SMS', () => {
  it.each(['passenger', 'driver'])("is reported on the %s's Home", async (role) => {
    await renderApp({ user: buildUser({ ...UNREACHABLE_CONTACT, role }) });

    expect(await screen.findByText(WARNING)).toBeOnTheScreen();
  });

  it('is reported in Profile', async () => {
    await openProfile({ user: buildUser(UNREACHABLE_CONTACT) });

    await screen.findByRole('button', { name: 'Change' });
    expect(screen.getByText(WARNING)).toBeOnTheScreen();
  });

  it('is replaced from Home', async () => {
    const { server } = await renderApp({ user: buildUser(UNREACHABLE_CONTACT) });
    server.setReply('PATCH /me', ({ body }) =>
      buildUser({ ...body, canTextEmergencyContact: true }),
    );
    await pressButton('Replace contact');
    await enterText('Contact’s mobile number', '90000 12345');

    await pressButton('Save');

    expect(await screen.findByText('Emergency contact saved')).toBeOnTheScreen();
    expect(screen.queryByText(WARNING)).not.toBeOnTheScreen();
  });

  it('is omitted from the low-battery offer', async () => {
    await renderApp({
      user: buildUser(UNREACHABLE_CONTACT),
      ride: buildStartedRide(),
      device: { battery: createFakeBattery({ percent: 10 }) },
    });

    await pressButton(/^Battery/);

    expect(await screen.findByRole('button', { name: 'Text me' })).toBeOnTheScreen();
  });

  it('is not assumed for a user without canTextEmergencyContact', async () => {
    await openProfile({ user: buildUser(CONTACT) });

    await screen.findByRole('button', { name: 'Change' });
    expect(screen.queryByText(WARNING)).not.toBeOnTheScreen();
  });
});
