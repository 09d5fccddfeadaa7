import { randomInt } from 'node:crypto';

import { expect, test } from './support/fixtures';
import { getButton } from './support/pages';
import { createCompletedRide, createStartedRide } from './support/rides';

test('operations completes a trip for less than its computed fare', async ({ api, openApp }) => {
  const firstName = `Passenger${randomInt(1e9)}`;
  const { passenger, ride } = await createStartedRide(api, { name: firstName });
  const page = await openApp(await api.createOperator());
  await page.getByRole('tab', { name: 'Rides' }).click();

  // The list also holds the rides of other tests, so select the innermost element with both.
  const card = page
    .locator('div')
    .filter({ hasText: firstName })
    .filter({ has: getButton(page, 'Complete trip') })
    .last();
  await getButton(card, 'Complete trip').click();
  await page.getByRole('textbox', { name: 'Fare to charge' }).fill('₹60');
  await getButton(page, 'Complete and charge, ₹60').click();

  await expect(page.getByText('Trip completed.')).toBeVisible();
  const completedRide = await api.requestJson('GET', `/rides/${ride.id}`, { account: passenger });
  expect(completedRide.totalAmount).toBe(60);
});

test('operations records the payment of an unpaid ride', async ({ api, openApp }) => {
  const name = `Passenger ${randomInt(1e9)}`;
  const { passenger, driver, ride } = await createCompletedRide(api, { name });
  await api.postRideAction(driver, ride, 'non-payment');
  const page = await openApp(await api.createOperator());
  await page.getByRole('tab', { name: 'Support' }).click();
  await page.getByRole('radio', { name: 'Accounts' }).click();
  await page.getByLabel('Search by name, phone or plate').fill(name);
  await page.getByRole('button', { name }).click();
  await getButton(page, 'Fees').click();

  await getButton(page, 'Record payment').click();
  await page.getByRole('textbox', { name: 'Bank reference' }).fill('401122334455');
  await getButton(page, 'Record ₹80 as paid').click();

  await expect(page.getByText('Payment recorded.')).toBeVisible();
  const fees = await api.requestJson('GET', '/fees', { account: passenger });
  expect(fees.items).toMatchObject([{ status: 'settled' }]);
});

test('operations sees a sample fare before a change of fares', async ({ api, openApp }) => {
  const page = await openApp(await api.createOperator());
  await getButton(page, 'Manage').click();
  await getButton(page, 'Fares').click();
  await getButton(page, 'Edit Mini fares').click();

  await page.getByRole('textbox', { name: 'Per kilometre' }).fill('120');
  await getButton(page, 'Review change').click();

  await expect(page.getByLabel('Before, ₹125')).toBeVisible();
  await expect(page.getByLabel('After, ₹665')).toBeVisible();
});

test('a driver is told that operations completed the trip', async ({ api, openApp }) => {
  const { driver, ride } = await createStartedRide(api);
  const page = await openApp(driver);
  const operator = await api.createOperator();

  await api.requestJson('POST', `/ops/rides/${ride.id}/completion`, { account: operator });

  await expect(page.getByText('The Vahini team ended this trip.')).toBeVisible();
});
