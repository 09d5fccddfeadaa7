import { screen } from '@testing-library/react-native';

import { createFakeBattery } from '../../../dev/fakes/battery';
import { KAVYA, LANDLINE_CONTACT } from '../../support/factories/contacts';
import { buildStartedRide, buildUser } from '../../support/factories/index';
import { enterText, pressButton } from '../../support/interactions';
import { acceptContacts, openProfile } from '../../support/profile';
import { renderApp } from '../../support/renderApp';

const UNREACHABLE_CONTACT = { emergencyContacts: [KAVYA, LANDLINE_CONTACT] };
const WARNING = /Meera’s number can’t receive SMS/;

describe('an emergency contact that cannot receive SMS', () => {
  it.each(['passenger', 'driver'])("is reported on the %s's Home", async (role) => {
    await renderApp({ user: buildUser({ ...UNREACHABLE_CONTACT, role }) });

    expect(await screen.findByText(WARNING)).toBeOnTheScreen();
  });

  it('is reported in Profile', async () => {
    await openProfile({ user: buildUser(UNREACHABLE_CONTACT) });

    await screen.findByRole('button', { name: 'Change Meera' });
    expect(screen.getByText(WARNING)).toBeOnTheScreen();
  });

  it('is replaced from Home', async () => {
    const { server } = await renderApp({ user: buildUser(UNREACHABLE_CONTACT) });
    acceptContacts(server);
    await pressButton('Replace contact');
    await enterText('Contact’s mobile number', '90000 12345');

    await pressButton('Save');

    expect(await screen.findByText('Emergency contact saved')).toBeOnTheScreen();
    expect(screen.queryByText(WARNING)).not.toBeOnTheScreen();
  });

  it('is omitted from the low-battery offer', async () => {
    await renderApp({
      user: buildUser({ emergencyContacts: [LANDLINE_CONTACT] }),
      ride: buildStartedRide(),
      device: { battery: createFakeBattery({ percent: 10 }) },
    });

    await pressButton(/^Battery/);

    expect(await screen.findByRole('button', { name: 'Text me' })).toBeOnTheScreen();
  });
});
