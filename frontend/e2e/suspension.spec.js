import { randomInt } from 'node:crypto';

import { expect, test } from './support/fixtures';
import { getButton } from './support/pages';
import { answerSafetyCheck, createCompletedRide, DROP, PICKUP } from './support/rides';

const SUSPENSION_REASON = 'Abusive language during a ride.';

async function reportPassenger(page) {
  await getButton(page, 'Report passenger').click();
  await page.getByRole('radio', { name: 'Harassment' }).click();
  await page.getByRole('textbox', { name: 'Tell us what happened' }).fill('She shouted at me.');
  await getButton(page, 'Send report').click();
  await expect(page.getByRole('radio', { name: 'Harassment' })).toBeHidden();
}

async function suspendFromReport(page, name) {
  await page.getByRole('tab', { name: 'Support' }).click();
  await page.getByRole('radio', { name: 'Reports' }).click();
  await page.getByRole('button', { name }).click();
  await getButton(page, 'Suspend account').click();
  await page.getByRole('textbox', { name: 'Reason' }).fill(SUSPENSION_REASON);
  await getButton(page, 'Suspend').click();
}

async function createFeltUnsafeCancellation(api, passenger) {
  const driver = await api.createDriver();
  await api.goOnline(driver, PICKUP);
  const ride = await api.bookRide(passenger, { pickup: PICKUP, drop: DROP });
  await api.acceptOffer(driver, ride);
  await api.postRideAction(driver, ride, 'cancel', { reason: 'felt_unsafe' });
  await api.requestJson('PUT', '/driver/availability', {
    account: driver,
    data: { online: false },
  });
}

test('acceptance check 11: a passenger suspended after a report sees the reason and cannot book', async ({
  api,
  openApp,
}) => {
  // The report queue also holds the reports of other tests.
  const name = `Passenger ${randomInt(1e9)}`;
  const { passenger, driver, ride } = await createCompletedRide(api, { name });
  await reportPassenger(await openApp(driver, PICKUP));
  await api.postRideAction(driver, ride, 'cash-confirmation');
  const passengerPage = await openApp(passenger, PICKUP);
  await answerSafetyCheck(passengerPage);
  await expect(getButton(passengerPage, 'Where to?')).toBeVisible();

  await suspendFromReport(await openApp(await api.createOperator()), name);

  await expect(passengerPage.getByText(SUSPENSION_REASON)).toBeVisible();
  await expect(getButton(passengerPage, 'Where to?')).toBeHidden();
  await expect(api.bookRide(passenger, { pickup: PICKUP, drop: DROP })).rejects.toThrow(
    'account_suspended',
  );
});

test('an operator finds an automatic suspension under To review and unsuspends the account', async ({
  api,
  openApp,
}) => {
  const name = `Passenger ${randomInt(1e9)}`;
  const passenger = await api.createPassenger({ name });
  await createFeltUnsafeCancellation(api, passenger);
  await createFeltUnsafeCancellation(api, passenger);
  const page = await openApp(await api.createOperator());
  await page.getByRole('tab', { name: 'Support' }).click();
  await page.getByRole('radio', { name: 'Accounts' }).click();
  await page.getByRole('button', { name: 'To review' }).click();
  await page.getByRole('button', { name }).click();

  await getButton(page, 'Lift suspension').click();
  await page.getByRole('textbox', { name: 'Reason' }).fill('Both drivers were mistaken.');
  await getButton(page, 'Restore account').click();

  await expect(getButton(page, 'Suspend account')).toBeVisible();
});
