import { screen } from '@testing-library/react-native';

import { KAVYA, MEERA, RAVI } from '../../support/factories/contacts';
import { buildUser } from '../../support/factories/index';
import { ErrorReply, failConnection } from '../../support/fakeServer';
import { enterText, pressButton } from '../../support/interactions';
import { openContacts, openProfile } from '../../support/profile';

async function submitName(name) {
  await pressButton('Edit name');
  await enterText('Full name', name);
  await pressButton('Save');
}

async function submitContact(phone) {
  await pressButton(/^Add (a|another) contact/);
  await enterText('Contact’s name', 'Meera Rao');
  await enterText('Contact’s mobile number', phone);
  await pressButton('Save');
}

describe('name', () => {
  it('shows the saved name', async () => {
    const { server } = await openProfile();
    server.setReply('PATCH /me', ({ body }) => buildUser(body));

    await submitName(' Ananya  Iyer ');

    expect(await screen.findByRole('heading', { name: 'Ananya Iyer' })).toBeOnTheScreen();
  });

  it('rejects a name of one character', async () => {
    await openProfile();

    await submitName('A');

    expect(
      screen.getByText('Enter your name, in 2 to 50 characters, including a letter.'),
    ).toBeOnTheScreen();
  });

  it('explains a link in the name', async () => {
    const { server } = await openProfile();
    server.setReply('PATCH /me', new ErrorReply(422, 'link_in_name'));

    await submitName('example.com');

    expect(await screen.findByRole('alert')).toHaveTextContent(/web address/);
  });

  it('confirms a stored name whose response was lost', async () => {
    const { server } = await openProfile();
    server.setReply('PATCH /me', ({ body }) => {
      server.setReply('GET /me', buildUser(body));
      failConnection();
    });

    await submitName('Ananya Iyer');

    expect(await screen.findByText('Name saved')).toBeOnTheScreen();
  });

  it('keeps the typed name when saving fails', async () => {
    const { server } = await openProfile();
    server.setReply('PATCH /me', failConnection);

    await submitName('Ananya Iyer');

    expect(await screen.findByText(/We can’t reach Vahini/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Full name')).toHaveDisplayValue('Ananya Iyer');
  });
});

describe('emergency contact', () => {
  it('confirms a stored contact whose response was lost', async () => {
    const { server } = await openContacts([]);
    server.setReply('PUT /me/emergency-contacts', ({ body: [contact] }) => {
      const emergencyContacts = [{ ...contact, canReceiveSms: true }];
      server.setReply('GET /me', buildUser({ emergencyContacts }));
      failConnection();
    });

    await submitContact('9000012345');

    expect(await screen.findByText('Emergency contact saved')).toBeOnTheScreen();
  });

  it('reports a contact that the server did not store', async () => {
    const { server } = await openContacts([]);
    server.setReply('PUT /me/emergency-contacts', failConnection);

    await submitContact('9000012345');

    expect(await screen.findByText(/couldn’t confirm/)).toBeOnTheScreen();
  });

  it.each(['090000 12345', '९००००१२३४५'])('saves %s in the international form', async (phone) => {
    await openContacts([]);

    await submitContact(phone);

    expect(await screen.findByText('+91 90000 12345')).toBeOnTheScreen();
  });

  it.each([
    ['12345', 'Enter a valid mobile number.'],
    ['1800 425 1111', 'Enter a valid mobile number.'],
    ['9000000001', 'That’s your own number. Enter someone else’s.'],
  ])('rejects %s', async (phone, expectedMessage) => {
    await openProfile();

    await submitContact(phone);

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  });

  it('explains that a landline cannot receive SMS', async () => {
    const { server } = await openProfile();
    server.setReply('PUT /me/emergency-contacts', new ErrorReply(422, 'not_mobile_number'));

    await submitContact('080 2222 1111');

    expect(await screen.findByRole('alert')).toHaveTextContent(/can’t receive SMS/);
  });

  it('clears the server error when the number is edited', async () => {
    const { server } = await openProfile();
    server.setReply('PUT /me/emergency-contacts', new ErrorReply(422, 'not_mobile_number'));
    await submitContact('080 2222 1111');
    await screen.findByRole('alert');

    await enterText('Contact’s mobile number', '90000 12345');

    expect(screen.queryByRole('alert')).not.toBeOnTheScreen();
  });

  it('rejects the number of another contact', async () => {
    await openContacts([MEERA]);

    await submitContact('9000000009');

    expect(screen.getByText('That number is already one of your contacts.')).toBeOnTheScreen();
  });

  it('offers no fourth contact', async () => {
    await openContacts([MEERA, KAVYA, RAVI]);

    await screen.findByText('Ravi');
    expect(screen.queryByText('Add another contact')).not.toBeOnTheScreen();
  });

  it('edits only the chosen contact', async () => {
    await openContacts([MEERA, KAVYA]);
    await pressButton('Change Kavya');
    await enterText('Contact’s name', 'Amma');

    await pressButton('Save');

    expect(await screen.findByText('Amma')).toBeOnTheScreen();
    expect(screen.getByText('Meera')).toBeOnTheScreen();
  });

  it('removes only the chosen contact', async () => {
    await openContacts([MEERA, KAVYA]);
    await pressButton('Change Meera');

    await pressButton('Remove contact');

    await screen.findByText('Emergency contact removed');
    expect(screen.queryByText('Meera')).not.toBeOnTheScreen();
    expect(screen.getByText('Kavya')).toBeOnTheScreen();
  });
});
