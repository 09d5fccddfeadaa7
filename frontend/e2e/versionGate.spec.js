import { expect, test } from './support/fixtures';
import { getButton } from './support/pages';

test('an app below minAppVersion asks for an update', async ({ api, openApp }) => {
  const page = await openApp(await api.createPassenger());
  await expect(getButton(page, 'Where to?')).toBeVisible();
  await page.route('**/config', async (route) => {
    const response = await route.fetch();
    await route.fulfill({
      response,
      json: { ...(await response.json()), minAppVersion: '99.0.0' },
    });
  });

  await page.reload();

  await expect(getButton(page, 'Update Vahini')).toBeVisible();
});
