import { randomInt } from 'node:crypto';

import { expect, test } from './support/fixtures';
import { signInWithCode } from './support/pages';

test('acceptance check 1: a new passenger signs in and has no rides', async ({ api, openApp }) => {
  const page = await openApp();

  await signInWithCode(page, api, `+9190001${randomInt(10_000, 100_000)}`);
  await page.getByLabel('Full name').fill('Ananya Rao');
  await page.getByRole('radio', { name: 'I want to ride' }).click();
  await page.getByRole('button', { name: 'Continue' }).click();

  await expect(page.getByRole('button', { name: 'Where to?' })).toBeVisible();
  await page.getByRole('tab', { name: 'Rides' }).click();
  await expect(page.getByText('No rides yet')).toBeVisible();
});

test('a test login survives a restart', async ({ openApp }) => {
  const page = await openApp();
  await page.getByRole('button', { name: 'Test passenger' }).click();
  await expect(page.getByRole('tab', { name: 'Home' })).toBeVisible();

  await page.reload();

  await expect(page.getByRole('tab', { name: 'Home' })).toBeVisible();
});

test('signing out revokes the session on the server', async ({ api, openApp }) => {
  const account = await api.createPassenger();
  const page = await openApp(account);

  await page.getByRole('tab', { name: 'Profile' }).click();
  await page.getByRole('button', { name: 'Sign out' }).click();
  await page.getByRole('button', { name: 'Yes, sign out' }).click();

  await expect(page.getByLabel('Mobile number')).toBeVisible();
  await expect(api.requestJson('GET', '/me', { account })).rejects.toThrow('status=401');
});
