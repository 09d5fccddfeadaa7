import { screen } from '@testing-library/react-native';

import { ErrorReply, failConnection } from '../../support/fakeServer';
import { pressButton } from '../../support/interactions';
import { openProfile } from '../../support/profile';
import { advancePastPressGuard } from '../../support/timers';

let server;
let device;

beforeEach(async () => {
  ({ server, device } = await openProfile());
});

async function deleteAccount() {
  await pressButton('Delete account');
  await pressButton('Delete my account');
  await pressButton('Yes, delete it');
}

it('removes the session from the phone', async () => {
  server.setReply('DELETE /me', null);

  await deleteAccount();

  expect(await screen.findByText('Your account has been deleted.')).toBeOnTheScreen();
  expect(await device.secureStorage.getItem('sessionToken')).toBeNull();
});

it('explains a blocker and disables deletion', async () => {
  server.setReply('GET /me/deletion-blockers', { blockers: ['unpaid_ride'] });

  await pressButton('Delete account');

  expect(await screen.findByText(/A ride hasn’t been paid yet/)).toBeOnTheScreen();
  await advancePastPressGuard();
  expect(screen.getByRole('button', { name: 'Delete my account' })).toBeDisabled();
});

it('explains a blocker that appears after the screen has opened', async () => {
  server.setReply('DELETE /me', () => {
    server.setReply('GET /me/deletion-blockers', { blockers: ['active_ride'] });
    return new ErrorReply(409, 'deletion_blocked');
  });

  await deleteAccount();

  expect(await screen.findByText(/You have a ride in progress/)).toBeOnTheScreen();
});

it('keeps the session when the request fails', async () => {
  server.setReply('DELETE /me', failConnection);

  await deleteAccount();

  expect(await screen.findByText(/couldn’t confirm/)).toBeOnTheScreen();
  expect(await device.secureStorage.getItem('sessionToken')).toBe('session-token');
});

it('reports a deletion whose response was lost', async () => {
  server.setReply('DELETE /me', failConnection);
  server.setReply('GET /me', new ErrorReply(401, 'unauthenticated'));

  await deleteAccount();

  expect(await screen.findByText('Your account has been deleted.')).toBeOnTheScreen();
});
