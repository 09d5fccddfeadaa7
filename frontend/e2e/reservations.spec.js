import { randomInt } from 'node:crypto';

import { expect, test } from './support/fixtures';
import { getButton } from './support/pages';
import { DROP, PICKUP, POSITION } from './support/rides';

const MINUTE_MS = 60_000;
// No other flow schedules this type, so a driver's list holds only this file's ride.
const RIDE_TYPE = 'sedan';

async function scheduleRide(api, request, leadMinutes) {
  const name = `Passenger${randomInt(1e9)}`;
  const account = await api.createPassenger({ name });
  const health = await request.get(`${process.env.E2E_SERVER_URL}/health`);
  const pickupAt = new Date(Date.parse(health.headers()['server-time']) + leadMinutes * MINUTE_MS);
  const quote = await api.requestJson('POST', '/quotes', {
    account,
    data: { pickup: PICKUP, drop: DROP, pickupAt },
  });
  const ride = await api.requestJson('POST', '/scheduled-rides', {
    account,
    data: {
      quoteId: quote.id,
      rideType: RIDE_TYPE,
      paymentMethod: 'cash',
      womanTravellerConfirmed: true,
    },
  });
  return {
    name,
    fetchRide: () => api.requestJson('GET', `/scheduled-rides/${ride.id}`, { account }),
  };
}

async function reserveOpenRide(page) {
  await getButton(page, /Upcoming rides/).click();
  await getButton(page, /^Reserve, /).click();
  await getButton(page, 'Yes, reserve it').click();
  await expect(page.getByText('Ride reserved.')).toBeVisible();
}

test('an offline driver reserves a ride and withdraws', async ({ api, openApp, request }) => {
  const { fetchRide } = await scheduleRide(api, request, 24 * 60);
  const page = await openApp(await api.createDriver({ rideType: RIDE_TYPE }));
  await reserveOpenRide(page);
  expect(await fetchRide()).toMatchObject({ status: 'reserved' });

  await getButton(page, 'Reserved by you').click();
  await getButton(page, /^Withdraw, /).click();
  await getButton(page, 'Yes, withdraw').click();

  await expect(page.getByText('No reservations')).toBeVisible();
  expect(await fetchRide()).toMatchObject({ status: 'open', driver: null });
});

test('operations assigns a driver, whose Home shows the ride', async ({
  api,
  openApp,
  request,
}) => {
  const { name } = await scheduleRide(api, request, 90);
  const driverName = `Driver${randomInt(1e9)}`;
  const driverPage = await openApp(
    await api.createDriver({ name: driverName, rideType: RIDE_TYPE }),
  );
  const page = await openApp(await api.createOperator());
  await page.getByRole('tab', { name: 'Rides' }).click();
  await page.getByRole('radio', { name: /^Upcoming/ }).click();

  // The list also holds the rides of other tests, so select the innermost element with both.
  const card = page
    .locator('div')
    .filter({ hasText: name })
    .filter({ has: getButton(page, 'Assign a driver') })
    .last();
  await expect(card.getByText('No driver, within 2 hours')).toBeVisible();
  await getButton(card, 'Assign a driver').click();
  await page.getByRole('radio', { name: driverName }).click();
  await getButton(page, 'Assign this driver').click();

  await expect(page.getByText('Driver assigned.')).toBeVisible();
  await expect(driverPage.getByText(/^Be online by/)).toBeVisible();
});

test('the reserved driver is offered the ride with its booked time', async ({
  api,
  openApp,
  request,
}) => {
  await scheduleRide(api, request, 31);
  const driver = await api.createDriver({ rideType: RIDE_TYPE });
  const page = await openApp(driver);
  await reserveOpenRide(page);

  await api.advanceClock(9 * 60);
  await api.goOnline(driver, POSITION);
  await api.advanceClock(12 * 60);
  await api.postPing(driver, POSITION);

  await expect(page.getByText(/^Booked for/)).toBeVisible();
  await getButton(page, 'Accept').click();
  await expect(page.getByText(/^Pick up Passenger/)).toBeVisible();
  await expect(page.getByText(/^Booked for/)).toBeVisible();
});
