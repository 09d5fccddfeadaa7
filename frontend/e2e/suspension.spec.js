import { randomInt } from 'node:crypto';

import { expect, test } from './support/fixtures';

const PICKUP = { lat: 12.9719, lng: 77.6412, label: '12th Main Road' };
const DROP = { lat: 12.9763, lng: 77.5929, label: 'Cubbon Park' };
const SUSPENSION_REASON = 'Abusive language during a ride.';

async function completeRide(api, passenger, driver) {
  await api.goOnline(driver, PICKUP);
  const ride = await api.bookRide(passenger, { pickup: PICKUP, drop: DROP });
  await api.acceptOffer(driver, ride);
  await api.postRideAction(driver, ride, 'arrive');
  await api.postRideAction(driver, ride, 'start', { code: ride.code });
  await api.postRideAction(driver, ride, 'complete');
  return ride;
}

async function reportPassenger(page) {
  await page.getByRole('button', { name: 'Report passenger' }).click();
  await page.getByRole('radio', { name: 'Harassment' }).click();
  await page.getByRole('textbox', { name: 'Tell us what happened' }).fill('She shouted at me.');
  await page.getByRole('button', { name: 'Send report' }).click();
  await expect(page.getByText('Report sent.')).toBeVisible();
}

async function suspendFromReport(page, name) {
  await page.getByRole('tab', { name: 'Tickets' }).click();
  await page.getByRole('radio', { name: 'Reports' }).click();
  await page.getByRole('button', { name }).click();
  await page.getByRole('button', { name: 'Suspend account' }).click();
  await page.getByRole('textbox', { name: 'Reason' }).fill(SUSPENSION_REASON);
  await page.getByRole('button', { name: 'Suspend', exact: true }).click();
}

test('acceptance check 11: a passenger suspended after a report sees the reason and cannot book', async ({
  api,
  openApp,
}) => {
  // The report queue also holds the reports of other tests.
  const name = `Passenger ${randomInt(1e9)}`;
  const passenger = await api.createPassenger({ name });
  const driver = await api.createDriver();
  const ride = await completeRide(api, passenger, driver);
  await reportPassenger(await openApp(driver, PICKUP));
  await api.postRideAction(driver, ride, 'cash-confirmation');
  const passengerPage = await openApp(passenger, PICKUP);
  await expect(passengerPage.getByRole('button', { name: 'Where to?' })).toBeVisible();

  await suspendFromReport(await openApp(await api.createOperator()), name);

  await expect(passengerPage.getByText(SUSPENSION_REASON)).toBeVisible();
  await expect(passengerPage.getByRole('button', { name: 'Where to?' })).toBeHidden();
  await expect(api.bookRide(passenger, { pickup: PICKUP, drop: DROP })).rejects.toThrow(
    'account_suspended',
  );
});
