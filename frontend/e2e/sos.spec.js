import { randomInt } from 'node:crypto';

import { expect, test } from './support/fixtures';
import { getButton } from './support/pages';
import { createAcceptedRide, PICKUP } from './support/rides';

async function startTrip(api, { driver, ride }) {
  await api.postRideAction(driver, ride, 'arrive');
  await api.postRideAction(driver, ride, 'start', { code: ride.code });
}

async function addEmergencyContact(api, account) {
  const phone = `+9198${randomInt(1e7, 1e8)}`;
  const data = { emergencyContactName: 'Amma', emergencyContactPhone: phone };
  await api.requestJson('PATCH', '/me', { account, data });
  return phone;
}

/** The link contains the server's public address, so only its path is used. */
async function waitForSharedTripUrl(api, phone) {
  const readMessages = () => api.requestJson('GET', '/dev/sms', { params: { phone } });
  await expect.poll(readMessages).not.toEqual([]);
  const [{ text }] = await readMessages();
  return process.env.E2E_SERVER_URL + text.match(/\/trip\/[\w-]+/)[0];
}

async function resolveIncident(page, note) {
  await page.getByRole('textbox', { name: 'Add a note' }).fill(note);
  await getButton(page, 'Save note').click();
  await expect(page.getByRole('textbox', { name: 'Add a note' })).toBeEmpty();
  await getButton(page, 'Resolve').click();
  await getButton(page, 'Yes, resolve').click();
}

test('an SOS reaches operations and gives her contact a live page', async ({
  api,
  openApp,
  page: contactPage,
}) => {
  const { passenger, driver, ride } = await createAcceptedRide(api);
  const contactPhone = await addEmergencyContact(api, passenger);
  await startTrip(api, { driver, ride });
  const operatorPage = await openApp(await api.createOperator());
  const passengerPage = await openApp(passenger, PICKUP);

  await getButton(passengerPage, 'SOS').click();
  await getButton(passengerPage, 'Call 112 and send alert').click();
  await expect(passengerPage.getByText('Waiting for someone to see it')).toBeVisible();

  await contactPage.goto(await waitForSharedTripUrl(api, contactPhone));
  await expect(contactPage.getByRole('heading', { name: /is on her way/ })).toBeVisible();

  // The newest SOS comes first, above the incidents of other tests.
  await expect(operatorPage.getByText('SOS pressed').first()).toBeVisible();
  await getButton(operatorPage, 'Open alert').first().click();
  await getButton(operatorPage, 'Take this alert').click();
  await expect(passengerPage.getByText('Following your alert now')).toBeVisible();

  await resolveIncident(operatorPage, 'Spoke to her. She is safe.');
  await expect(operatorPage.getByText('Alert resolved.')).toBeVisible();
});
