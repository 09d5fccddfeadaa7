import { getButton } from './pages';

export const POSITION = { lat: 12.9719, lng: 77.6412 };
export const PICKUP = { ...POSITION, label: '12th Main Road' };
export const DROP = { lat: 12.9346, lng: 77.6113, label: 'Forum Mall' };
export const DESTINATION = 'Cubbon Park';

export async function createAcceptedRide(api, passengerOptions) {
  const passenger = await api.createPassenger(passengerOptions);
  const driver = await api.createDriver();
  await api.goOnline(driver, PICKUP);
  const ride = await api.bookRide(passenger, { pickup: PICKUP, drop: DROP });
  await api.acceptOffer(driver, ride);
  return { passenger, driver, ride };
}

export async function startTrip(api, { driver, ride }) {
  await api.postRideAction(driver, ride, 'arrive');
  await api.postRideAction(driver, ride, 'start', { code: ride.code });
}

export async function createStartedRide(api, passengerOptions) {
  const trip = await createAcceptedRide(api, passengerOptions);
  await startTrip(api, trip);
  return trip;
}

/** The vehicle does not move, so the ride costs the minimum fare of a Mini, ₹80. */
export async function createCompletedRide(api, passengerOptions) {
  const { passenger, driver, ride } = await createStartedRide(api, passengerOptions);
  await api.postPing(driver, PICKUP);
  await api.postRideAction(driver, ride, 'complete');
  return { passenger, driver, ride };
}

export async function openRideOptions(page) {
  await getButton(page, 'Where to?').click();
  await page.getByRole('textbox', { name: 'Destination' }).fill(DESTINATION);
  await page.getByRole('button', { name: DESTINATION }).first().click();
}

export async function bookMini(page) {
  await page.getByRole('radio', { name: /^Mini/ }).click();
  await page.getByRole('checkbox', { name: 'A woman traveller will ride' }).click();
  await getButton(page, /^Book Mini/).click();
}

/** A trip that ends far from its drop opens a safety check for the passenger. */
export async function answerSafetyCheck(page) {
  await getButton(page, 'Yes, I’m okay').click();
}
