import { expect, test } from './support/fixtures';
import { answerSafetyCheck, createStartedRide, PICKUP } from './support/rides';

test('acceptance check 7: the trip shows "Last seen" 15 s after the pings stop', async ({
  api,
  openApp,
}) => {
  const { passenger, driver } = await createStartedRide(api);
  const page = await openApp(passenger);
  const lastSeenLabel = page.getByText(/^Last seen \d+s ago$/);
  await expect(page.getByText('to Forum Mall')).toBeVisible();

  await api.postPing(driver, PICKUP);
  await expect(lastSeenLabel).toBeHidden();

  await expect(lastSeenLabel).toBeVisible({ timeout: 30_000 });
  const [ageS] = (await lastSeenLabel.textContent()).match(/\d+/);
  expect(Number(ageS)).toBeGreaterThanOrEqual(15);
});

test('acceptance check 12: History lists a completed ride with its route, times and fare', async ({
  api,
  openApp,
}) => {
  const { passenger, driver, ride } = await createStartedRide(api);
  await api.postRideAction(driver, ride, 'complete');
  const { totalAmount } = await api.postRideAction(driver, ride, 'cash-confirmation');
  const page = await openApp(passenger);

  await answerSafetyCheck(page);
  await page.getByRole('tab', { name: 'Rides' }).click();
  await page.getByRole('button', { name: /Forum Mall.*Paid/ }).click();

  const routeName = 'Map of the route from 12th Main Road to Forum Mall';
  await expect(page.getByRole('img', { name: routeName })).toBeVisible();
  await expect(page.getByText(/^\d+:\d\d [ap]m$/)).toHaveCount(4);
  await expect(page.getByText(/^Base fare₹50$/)).toBeVisible();
  await expect(page.getByText(/^Distance, [\d.]+ km × ₹12$/)).toBeVisible();
  await expect(page.getByText(/^Time, [\d.]+ min × ₹1$/)).toBeVisible();
  await expect(page.getByText(new RegExp(`^Total.*Paid in cash₹${totalAmount}$`))).toBeVisible();
});

test('a restart during the trip returns to the trip', async ({ api, openApp }) => {
  const { passenger } = await createStartedRide(api);
  const page = await openApp(passenger);
  await expect(page.getByRole('progressbar', { name: 'Trip progress' })).toBeVisible();

  await page.reload();

  await expect(page.getByRole('progressbar', { name: 'Trip progress' })).toBeVisible();
});

test('the verified badge shows the approval date and no unrecorded check', async ({
  api,
  openApp,
}) => {
  const { passenger } = await createStartedRide(api);
  const page = await openApp(passenger);

  await page.getByRole('button', { name: /Verified woman driver/ }).click();

  await expect(page.getByText(/^Approved on \d+ \w+ \d{4}$/)).toBeVisible();
  await expect(page.getByText('Police check')).toBeHidden();
});
