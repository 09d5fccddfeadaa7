import { test as baseTest, expect } from '@playwright/test';

import { createApi } from './api';

export { expect };

// Chromium answers a tel: link with a dialog that Playwright cannot close, and that blocks clicks.
function blockDiallerLinks() {
  window.navigation.addEventListener('navigate', (event) => {
    if (event.destination.url.startsWith('tel:')) {
      event.preventDefault();
    }
  });
}

export const test = baseTest.extend({
  api: async ({ request }, use) => {
    const api = createApi(request);
    await use(api);
    await api.releaseAccounts();
  },

  /**
   * `openApp(account, searchParams)` opens the preview in a browser context of its own and returns
   * the page. Without `account` it is a fresh install. An uncaught error in the app fails the test.
   */
  openApp: async ({ browser }, use) => {
    const contexts = [];
    const uncaughtErrors = [];

    await use(async (account, searchParams) => {
      const context = await browser.newContext();
      contexts.push(context);
      const page = await context.newPage();
      page.on('pageerror', (error) => uncaughtErrors.push(error.stack));
      await page.addInitScript(blockDiallerLinks);
      if (account) {
        await page.addInitScript(
          (token) => sessionStorage.setItem('sessionToken', token),
          account.token,
        );
      }
      const query = new URLSearchParams({ server: process.env.E2E_SERVER_URL, ...searchParams });
      await page.goto(`${process.env.E2E_PREVIEW_URL}/preview.html?${query}`);
      return page;
    });

    await Promise.all(contexts.map((context) => context.close()));
    expect(uncaughtErrors).toEqual([]);
  },
});
