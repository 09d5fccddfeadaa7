import { randomInt } from 'node:crypto';

import { expect, test } from './support/fixtures';
import { getButton, getSharedTripUrl } from './support/pages';
import { bookMini, openRideOptions, PICKUP } from './support/rides';

async function enterGuest(page, { name, phone }) {
  await getButton(page, 'Who is riding? For me').last().click();
  await page.getByRole('radio', { name: 'Another woman' }).click();
  await page.getByRole('textbox', { name: 'Her name' }).fill(name);
  await page.getByRole('textbox', { name: 'Her mobile number' }).fill(phone);
  await getButton(page, 'Continue').click();
}

test('a guest without the app gets the ride code and raises SOS', async ({
  api,
  openApp,
  page: guestPage,
}) => {
  const nationalNumber = `97${randomInt(1e7, 1e8)}`;
  const booker = await api.createPassenger({ name: 'Ananya Rao' });
  const driver = await api.createDriver();
  const bookerPage = await openApp(booker, PICKUP);
  await openRideOptions(bookerPage);
  await enterGuest(bookerPage, { name: 'Kamala Iyer', phone: `0${nationalNumber}` });
  await api.goOnline(driver, PICKUP);
  await bookMini(bookerPage);
  await expect(bookerPage.getByText('Finding your driver')).toBeVisible();
  const ride = await api.requestJson('GET', '/rides/current', { account: booker });
  await api.acceptOffer(driver, ride);

  await test.step('the booker and the driver see the guest’s first name', async () => {
    await expect(bookerPage.getByText(/^Picking up Kamala at /)).toBeVisible();
    const driverPage = await openApp(driver, PICKUP);
    await expect(driverPage.getByText(/Kamala/).first()).toBeVisible();
    await expect(driverPage.getByText(/Ananya|Iyer/)).toHaveCount(0);
  });

  await test.step('the texted link shows the code', async () => {
    await guestPage.goto(getSharedTripUrl(await api.waitForSms(`+91${nationalNumber}`)));
    await expect(guestPage.locator('#guest-code')).toHaveText(ride.code);
  });

  await test.step('operations is told to call the guest first', async () => {
    await getButton(guestPage, 'SOS').click();
    await getButton(guestPage, 'Send SOS').click();
    await expect(guestPage.getByRole('heading', { name: 'SOS sent' })).toBeVisible();
    const operatorPage = await openApp(await api.createOperator());
    await expect(operatorPage.getByText('Kamala Iyer')).toBeVisible();
    // The newest SOS comes first, above the incidents of other tests.
    await getButton(operatorPage, 'Open alert').first().click();
    await expect(operatorPage.getByText(/^Guest · Call first/)).toBeVisible();
  });
});
