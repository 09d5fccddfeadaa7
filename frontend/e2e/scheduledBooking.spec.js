import { expect, test } from './support/fixtures';
import { getButton } from './support/pages';
import { openRideOptions, POSITION } from './support/rides';

test.use({ timezoneId: 'America/New_York' });

test('a passenger books a weekly ride in the service’s time zone', async ({ api, openApp }) => {
  const account = await api.createPassenger();
  const page = await openApp(account, POSITION);
  await getButton(page, 'Pickup time: Now').click();
  await page.getByRole('radiogroup', { name: 'Day' }).getByRole('radio').nth(2).click();
  await page.getByRole('radio', { name: '8 am', exact: true }).click();
  await page.getByRole('radio', { name: ':30' }).click();
  await page.getByRole('switch', { name: 'Repeat weekly' }).click();
  await getButton(page, 'Set pickup time').click();
  await openRideOptions(page);
  await page.getByRole('checkbox', { name: 'A woman traveller will ride' }).click();

  await getButton(page, /^Schedule Mini/).click();

  await expect(page.getByRole('heading', { name: /8:30\sam$/ })).toBeVisible();
  const { items } = await api.requestJson('GET', '/scheduled-rides', { account });
  expect(new Date(items[0].pickupAt).toISOString()).toContain('T03:00:00');
  expect(items[0].series.weekdays).toHaveLength(1);
});
