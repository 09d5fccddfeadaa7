import { randomInt } from 'node:crypto';

import { expect, test } from './support/fixtures';
import { getButton, getSharedTripUrl } from './support/pages';
import { createStartedRide, PICKUP } from './support/rides';

async function addEmergencyContact(api, account) {
  const phone = `+9198${randomInt(1e7, 1e8)}`;
  const data = { emergencyContactName: 'Amma', emergencyContactPhone: phone };
  await api.requestJson('PATCH', '/me', { account, data });
  return phone;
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
  const { passenger } = await createStartedRide(api);
  const contactPhone = await addEmergencyContact(api, passenger);
  const operatorPage = await openApp(await api.createOperator());
  const passengerPage = await openApp(passenger, PICKUP);

  await getButton(passengerPage, 'SOS').click();
  await getButton(passengerPage, 'Call 112 and send alert').click();
  await expect(passengerPage.getByText('Waiting for someone to see it')).toBeVisible();

  await contactPage.goto(getSharedTripUrl(await api.waitForSms(contactPhone)));
  await expect(contactPage.getByRole('heading', { name: /is on her way/ })).toBeVisible();

  // The newest SOS comes first, above the incidents of other tests.
  await expect(operatorPage.getByText('SOS pressed').first()).toBeVisible();
  await getButton(operatorPage, 'Open alert').first().click();
  await getButton(operatorPage, 'Take this alert').click();
  await expect(passengerPage.getByText('Following your alert now')).toBeVisible();

  await resolveIncident(operatorPage, 'Spoke to her. She is safe.');
  await expect(operatorPage.getByText(/^Resolved \w{3} \d/)).toBeVisible();
});
