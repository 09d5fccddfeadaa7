import { expect, test } from './support/fixtures';
import { getButton } from './support/pages';
import { answerSafetyCheck, openRideOptions, POSITION } from './support/rides';

const MINUTE_MS = 60_000;
const PING_INTERVAL_S = 30;

/** Books the picker's default time, the earliest, so that the shared clock advances little. */
async function scheduleMini(page, api, passenger) {
  await getButton(page, 'Pickup time: Now').click();
  await getButton(page, 'Set pickup time').click();
  await openRideOptions(page);
  await page.getByRole('radio', { name: /^Mini/ }).click();
  await page.getByRole('checkbox', { name: 'A woman traveller will ride' }).click();
  await getButton(page, /^Schedule Mini/).click();
  await getButton(page, 'Done').click();
  await expect(getButton(page, /Looking for a driver/)).toBeVisible();
  const { items } = await api.requestJson('GET', '/scheduled-rides', { account: passenger });
  return items[0];
}

/** @param {'PUT' | 'DELETE'} method Reserves or withdraws. */
function requestReservation(api, method, driver, { id }) {
  return api.requestJson(method, `/driver/scheduled-rides/${id}/reservation`, { account: driver });
}

/** Advances in short steps, because a driver without recent pings loses the reservation. */
async function advanceClockWithPings(api, driver, durationS) {
  for (let elapsedS = 0; elapsedS < durationS; elapsedS += PING_INTERVAL_S) {
    await api.advanceClock(PING_INTERVAL_S);
    await api.postPing(driver, POSITION);
  }
}

async function acceptCurrentRide(api, { passenger, driver }) {
  const fetchRide = () => api.requestJson('GET', '/rides/current', { account: passenger });
  await expect.poll(fetchRide).not.toBeNull();
  const ride = await fetchRide();
  await api.acceptOffer(driver, ride);
  return fetchRide();
}

test('a ride booked ahead is reserved, dispatched and finished', async ({ api, openApp }) => {
  const passenger = await api.createPassenger();
  const driver = await api.createDriver({ name: 'Lakshmi Devi' });
  const page = await openApp(passenger, POSITION);
  const scheduledRide = await scheduleMini(page, api, passenger);

  await requestReservation(api, 'PUT', driver, scheduledRide);
  await expect(getButton(page, /Lakshmi will drive you/)).toBeVisible();

  // The driver must be online 20 minutes ahead; at the pickup, the ride starts 10 minutes ahead.
  await api.advanceClockTo(Date.parse(scheduledRide.pickupAt) - 21 * MINUTE_MS);
  await api.goOnline(driver, POSITION);
  await advanceClockWithPings(api, driver, 11 * 60);
  const ride = await acceptCurrentRide(api, { passenger, driver });
  await expect(page.getByText('Lakshmi Devi', { exact: true })).toBeVisible();

  await api.postRideAction(driver, ride, 'arrive');
  await api.postRideAction(driver, ride, 'start', { code: ride.code });
  await api.postRideAction(driver, ride, 'complete');
  await answerSafetyCheck(page);
  await page.getByRole('radio', { name: '5 stars' }).click();
  await page.getByRole('checkbox', { name: 'Make Lakshmi a regular driver' }).click();
  await getButton(page, /^Pay driver/).click();

  await expect(getButton(page, 'Where to?')).toBeVisible();
  await expect(getButton(page, /Lakshmi will drive you/)).toBeHidden();
  await page.getByRole('tab', { name: 'Profile' }).click();
  await expect(getButton(page, 'Remove Lakshmi')).toBeVisible();
});

test('a passenger is told of a withdrawal and cancels the ride', async ({ api, openApp }) => {
  const passenger = await api.createPassenger();
  const driver = await api.createDriver({ name: 'Lakshmi Devi' });
  const page = await openApp(passenger, POSITION);
  const scheduledRide = await scheduleMini(page, api, passenger);
  await requestReservation(api, 'PUT', driver, scheduledRide);
  await expect(getButton(page, /Lakshmi will drive you/)).toBeVisible();

  await requestReservation(api, 'DELETE', driver, scheduledRide);

  await expect(getButton(page, /Looking for a driver/)).toBeVisible();
  await expect.poll(() => api.waitForSms(passenger.user.phone)).toContain('no longer available');
  await getButton(page, /^Inbox/).click();
  await getButton(page, /Your driver can’t make it/).click();
  await getButton(page, 'Cancel ride').click();
  await getButton(page, 'Yes, cancel').click();
  await expect(page.getByText('Ride cancelled.')).toBeVisible();
});
