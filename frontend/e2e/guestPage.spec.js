import { expect, test } from './support/fixtures';
import { getButton, getSharedTripUrl } from './support/pages';
import { DROP, PICKUP, startTrip } from './support/rides';

const GUEST_POSITION = { latitude: 12.9801, longitude: 77.6402 };

test.use({ geolocation: GUEST_POSITION, permissions: ['geolocation'] });

async function openGuestPage({ api, page }) {
  const account = await api.createPassenger({ name: 'Ananya Rao' });
  const driver = await api.createDriver();
  await api.goOnline(driver, PICKUP);
  const guest = { name: 'Meera Nair', phone: account.user.phone.replace('+9198', '+9199') };
  const stops = { pickup: PICKUP, drop: DROP };
  const quote = await api.requestJson('POST', '/quotes', { account, data: stops });
  const options = { rideType: 'mini', paymentMethod: 'cash', womanTravellerConfirmed: true };
  const data = { quoteId: quote.id, ...options, guest };
  const ride = await api.requestJson('POST', '/rides', { account, data });
  await api.acceptOffer(driver, ride);
  await page.goto(getSharedTripUrl(await api.waitForSms(guest.phone)));
  return { driver, ride, guest };
}

async function sendSos(page) {
  await page.getByRole('button', { name: 'SOS', exact: true }).click();
  await getButton(page, 'Send SOS').click();
}

test('the guest page sends SOS with the browser position', async ({ api, page }) => {
  const account = await api.createOperator();
  const { guest } = await openGuestPage({ api, page });

  await sendSos(page);

  const reporterPosition = { lat: 12.9801, lng: 77.6402 };
  await expect
    .poll(async () => (await api.requestJson('GET', '/ops/incidents', { account })).items)
    .toContainEqual(expect.objectContaining({ guest, reporterPosition }));
});

test('the guest page retries SOS when the connection returns', async ({ api, page, context }) => {
  await openGuestPage({ api, page });
  await expect(page.getByText('Your ride code', { exact: true })).toBeVisible();
  await context.setOffline(true);
  await sendSos(page);
  await expect(page.getByRole('heading', { name: 'SOS not sent yet' })).toBeVisible();

  await context.setOffline(false);

  await expect(page.getByRole('heading', { name: 'SOS sent' })).toBeVisible();
});

test('the guest page answers a safety check', async ({ api, page }) => {
  const trip = await openGuestPage({ api, page });
  await startTrip(api, trip);
  await api.postRideAction(trip.driver, trip.ride, 'complete');

  await getButton(page, 'I’m okay').click();

  await expect(page.getByRole('heading', { name: 'Are you okay?' })).toBeHidden();
});
