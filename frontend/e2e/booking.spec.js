import { expect, test } from './support/fixtures';
import { getButton } from './support/pages';
import { DESTINATION, openRideOptions, POSITION } from './support/rides';

test('acceptance check 3: Book is disabled until a woman traveller is confirmed', async ({
  api,
  openApp,
}) => {
  const page = await openApp(await api.createPassenger(), POSITION);
  await openRideOptions(page);
  const bookButton = getButton(page, /^Book Mini/);
  await expect(bookButton).toBeDisabled();

  await page.getByRole('checkbox', { name: 'A woman traveller will ride' }).click();

  await expect(bookButton).toBeEnabled();
});

test('acceptance check 4: a Mini for 5 km and 15 min shows ₹125', async ({ api, openApp }) => {
  const account = await api.createPassenger();
  const [drop] = await api.requestJson('GET', '/places', { account, params: { q: DESTINATION } });
  await api.requestJson('PUT', '/dev/fixed-route', {
    data: { pickup: POSITION, drop, distanceM: 5000, durationS: 900 },
  });
  const page = await openApp(account, POSITION);

  await openRideOptions(page);

  await expect(page.getByText('5.0 km · 15 min')).toBeVisible();
  await expect(page.getByRole('radio', { name: /^Mini/ })).toContainText('₹125');
});

test('a passenger without location permission types the pickup', async ({ api, openApp }) => {
  const page = await openApp(await api.createPassenger(), { location: 'denied' });
  await getButton(page, /^Type your pickup/).click();

  await page.getByRole('textbox', { name: 'Pickup' }).fill(DESTINATION);
  await page.getByRole('button', { name: DESTINATION }).first().click();

  await expect(page.getByRole('textbox', { name: 'Pickup' })).toHaveValue(DESTINATION);
  await expect(page.getByRole('textbox', { name: 'Destination' })).toBeFocused();
});

test('a booking whose response is lost creates one ride', async ({ api, openApp }) => {
  const account = await api.createPassenger();
  const page = await openApp(account, POSITION);
  await openRideOptions(page);
  await page.route('**/rides', async (route) => {
    await route.fetch();
    await route.abort();
  });
  await page.getByRole('checkbox', { name: 'A woman traveller will ride' }).click();

  await getButton(page, /^Book Mini/).dblclick();

  await expect(page.getByText('Finding your driver')).toBeVisible();
  expect((await api.requestJson('GET', '/rides', { account })).items).toHaveLength(1);
});

test('a ride is booked from where the passenger has moved to', async ({ api, openApp }) => {
  const account = await api.createPassenger();
  const page = await openApp(account, POSITION);
  await getButton(page, /^Change pickup/).waitFor();
  await page.evaluate(() => window.fakeLocation.setPosition({ lat: 12.9755, lng: 77.6068 }));
  await openRideOptions(page);
  await page.getByRole('checkbox', { name: 'A woman traveller will ride' }).click();

  await getButton(page, /^Book Mini/).click();

  await expect(page.getByText('Finding your driver')).toBeVisible();
  const ride = await api.requestJson('GET', '/rides/current', { account });
  expect(ride.pickup).toMatchObject({ lat: 12.9755, lng: 77.6068 });
});
