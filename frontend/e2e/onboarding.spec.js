import { randomInt } from 'node:crypto';

import { expect, test } from './support/fixtures';
import { getButton, signInWithCode } from './support/pages';
import { DROP, PICKUP } from './support/rides';

async function signUpDriver(page, api, name) {
  await signInWithCode(page, api, `+9190002${randomInt(10_000, 100_000)}`);
  await page.getByLabel('Full name').fill(name);
  await page.getByRole('radio', { name: 'I want to drive' }).click();
  await getButton(page, 'Continue').click();
}

async function acceptNewPhoto(page) {
  await getButton(page, 'Take photo').click();
  await getButton(page, 'Use this photo').click();
}

async function submitApplication(page) {
  await getButton(page, 'Start verification').click();
  await acceptNewPhoto(page);
  await acceptNewPhoto(page);
  await acceptNewPhoto(page);
  await page.getByRole('radio', { name: 'Sedan' }).click();
  await page.getByRole('radio', { name: 'White' }).click();
  await page.getByLabel('Make and model').fill('Honda Amaze');
  await page.getByLabel('Number plate').fill(`ka 05 mn ${randomInt(1000, 10_000)}`);
  await getButton(page, 'Continue').click();
  await acceptNewPhoto(page);
  await getButton(page, 'Send for review').click();
}

async function rejectSelfie(page, name, reason) {
  await page.getByRole('tab', { name: 'Drivers' }).click();
  await getButton(page, new RegExp(name)).click();
  await getButton(page, 'Reject').click();
  await page.getByRole('checkbox', { name: 'Selfie', exact: true }).click();
  await page.getByRole('textbox', { name: 'Reason' }).fill(reason);
  await getButton(page, 'Reject application').click();
}

async function approveDriver(page, rowText) {
  await page.getByRole('tab', { name: 'Drivers' }).click();
  await getButton(page, new RegExp(rowText)).click();
  await page.getByRole('checkbox', { name: 'Documents are readable' }).click();
  await page.getByRole('checkbox', { name: 'Selfie matches licence and ID' }).click();
  await page.getByRole('checkbox', { name: 'ID shows a woman' }).click();
  await page.getByRole('checkbox', { name: 'Plate matches registration' }).click();
  await getButton(page, 'Approve').click();
}

test('acceptance check 2: the toggle works only after operations approves the driver', async ({
  api,
  openApp,
}) => {
  const driver = await api.createDriver({ verification: 'pending' });
  const { vehicle } = await api.requestJson('GET', '/driver/profile', { account: driver });
  const driverPage = await openApp(driver);
  const toggle = driverPage.getByRole('switch', { name: 'Online' });
  await expect(toggle).toBeDisabled();

  await approveDriver(await openApp(await api.createOperator()), vehicle.plate.slice(-4));
  await toggle.click();

  await expect(driverPage.getByText('You’re online')).toBeVisible();
});

test('a new driver is rejected, resubmits, is approved and gets an offer', async ({
  api,
  openApp,
}) => {
  const driverPage = await openApp(undefined, PICKUP);
  const operatorPage = await openApp(await api.createOperator());
  await signUpDriver(driverPage, api, 'Kaveri Gowda');
  await submitApplication(driverPage);
  await expect(driverPage.getByText('We’re checking your documents')).toBeVisible();

  await rejectSelfie(operatorPage, 'Kaveri Gowda', 'The selfie is too dark.');
  await expect(driverPage.getByText('The selfie is too dark.')).toBeVisible();
  await getButton(driverPage, 'Fix and send again').click();
  await acceptNewPhoto(driverPage);
  await getButton(driverPage, 'Send for review').click();

  await approveDriver(operatorPage, 'Kaveri Gowda');
  await expect(driverPage.getByText('You’re approved')).toBeVisible();
  await driverPage.getByRole('switch', { name: 'Online' }).click();
  await api.bookRide(await api.createPassenger(), {
    pickup: PICKUP,
    drop: DROP,
    rideType: 'sedan',
  });

  await expect(driverPage.getByText('New request')).toBeVisible();
});

test('a withdrawn approval reaches the driver and can be reversed', async ({ api, openApp }) => {
  const driver = await api.createDriver();
  const { vehicle } = await api.requestJson('GET', '/driver/profile', { account: driver });
  const plateDigits = vehicle.plate.slice(-4);
  const driverPage = await openApp(driver);
  const operator = await api.createOperator();
  await api.requestJson('POST', `/ops/drivers/${driver.user.id}/rejection`, {
    account: operator,
    data: { reason: 'The licence has expired.', parts: ['licence'] },
  });
  await expect(driverPage.getByText('Your approval was withdrawn').first()).toBeVisible();
  const operatorPage = await openApp(operator);
  await operatorPage.getByRole('tab', { name: 'Drivers' }).click();
  await operatorPage.getByText('Rejected', { exact: true }).click();

  await approveDriver(operatorPage, plateDigits);

  await expect(driverPage.getByRole('switch', { name: 'Online' })).toBeEnabled();
});
