import { screen } from '@testing-library/react-native';

import { KAVYA, LANDLINE_CONTACT, MEERA } from '../../support/factories/contacts';
import { enterText, pressButton, pressByRole } from '../../support/interactions';
import { openContacts } from '../../support/profile';

describe('night sharing', () => {
  it('asks for an emergency contact first', async () => {
    await openContacts([]);

    expect(await screen.findByText(/Add an emergency contact first/)).toBeOnTheScreen();
  });

  it('names the hours', async () => {
    await openContacts([MEERA]);

    expect(await screen.findByText(/From 9:00 pm to 6:00 am, we text/)).toBeOnTheScreen();
  });

  it('warns about an unreachable contact', async () => {
    await openContacts([LANDLINE_CONTACT]);

    expect(await screen.findByText(/We can’t text Meera your live link/)).toBeOnTheScreen();
  });

  it('is off for a new contact', async () => {
    await openContacts([{ ...MEERA, sharesNightTrips: true }]);
    await pressButton('Add another contact');
    await enterText('Contact’s name', 'Kavya');
    await enterText('Contact’s mobile number', '90000 12345');

    await pressButton('Save');

    expect(await screen.findByRole('switch', { name: 'Share with Kavya' })).not.toBeChecked();
  });

  it('turns on for the chosen contact only', async () => {
    await openContacts([MEERA, KAVYA]);

    await pressByRole('switch', 'Share with Kavya');

    await screen.findByRole('switch', { name: 'Share with Kavya', checked: true });
    expect(screen.getByRole('switch', { name: 'Share with Meera' })).not.toBeChecked();
  });
});
