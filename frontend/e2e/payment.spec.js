import { expect, test } from './support/fixtures';
import { getButton } from './support/pages';
import { answerSafetyCheck, createAcceptedRide, PICKUP } from './support/rides';

/** Opens both apps after a trip on which the vehicle did not move: it costs the minimum, ₹80. */
async function openCompletedRide({ api, openApp }) {
  const { passenger, driver, ride } = await createAcceptedRide(api);
  await api.postRideAction(driver, ride, 'arrive');
  await api.postRideAction(driver, ride, 'start', { code: ride.code });
  await api.postPing(driver, PICKUP);
  await api.postRideAction(driver, ride, 'complete');
  const passengerPage = await openApp(passenger);
  await answerSafetyCheck(passengerPage);
  return { passengerPage, driverPage: await openApp(driver, PICKUP) };
}

/** @param {'Succeed' | 'Fail'} outcome A button of the preview's fake UPI app. */
async function payByUpi(page, outcome) {
  await getButton(page, 'Pay by UPI').click();
  await getButton(page, 'Pay ₹80 by UPI').click();
  await getButton(page, outcome).click();
}

// Otherwise the fake bank could answer before a slow browser has opened the checkout.
test.beforeEach(({ api }) =>
  api.requestJson('PUT', '/dev/payment-outcome', { data: { outcome: 'stall' } }),
);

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
