import { expect, test } from './support/fixtures';
import { getButton, signInWithCode } from './support/pages';

async function openDriverQueue(page, queueName) {
  await page.getByRole('tab', { name: 'Drivers' }).click();
  await page.getByRole('radio', { name: queueName }).click();
}

test('a sign-in on a second phone needs a selfie, which operations confirms', async ({
  api,
  openApp,
}) => {
  const driver = await api.createDriver();
  const oldPage = await openApp(driver);
  await expect(oldPage.getByText('You’re offline')).toBeVisible();
  const newPage = await openApp();
  await signInWithCode(newPage, api, driver.user.phone);
  await expect(oldPage.getByText('You’re signed out on this phone')).toBeVisible();
  await expect(getButton(oldPage, /112/)).toBeVisible();

  await newPage.getByRole('switch', { name: 'Online' }).click();
  await getButton(newPage, 'Take selfie and go online').click();
  await expect(newPage.getByText('You’re online')).toBeVisible();

  const operatorPage = await openApp(await api.createOperator());
  await openDriverQueue(operatorPage, /^Selfies/);
  await getButton(operatorPage, 'Same person').click();
  await expect(operatorPage.getByText('No selfies to check')).toBeVisible();

  // releaseAccounts() does not know the second session, and later tests must not match this driver.
  await newPage.getByRole('switch', { name: 'Online' }).click();
  await expect(newPage.getByText('You’re offline')).toBeVisible();
});

test('an expired licence blocks going online until its renewal is approved', async ({
  api,
  openApp,
}) => {
  const driver = await api.createDriver();
  const operator = await api.createOperator();
  await api.requestJson('POST', `/ops/drivers/${driver.user.id}/approval`, {
    account: operator,
    data: {
      documentsReadable: true,
      selfieMatches: true,
      womanConfirmed: true,
      plateMatches: true,
      licenceValidUntil: '2020-03-31',
    },
  });
  const driverPage = await openApp(driver);
  const toggle = driverPage.getByRole('switch', { name: 'Online' });
  await toggle.click();
  // The notice on Home, and the toast of the refusal.
  await expect(driverPage.getByText(/^Driving licence has expired/)).toHaveCount(2);

  await driverPage.getByText('Renew now').click();
  await getButton(driverPage, 'Take photo').click();
  await getButton(driverPage, 'Send for review').click();
  await expect(driverPage.getByText('Sent for review.')).toBeVisible();

  const operatorPage = await openApp(operator);
  await openDriverQueue(operatorPage, /^Expiring/);
  await getButton(operatorPage, 'Review renewal').click();
  await operatorPage
    .getByLabel('New valid-until date')
    .fill(`31/03/${new Date().getFullYear() + 4}`);
  await getButton(operatorPage, 'Approve').click();
  await expect(driverPage.getByText(/^Driving licence has expired/)).toHaveCount(0);
  await toggle.click();

  await expect(driverPage.getByText('You’re online')).toBeVisible();
});
