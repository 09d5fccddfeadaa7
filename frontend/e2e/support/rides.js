import { getButton } from './pages';

export const PICKUP = { lat: 12.9719, lng: 77.6412, label: '12th Main Road' };
const DROP = { lat: 12.9346, lng: 77.6113, label: 'Forum Mall' };

export async function createAcceptedRide(api) {
  const [passenger, driver] = [await api.createPassenger(), await api.createDriver()];
  await api.goOnline(driver, PICKUP);
  const ride = await api.bookRide(passenger, { pickup: PICKUP, drop: DROP });
  await api.acceptOffer(driver, ride);
  return { passenger, driver, ride };
}

export async function openRideOptions(page) {
  await getButton(page, 'Where to?').click();
  await page.getByRole('textbox', { name: 'Destination' }).fill('Cubbon Park');
  await getButton(page, /Cubbon Park/)
    .first()
    .click();
}

export async function bookMini(page) {
  await page.getByRole('radio', { name: /^Mini/ }).click();
  await page.getByRole('checkbox', { name: 'A woman traveller will ride' }).click();
  await getButton(page, /^Book Mini/).click();
}

/** A trip that ends far from its drop asks the passenger whether she is okay. */
export async function answerSafetyCheck(page) {
  await getButton(page, 'Yes, I’m okay').click();
}
