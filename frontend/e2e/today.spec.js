import { expect, test } from './support/fixtures';
import { getButton } from './support/pages';
import { createStartedRide } from './support/rides';

test('operations sees a trip in the figures and on the fleet map', async ({ api, openApp }) => {
  await createStartedRide(api);
  const page = await openApp(await api.createOperator());

  await page.getByRole('tab', { name: 'Today' }).click();

  await expect(page.getByRole('img', { name: /[1-9]\d* served/ }).first()).toBeVisible();
  await getButton(page, 'Open the fleet map').click();
  await expect(page.getByRole('button', { name: /^In trip · \d+$/ })).toBeVisible();
});
