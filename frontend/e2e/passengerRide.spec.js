import { expect, test } from './support/fixtures';

const PICKUP = { lat: 12.9719, lng: 77.6412, label: '12th Main Road, Indiranagar' };
const DROP = { lat: 12.9346, lng: 77.6113, label: 'Forum Mall, Koramangala' };

async function startTrip(api) {
  const passenger = await api.createPassenger();
  const driver = await api.createDriver();
  await api.goOnline(driver, PICKUP);
  const ride = await api.bookRide(passenger, { pickup: PICKUP, drop: DROP });
  await api.acceptOffer(driver, ride);
  await api.postRideAction(driver, ride, 'arrive');
  await api.postRideAction(driver, ride, 'start', { code: ride.code });
  return { passenger, driver, ride };
}

test('acceptance check 7: the trip shows "Last seen" 15 s after the pings stop', async ({
  api,
  openApp,
}) => {
  const { passenger, driver } = await startTrip(api);
  const page = await openApp(passenger);
  const lastSeenLabel = page.getByText(/^Last seen \d+s ago$/);
  await expect(page.getByText('to Forum Mall, Koramangala')).toBeVisible();

  await api.postPing(driver, PICKUP);
  await expect(lastSeenLabel).toBeHidden();

  await expect(lastSeenLabel).toHaveText(/Last seen 1[5-9]s ago/, { timeout: 20_000 });
});

test('acceptance check 12: History lists a completed ride with its route, times and fare', async ({
  api,
  openApp,
}) => {
  const { passenger, driver, ride } = await startTrip(api);
  await api.postRideAction(driver, ride, 'complete');
  const { totalAmount } = await api.postRideAction(driver, ride, 'cash-confirmation');
  const page = await openApp(passenger);

  await page.getByRole('tab', { name: 'Rides' }).click();
  await page.getByRole('button', { name: /Forum Mall, Koramangala.*Paid/ }).click();

  const routeName = 'Map of the route from 12th Main Road, Indiranagar to Forum Mall, Koramangala';
  await expect(page.getByRole('img', { name: routeName })).toBeVisible();
  await expect(page.getByText(/^\d+:\d\d [ap]m$/)).toHaveCount(4);
  await expect(page.getByText(/^Base fare₹50$/)).toBeVisible();
  await expect(page.getByText(/^Distance, [\d.]+ km × ₹12$/)).toBeVisible();
  await expect(page.getByText(/^Time, [\d.]+ min × ₹1$/)).toBeVisible();
  await expect(page.getByText(new RegExp(`^Total.*Paid in cash₹${totalAmount}$`))).toBeVisible();
});

test('a restart during the trip returns to the trip', async ({ api, openApp }) => {
  const { passenger } = await startTrip(api);
  const page = await openApp(passenger);
  await expect(page.getByRole('progressbar', { name: 'Trip progress' })).toBeVisible();

  await page.reload();

  await expect(page.getByRole('progressbar', { name: 'Trip progress' })).toBeVisible();
});
