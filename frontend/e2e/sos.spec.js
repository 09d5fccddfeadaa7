import { randomInt } from 'node:crypto';

import { expect, test } from './support/fixtures';
import { getButton, getSharedTripUrl } from './support/pages';
import { createStartedRide, PICKUP } from './support/rides';

function createPhone() {
  return `+9198${randomInt(1e7, 1e8)}`;
}

async function addEmergencyContact(api, account) {
  const phone = createPhone();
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

async function raiseSos(page) {
  await getButton(page, 'SOS').click();
  await getButton(page, 'Call 112 and send alert').click();
  await expect(page.getByText('Waiting for someone to see it')).toBeVisible();
}

function getPageTitle(page) {
  return page.getByRole('heading', { level: 1 });
}

test('an SOS is raised, marked safe, raised again and resolved', async ({
  api,
  openApp,
  page: contactPage,
}) => {
  const { passenger } = await createStartedRide(api, { name: 'Ananya Rao' });
  const contactPhone = await addEmergencyContact(api, passenger);
  const operatorPage = await openApp(await api.createOperator());
  const passengerPage = await openApp(passenger, PICKUP);

  await test.step('the contact and operations see the SOS', async () => {
    await raiseSos(passengerPage);
    await contactPage.goto(getSharedTripUrl(await api.waitForSms(contactPhone)));
    await expect(getPageTitle(contactPage)).toHaveText('Ananya pressed SOS');
    // The newest SOS comes first, above the incidents of other tests.
    await expect(operatorPage.getByText('SOS pressed').first()).toBeVisible();
    await getButton(operatorPage, 'Open alert').first().click();
    await expect(operatorPage.getByText(/^From her phone · /).last()).toBeVisible();
    await getButton(operatorPage, 'Take this alert').click();
    await expect(passengerPage.getByText('Following your alert now')).toBeVisible();
  });

  await test.step('both see that it is marked safe', async () => {
    await getButton(passengerPage, 'I’m safe now').click();
    await getButton(passengerPage, 'Yes, I’m safe').click();
    await expect(getPageTitle(contactPage)).toHaveText('Ananya says she is safe now');
    await expect(operatorPage.getByText('Marked herself safe', { exact: true })).toBeVisible();
  });

  await test.step('a second press stops a resolution that was under way', async () => {
    await getButton(operatorPage, 'Resolve').click();
    await raiseSos(passengerPage);
    await expect(getPageTitle(contactPage)).toHaveText('Ananya pressed SOS');
    await getButton(operatorPage, 'Yes, resolve').click();
    await getButton(operatorPage, 'Back to the alert').click();
    await getButton(operatorPage, 'Take this alert').click();
  });

  await test.step('all three see the resolution', async () => {
    await resolveIncident(operatorPage, 'Spoke to her. She is safe.');
    await expect(operatorPage.getByText('Alert resolved', { exact: true })).toBeVisible();
    await expect(passengerPage.getByText('The safety team has closed your SOS.')).toBeVisible();
    await expect(getPageTitle(contactPage)).toHaveText('Ananya’s SOS is closed');
  });
});

async function submitContact(page, name) {
  const phone = createPhone();
  await page.getByRole('textbox', { name: 'Contact’s name' }).fill(name);
  await page.getByRole('textbox', { name: 'Contact’s mobile number' }).fill(phone);
  await getButton(page, 'Save').click();
  await expect(page.getByText('Emergency contact saved')).toBeVisible();
  return phone;
}

test('an SOS reaches the invited contact and two more', async ({ api, openApp }) => {
  const { passenger } = await createStartedRide(api, { name: 'Ananya Rao' });
  const page = await openApp(passenger, PICKUP);
  await getButton(page, 'Add a contact to alert in an SOS').click();
  const firstContact = { name: 'Amma', phone: await submitContact(page, 'Amma') };
  const lastContact = { name: 'Ravi', phone: createPhone() };
  const data = [firstContact, { name: 'Kavya', phone: createPhone() }, lastContact];
  await api.requestJson('PUT', '/me/emergency-contacts', { account: passenger, data });

  await raiseSos(page);

  await api.waitForSms(firstContact.phone);
  await api.waitForSms(lastContact.phone);
  await expect(page.getByText('SOS link sent by SMS')).toHaveCount(3);
});
