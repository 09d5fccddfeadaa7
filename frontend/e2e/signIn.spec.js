import { randomInt } from 'node:crypto';

import { expect, test } from './support/fixtures';
import { getButton, signInWithCode } from './support/pages';

async function signOut(page) {
  await page.getByRole('tab', { name: 'Profile' }).click();
  await getButton(page, 'Sign out').click();
  await getButton(page, 'Yes, sign out').click();
}

test('acceptance check 1: a new passenger signs in and has no rides', async ({ api, openApp }) => {
  const page = await openApp();

  await signInWithCode(page, api, `+9190001${randomInt(10_000, 100_000)}`);
  await page.getByLabel('Full name').fill('Ananya Rao');
  await page.getByRole('radio', { name: 'I want to ride' }).click();
  await getButton(page, 'Continue').click();

  await expect(getButton(page, 'Where to?')).toBeVisible();
  await page.getByRole('tab', { name: 'Rides' }).click();
  await expect(page.getByText('No rides yet')).toBeVisible();
});

test('a test login survives a restart', async ({ openApp }) => {
  const page = await openApp();
  await getButton(page, 'Test passenger').click();
  await expect(page.getByRole('tab', { name: 'Home' })).toBeVisible();

  await page.reload();

  await expect(page.getByRole('tab', { name: 'Home' })).toBeVisible();
});

test('signing out revokes the session on the server', async ({ api, openApp }) => {
  const account = await api.createPassenger();
  const page = await openApp(account);

  await signOut(page);

  await expect(page.getByLabel('Mobile number')).toBeVisible();
  // The app revokes the session in the background.
  const fetchUser = () => api.requestJson('GET', '/me', { account });
  await expect(() => expect(fetchUser()).rejects.toThrow('status=401')).toPass();
});

test('the test logins return after a sign-out', async ({ api, openApp }) => {
  const page = await openApp(await api.createPassenger());

  await signOut(page);

  await expect(getButton(page, 'Test passenger')).toBeVisible();
});

test('a deletion whose response is lost is reported as done', async ({ api, openApp }) => {
  const page = await openApp(await api.createPassenger());
  await page.getByRole('tab', { name: 'Profile' }).click();
  await getButton(page, 'Delete account').click();
  await getButton(page, 'Delete my account').click();
  await page.route(
    '**/me',
    async (route) => {
      await route.fetch();
      await route.abort();
    },
    { times: 1 },
  );

  await getButton(page, 'Yes, delete it').click();

  await expect(page.getByText('Your account has been deleted.')).toBeVisible();
});
