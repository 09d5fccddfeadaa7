import { expect, test } from './support/fixtures';
import { getButton } from './support/pages';
import { bookMini, createAcceptedRide, openRideOptions, PICKUP, startTrip } from './support/rides';

/** Pings halfway, because a driver without a ping for 3 minutes is unassigned. */
async function advanceThreeMinutes(api, driver) {
  await api.advanceClock(90);
  await api.postPing(driver, PICKUP);
  await api.advanceClock(90);
  await api.postPing(driver, PICKUP);
}

async function completeCashRide(api, driver, ride) {
  await api.acceptOffer(driver, ride);
  await startTrip(api, { driver, ride });
  await api.postRideAction(driver, ride, 'complete');
  await api.postRideAction(driver, ride, 'cash-confirmation');
}

test('acceptance check 8: a cancellation 3 min after matching warns of a fee, which the next ride shows and settles', async ({
  api,
  openApp,
}) => {
  const { passenger, driver, ride } = await createAcceptedRide(api);
  await advanceThreeMinutes(api, driver);
  const page = await openApp(passenger, PICKUP);

  await getButton(page, 'Cancel ride').click();
  await expect(page.getByText('Cancellation fee₹30')).toBeVisible();
  await getButton(page, 'Cancel with ₹30 fee').click();
  await openRideOptions(page);
  await expect(getButton(page, /^Fee carried/)).toContainText('+ ₹30');
  await api.postPing(driver, PICKUP);
  await bookMini(page);
  await expect(page.getByText(/\+ ₹30 earlier fee$/)).toBeVisible();
  const nextRide = await api.requestJson('GET', '/rides/current', { account: passenger });
  await completeCashRide(api, driver, nextRide);

  const { fee } = await api.requestJson('GET', `/rides/${ride.id}`, { account: passenger });
  expect(fee).toMatchObject({ amount: 30, status: 'settled', settledOnRideId: nextRide.id });
});

test('acceptance check 9: No woman traveller cancels the ride with that reason, and the passenger is told', async ({
  api,
  openApp,
}) => {
  const { passenger, driver, ride } = await createAcceptedRide(api);
  const passengerPage = await openApp(passenger, PICKUP);
  const driverPage = await openApp(driver, PICKUP);
  await getButton(driverPage, 'Arrived').click();
  await expect(passengerPage.getByText(/has arrived$/)).toBeVisible();

  await getButton(driverPage, 'No woman traveller').click();
  await getButton(driverPage, 'Yes, cancel ride').click();

  await expect(passengerPage.getByText(/no woman traveller was at the pickup/)).toBeVisible();
  await expect(passengerPage.getByText('Cancellation fee₹30')).toBeVisible();
  expect(await api.requestJson('GET', `/rides/${ride.id}`, { account: passenger })).toMatchObject({
    status: 'cancelled',
    cancelReason: 'no_woman_traveller',
  });
});

test('the passenger sees a new search when the driver cancels', async ({ api, openApp }) => {
  const { passenger, driver, ride } = await createAcceptedRide(api);
  const page = await openApp(passenger, PICKUP);
  await expect(getButton(page, 'Cancel ride')).toBeVisible();

  await api.postRideAction(driver, ride, 'cancel', { reason: 'vehicle_problem' });

  await expect(
    page.getByText(/a problem with her vehicle. We’re finding you another/),
  ).toBeVisible();
});
