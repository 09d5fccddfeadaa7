import { expect, test } from '@playwright/test';

// Covers the search debounce, the sheet's animation and the map's camera move.
const SETTLE_TIME_MS = 1000;
const namePattern = new RegExp(process.env.GALLERY_FILTER ?? '');

test('captures the gallery', async ({ page, context }, { project }) => {
  const { insets, language, fontScale } = project.metadata;
  const devTools = await context.newCDPSession(page);
  await devTools.send('Emulation.setSafeAreaInsetsOverride', { insets });
  // Without Metro's sockets, saving a file does not reload the page in the middle of a run.
  await page.routeWebSocket(/\/(hot|message)/, () => {});
  await page.goto('/gallery.html');
  await page.waitForFunction(() => window.gallery);
  const stateNames = await page.evaluate(() => window.gallery.stateNames);

  for (const stateName of stateNames.filter((name) => namePattern.test(name))) {
    const showState = page.evaluate(
      ([name, options]) => window.gallery.showState(name, options),
      [stateName, { language, fontScale }],
    );
    await expect.soft(showState, stateName).resolves.toBeUndefined();
    await page.waitForTimeout(SETTLE_TIME_MS);
    await page.screenshot({ path: `captures/${project.name}/${stateName}.png` });
  }
});
