import { expect } from '@playwright/test';

export function getButton(page, name) {
  return page.getByRole('button', { name, exact: typeof name === 'string' });
}

export async function signInWithCode(page, api, phone) {
  await page.getByLabel('Mobile number').fill(phone);
  await getButton(page, 'Send code').click();
  await expect(page.getByText('Enter the 6-digit code')).toBeVisible();
  const [code] = (await api.waitForSms(phone)).match(/\d{6}/);
  await page.getByLabel('6-digit code').fill(code);
}

/** `text` holds a share link to the server's network address, so only its path and query are used. */
export function getSharedTripUrl(text) {
  return process.env.E2E_SERVER_URL + text.match(/\/trip\?t=[\w-]+/)[0];
}
