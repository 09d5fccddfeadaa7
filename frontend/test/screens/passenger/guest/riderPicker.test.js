import { screen } from '@testing-library/react-native';

import { useBookingStore } from '../../../../src/stores/bookingStore';
import { createBookingServer, openRideOptions } from '../../../support/booking';
import { GUEST } from '../../../support/factories/guest';
import { buildRide, buildUser } from '../../../support/factories/index';
import { enterText, pressButton, pressByRole } from '../../../support/interactions';
import { renderApp } from '../../../support/renderApp';

const BOOKING_ROUTE = 'POST /rides';

async function openGuestForm() {
  const server = createBookingServer();
  server.setReply(BOOKING_ROUTE, buildRide({ guest: GUEST }));
  await renderApp({ server, user: buildUser({ phone: '+919000000001' }) });
  await openRideOptions();
  await pressButton('Who is riding? For me');
  await pressByRole('radio', 'Another woman');
  return server;
}

async function submitGuest({ name = 'Kamala Rao', phone = '9845012345' } = {}) {
  await enterText('Her name', name);
  await enterText('Her mobile number', phone);
  await pressButton('Continue');
}

async function bookMini() {
  await pressByRole('checkbox', 'A woman traveller will ride');
  await pressButton(/^Book Mini/);
  await screen.findByText('Finding your driver');
}

describe('RiderPicker', () => {
  it.each(['098450-12345', '+91 98450 12345'])('books with %s in E.164 form', async (phone) => {
    const server = await openGuestForm();
    await submitGuest({ name: ' Kamala  Rao ', phone });

    await bookMini();

    expect(server.getRequests(BOOKING_ROUTE)).toMatchObject([
      { body: { guest: { name: 'Kamala Rao', phone: '+919845012345' } } },
    ]);
  });

  it('shows the first name of the guest', async () => {
    await openGuestForm();

    await submitGuest();

    expect(await screen.findByText('For Kamala')).toBeOnTheScreen();
  });

  it.each([
    [{ name: ' ' }, 'Enter her name.'],
    [{ phone: '98450' }, 'Enter a valid mobile number.'],
    [{ phone: '90000 00001' }, 'That’s your own number. Enter someone else’s.'],
  ])('rejects %j', async (fields, expectedMessage) => {
    await openGuestForm();

    await submitGuest(fields);

    expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
  });

  it('warns that the pickup follows the booker’s phone', async () => {
    await openGuestForm();

    expect(screen.getByText(/^The pickup is where you are/)).toBeOnTheScreen();
  });

  it('sends no guest after Me is selected', async () => {
    const server = await openGuestForm();
    await submitGuest();
    await pressButton('Who is riding? For Kamala');
    await pressByRole('radio', 'Me');

    await bookMini();

    expect(server.getRequests(BOOKING_ROUTE)[0].body.guest).toBeFalsy();
  });

  it('clears the guest for the next booking', async () => {
    await openGuestForm();
    await submitGuest();

    await bookMini();

    expect(useBookingStore.getState().guest).toBeNull();
  });
});
