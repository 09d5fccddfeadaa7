import { randomInt } from 'node:crypto';

import { expect, test } from './support/fixtures';
import { getButton } from './support/pages';

test('operations adds a place that search then finds', async ({ api, openApp }) => {
  const name = `Zinnia ${randomInt(1e5)} Gate`;
  const page = await openApp(await api.createOperator());
  await getButton(page, 'Manage').click();
  await page.getByRole('button', { name: 'Places' }).click();

  await getButton(page, 'Add a place').click();
  await getButton(page, 'Use this spot').click();
  await page.getByRole('textbox', { name: 'Place name' }).fill(name);
  await getButton(page, 'Save place').click();
  await expect(getButton(page, `Remove ${name}`)).toBeVisible();

  await getButton(page, 'Add a place').click();
  await page.getByText('Search', { exact: true }).click();
  await page.getByLabel('Search nearby').fill(name.replace('Zinnia', 'zinia'));
  await page.getByRole('button', { name: new RegExp(`^${name}`) }).click();
  await getButton(page, 'Use this spot').click();
  await getButton(page, 'Cancel').click();

  // Removed, because it would name the pins of other tests.
  await getButton(page, 'Back').click();
  await getButton(page, `Remove ${name}`).click();
  await getButton(page, 'Remove place').click();
  await expect(getButton(page, `Remove ${name}`)).toBeHidden();
});
