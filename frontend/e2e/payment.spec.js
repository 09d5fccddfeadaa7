import { expect, test } from './support/fixtures';
import { getButton } from './support/pages';
import { answerSafetyCheck, createCompletedRide, PICKUP } from './support/rides';

async function openCompletedRide({ api, openApp }) {
  const { passenger, driver } = await createCompletedRide(api);
  const passengerPage = await openApp(passenger);
  await answerSafetyCheck(passengerPage);
  return { passengerPage, driverPage: await openApp(driver, PICKUP) };
}

/** @param {'Succeed' | 'Fail' | 'Stall'} outcome A button of the preview's fake UPI app. */
async function payByUpi(page, outcome) {
  await getButton(page, 'Pay by UPI').click();
  await getButton(page, 'Pay ₹80 by UPI').click();
  await getButton(page, outcome).click();
}

test('acceptance check 10: a declined payment shows failed, and cash that the driver confirms shows paid', async ({
  api,
  openApp,
}) => {
  const { passengerPage, driverPage } = await openCompletedRide({ api, openApp });
  await payByUpi(passengerPage, 'Fail');
  await expect(passengerPage.getByText('Failed', { exact: true })).toBeVisible();

  await getButton(passengerPage, 'Pay in cash').click();
  await getButton(driverPage, 'I received ₹80').click();

  await expect(passengerPage.getByText('Paid', { exact: true })).toBeVisible();
});

test('a UPI payment that succeeds is confirmed on both phones', async ({ api, openApp }) => {
  const { passengerPage, driverPage } = await openCompletedRide({ api, openApp });

  await payByUpi(passengerPage, 'Succeed');

  await expect(passengerPage.getByText('Payment received. Thank you.')).toBeVisible();
  await expect(driverPage.getByText(/has paid$/)).toBeVisible();
});

test('Not paid frees the driver and gives the passenger an open fee', async ({ api, openApp }) => {
  const { passengerPage, driverPage } = await openCompletedRide({ api, openApp });

  await getButton(driverPage, 'Not paid').click();
  await getButton(driverPage, 'Yes, she hasn’t paid').click();

  await expect(driverPage.getByRole('switch', { name: 'Online' })).toBeVisible();
  await expect(passengerPage.getByText(/₹80 is now an open fee/)).toBeVisible();
});

test('the driver records cash after a failed UPI payment', async ({ api, openApp }) => {
  const { passengerPage, driverPage } = await openCompletedRide({ api, openApp });
  await payByUpi(passengerPage, 'Fail');

  await getButton(driverPage, 'She paid in cash').click();
  await getButton(driverPage, 'I received ₹80').click();

  await expect(driverPage.getByRole('switch', { name: 'Online' })).toBeVisible();
  await expect(passengerPage.getByText('Payment received. Thank you.')).toBeVisible();
});

test('Home leads back to Pay after a pending payment times out', async ({ api, openApp }) => {
  const { passengerPage } = await openCompletedRide({ api, openApp });
  await payByUpi(passengerPage, 'Stall');
  await getButton(passengerPage, 'Don’t wait').click();
  await api.advanceClock(360);

  await getButton(passengerPage, 'Pay now').click();
  await getButton(passengerPage, 'Try UPI again').click();
  await getButton(passengerPage, 'Succeed').click();

  await expect(passengerPage.getByText('Payment received. Thank you.')).toBeVisible();
});
