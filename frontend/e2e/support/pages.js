import { expect } from '@playwright/test';

export function getButton(page, name) {
  return page.getByRole('button', { name, exact: typeof name === 'string' });
}

export async function signInWithCode(page, api, phone) {
  await page.getByLabel('Mobile number').fill(phone);
  await page.getByRole('button', { name: 'Send code' }).click();
  await expect(page.getByText('Enter the 6-digit code')).toBeVisible();
  await page.getByLabel('6-digit code').fill(await api.readSignInCode(phone));
}
