import { expect, test } from './support/fixtures';
import { getButton } from './support/pages';
import {
  answerSafetyCheck,
  bookMini,
  createAcceptedRide,
  createStartedRide,
  openRideOptions,
  PICKUP,
} from './support/rides';

const TWO_KM_FROM_PICKUP = { lat: 12.9899, lng: 77.6412 };

async function goOnline(page) {
  await page.getByRole('switch', { name: 'Online' }).click();
  await expect(page.getByText('You’re online')).toBeVisible();
}

async function readRideCode(passengerPage) {
  const label = await passengerPage.getByLabel(/^Ride code/).getAttribute('aria-label');
  return label.replace(/\D/g, '');
}

async function enterRideCode(page, code) {
  await page.getByRole('textbox', { name: 'Ride code' }).fill(code);
  await getButton(page, 'Start trip').click();
}

async function endTripEarly(page) {
  await getButton(page, 'End trip').click();
  await getButton(page, 'Yes, end trip').click();
}

/** Opens a new passenger at PICKUP and a new driver, who goes online at `driverPosition`. */
async function openBothApps({ api, openApp }, driverPosition) {
  const [passenger, driver] = [await api.createPassenger(), await api.createDriver()];
  const driverPage = await openApp(driver, driverPosition);
  await goOnline(driverPage);
  const passengerPage = await openApp(passenger, PICKUP);
  return { passenger, driver, passengerPage, driverPage };
}

test('acceptance check 5: a Mini driver 2 km away accepts, and the passenger sees the driver name, plate and code', async ({
  api,
  openApp,
}) => {
  const { passenger, driver, passengerPage, driverPage } = await openBothApps(
    { api, openApp },
    TWO_KM_FROM_PICKUP,
  );
  await openRideOptions(passengerPage);
  await bookMini(passengerPage);
  await expect(driverPage.getByText('New request')).toBeVisible();

  await getButton(driverPage, 'Accept').click();

  await expect(passengerPage.getByText(driver.user.name, { exact: true })).toBeVisible();
  const ride = await api.requestJson('GET', '/rides/current', { account: passenger });
  const plateText = await passengerPage.getByLabel(/^Number plate/).textContent();
  expect(plateText.replaceAll(' ', '')).toBe(ride.driver.plate);
  expect(await readRideCode(passengerPage)).toBe(ride.code);
});

test('acceptance check 6: a wrong code shows an error, and the correct code starts the trip', async ({
  api,
  openApp,
}) => {
  const { driver, ride } = await createAcceptedRide(api);
  const wrongCode = String((Number(ride.code) + 1) % 10_000).padStart(4, '0');
  const page = await openApp(driver, PICKUP);
  await getButton(page, 'Arrived').click();

  await enterRideCode(page, wrongCode);
  await expect(page.getByRole('alert')).toHaveText(
    'That code didn’t match. Ask her to read it again. 4 attempts left.',
  );
  await enterRideCode(page, ride.code);

  await expect(getButton(page, 'End trip')).toBeVisible();
  expect(await api.requestJson('GET', `/rides/${ride.id}`, { account: driver })).toMatchObject({
    status: 'in_trip',
  });
});

test('a passenger and a driver complete a ride, from booking to History', async ({
  api,
  openApp,
}) => {
  const { passengerPage, driverPage } = await openBothApps({ api, openApp }, PICKUP);

  await openRideOptions(passengerPage);
  await bookMini(passengerPage);
  await getButton(driverPage, 'Accept').click();
  await getButton(driverPage, 'Arrived').click();
  await expect(passengerPage.getByText(/has arrived$/)).toBeVisible();
  await enterRideCode(driverPage, await readRideCode(passengerPage));
  await expect(passengerPage.getByRole('progressbar', { name: 'Trip progress' })).toBeVisible();
  // The vehicle has not moved, so the ride costs the minimum fare of a Mini.
  await endTripEarly(driverPage);
  await answerSafetyCheck(passengerPage);
  await passengerPage.getByRole('radio', { name: '5 stars' }).click();
  await getButton(passengerPage, 'Pay driver ₹80').click();
  await getButton(driverPage, 'I received ₹80').click();
  await passengerPage.getByRole('tab', { name: 'Rides' }).click();

  await expect(getButton(passengerPage, /Cubbon Park/)).toContainText('₹80');
  await expect(driverPage.getByText('Today’s earnings₹80')).toBeVisible();
  await expect(driverPage.getByText('Paid', { exact: true })).toBeVisible();
});

test('a driver who restarts the app during a trip returns to it', async ({ api, openApp }) => {
  const { driver, ride } = await createAcceptedRide(api);
  const page = await openApp(driver, PICKUP);
  await getButton(page, 'Arrived').click();
  await enterRideCode(page, ride.code);
  await expect(getButton(page, 'End trip')).toBeVisible();

  await page.reload();

  await expect(page.getByText('to Forum Mall')).toBeVisible();
});

test('a trip that is ended offline completes on reconnection', async ({ api, openApp }) => {
  const { driver } = await createStartedRide(api);
  const page = await openApp(driver, PICKUP);
  await expect(getButton(page, 'End trip')).toBeVisible();
  await page.route('**/driver/pings', (route) => route.abort());
  await endTripEarly(page);
  await expect(page.getByText(/^You ended the trip at/)).toBeVisible();
  await page.reload();
  await expect(page.getByText(/^You ended the trip at/)).toBeVisible();

  await page.unrouteAll();

  await expect(getButton(page, 'I received ₹80')).toBeVisible();
});

test('a passenger sends a position and cancels while the driver is offline', async ({
  api,
  openApp,
}) => {
  const { passenger } = await createStartedRide(api);
  const page = await openApp(passenger, PICKUP);
  const positionResponse = await page.waitForResponse(
    (response) =>
      response.url().endsWith('/passenger-position') && response.request().method() === 'PUT',
  );

  await getButton(page, 'Cancel ride').click();
  await getButton(page, /^Cancel with/).click();

  expect(positionResponse.status()).toBe(204);
  await expect(page.getByText(/^Ride cancelled/)).toBeVisible();
});

test('the driver is told when the passenger cancels', async ({ api, openApp }) => {
  const { passenger, driver, ride } = await createAcceptedRide(api);
  const page = await openApp(driver, PICKUP);
  await expect(getButton(page, 'Arrived')).toBeVisible();

  await api.postRideAction(passenger, ride, 'cancel');

  await expect(page.getByText(/cancelled the ride$/)).toBeVisible();
});
