import { expect, test } from './support/fixtures';
import { getSharedTripUrl } from './support/pages';
import { createAcceptedRide, createStartedRide, PICKUP, startTrip } from './support/rides';

const PASSENGER = { name: 'Ananya Rao' };

async function openSharedTrip({ api, page }, { passenger, ride }) {
  const link = await api.postRideAction(passenger, ride, 'share-links');
  await page.goto(getSharedTripUrl(link.url));
}

/** Raises SOS at `sosPath`, and opens the link in the SMS to the contact of `account`. */
async function openSosLink({ api, page }, account, sosPath, data = {}) {
  const emergencyContactPhone = account.user.phone.replace('+9198', '+9199');
  await api.requestJson('PATCH', '/me', { account, data: { emergencyContactPhone } });
  await api.requestJson('POST', sosPath, { account, data });
  await page.goto(getSharedTripUrl(await api.waitForSms(emergencyContactPhone)));
}

test('the shared page follows the ride without a reload', async ({ api, page }) => {
  const trip = await createAcceptedRide(api, PASSENGER);
  await openSharedTrip({ api, page }, trip);
  await expect(page.getByRole('heading')).toHaveText('Ananya is waiting for her ride');

  await startTrip(api, trip);

  await expect(page.getByRole('heading')).toHaveText('Ananya is on her way');
});

test('the shared page hides the map when the trip ends', async ({ api, page }) => {
  const trip = await createStartedRide(api, PASSENGER);
  await openSharedTrip({ api, page }, trip);
  const map = page.getByRole('img', { name: 'Map of the route and the vehicle' });
  await expect(map).toBeVisible();

  await api.postRideAction(trip.driver, trip.ride, 'complete');

  await expect(page.getByRole('heading')).toHaveText('Ananya’s trip has ended');
  await expect(map).toBeHidden();
});

test('the shared page gives the age of a stale position', async ({ api, page }) => {
  const trip = await createStartedRide(api);
  await api.postPing(trip.driver, PICKUP);
  await api.advanceClock(20);

  await openSharedTrip({ api, page }, trip);

  await expect(page.getByText(/^Last seen \d+s ago$/)).toBeVisible();
});

test('the shared page hides a driver who is being replaced', async ({ api, page }) => {
  const trip = await createAcceptedRide(api, PASSENGER);
  await openSharedTrip({ api, page }, trip);
  await expect(page.getByText('Verified woman driver')).toBeVisible();

  await api.postRideAction(trip.driver, trip.ride, 'cancel', { reason: 'vehicle_problem' });

  await expect(page.getByRole('heading')).toHaveText('Finding Ananya another driver');
  await expect(page.getByText('Ananya has no driver for this ride')).toBeVisible();
  await expect(page.getByText('Verified woman driver')).toBeHidden();
});

test('the SOS page says when SOS was pressed and what to do', async ({ api, page }) => {
  const trip = await createStartedRide(api, PASSENGER);

  await openSosLink({ api, page }, trip.passenger, `/rides/${trip.ride.id}/sos`);

  await expect(page.getByRole('heading', { level: 1 })).toHaveText('Ananya pressed SOS');
  await expect(page.getByText(/^At \d+:\d\d\s[ap]m, \d+s ago$/)).toBeVisible();
  await expect(page.getByText('Call Ananya now.')).toBeVisible();
  await expect(page.getByRole('link', { name: 'Call 112' })).toBeInViewport();
});

test('the SOS page labels the person and the vehicle, each with an age', async ({ api, page }) => {
  const trip = await createStartedRide(api, PASSENGER);
  const data = { position: { lat: 12.961, lng: 77.6387 } };

  await openSosLink({ api, page }, trip.passenger, `/rides/${trip.ride.id}/sos`, data);

  await expect(page.locator('#map .caption')).toHaveText([
    /^Ananya · \d+s ago$/,
    /^Vehicle · \d+s ago$/,
  ]);
  await expect(page.getByText('12.96100, 77.63870')).toBeVisible();
});

test('the SOS page names the pickup when the phone gave no position', async ({ api, page }) => {
  const trip = await createAcceptedRide(api, PASSENGER);

  await openSosLink({ api, page }, trip.passenger, `/rides/${trip.ride.id}/sos`);

  await expect(page.getByText('The ride’s pickup, not her phone’s position')).toBeVisible();
});

test('the SOS page hides its instructions once the sender is safe', async ({ api, page }) => {
  const trip = await createStartedRide(api, PASSENGER);
  await openSosLink({ api, page }, trip.passenger, `/rides/${trip.ride.id}/sos`);

  await api.requestJson('POST', '/safety/sos/safe', { account: trip.passenger });

  await expect(page.getByRole('heading')).toHaveText(['Ananya says she is safe now']);
});

test('the SOS page of a driver without a ride shows no stops', async ({ api, page }) => {
  const driver = await api.createDriver({ name: 'Lakshmi Gowda' });
  await api.goOnline(driver, PICKUP);

  await openSosLink({ api, page }, driver, '/driver/sos');

  await expect(page.getByRole('heading', { level: 1 })).toHaveText('Lakshmi pressed SOS');
  await expect(page.getByText('Destination', { exact: true })).toBeHidden();
});

test('a change of language keeps the trip', async ({ api, page }) => {
  await openSharedTrip({ api, page }, await createStartedRide(api, PASSENGER));

  await page.getByRole('link', { name: 'हिन्दी' }).click();

  await expect(page.getByRole('heading')).toHaveText('Ananya रास्ते में हैं');
});

test('the arrival time has a Hindi day period', async ({ api, page }) => {
  await openSharedTrip({ api, page }, await createStartedRide(api, PASSENGER));

  await page.getByRole('link', { name: 'हिन्दी' }).click();

  await expect(page.getByText(/\d:\d\d\s(पूर्वाह्न|अपराह्न)/)).toBeVisible();
});

test('the shared page keeps the trip while the connection is down', async ({ api, page }) => {
  await openSharedTrip({ api, page }, await createStartedRide(api, PASSENGER));
  await expect(page.getByRole('heading')).toHaveText('Ananya is on her way');

  await page.context().setOffline(true);

  await expect(page.getByRole('status')).toHaveText(/^Reconnecting/);
  await expect(page.getByRole('heading')).toHaveText('Ananya is on her way');
});

test('a reader changes the language of an expired link', async ({ page }) => {
  await page.goto(getSharedTripUrl('/trip?t=expired'));
  await expect(page.getByRole('heading')).toHaveText('This link is no longer active');

  await page.getByRole('link', { name: 'हिन्दी' }).click();

  await expect(page.getByRole('heading')).toHaveText('यह लिंक अब चालू नहीं है');
});

test('the shared page decodes the example of the polyline format', async ({ page }) => {
  await page.goto(getSharedTripUrl('/trip?t=expired'));

  const points = await page.evaluate(async (moduleUrl) => {
    const { decodePolyline } = await import(moduleUrl);
    return decodePolyline('_p~iF~ps|U_ulLnnqC_mqNvxq`@');
  }, '/trip-assets/streets.js');

  expect(points).toEqual([
    { lat: expect.closeTo(38.5, 5), lng: expect.closeTo(-120.2, 5) },
    { lat: expect.closeTo(40.7, 5), lng: expect.closeTo(-120.95, 5) },
    { lat: expect.closeTo(43.252, 5), lng: expect.closeTo(-126.453, 5) },
  ]);
});
