import { readFile } from 'node:fs/promises';

import { expect, test as baseTest } from './support/fixtures';
import { getButton } from './support/pages';
import { createCompletedRide, PICKUP } from './support/rides';

const test = baseTest.extend({
  /** An operator who has set a 10% commission on Mini. Later tests get the original rule. */
  operator: async ({ api }, use) => {
    const account = await api.createOperator();
    const rules = await api.requestJson('GET', '/ops/fare-rules', { account });
    const rule = rules.find(({ rideType }) => rideType === 'mini');
    const { base, perKm, perMin, minimum, cancelFee } = rule;
    const setCommission = (commissionPercent) =>
      api.requestJson('PUT', '/ops/fare-rules/mini', {
        account,
        data: { base, perKm, perMin, minimum, cancelFee, commissionPercent },
      });

    await setCommission(10);
    await use(account);
    await setCommission(rule.commissionPercent);
  },
});

test('the commission of a cash ride is owed, settled and exported', async ({
  api,
  openApp,
  operator,
}) => {
  const { driver } = await createCompletedRide(api);
  const driverPage = await openApp(driver, PICKUP);
  await getButton(driverPage, 'I received ₹80').click();
  await driverPage.getByRole('tab', { name: 'Earnings' }).click();
  await getButton(driverPage, 'You owe Vahini, ₹8').click();

  const consolePage = await openApp(operator);
  await getButton(consolePage, 'Manage').click();
  await getButton(consolePage, /Balances/).click();
  await getButton(consolePage, /She owes Vahini ?₹8$/).click();
  await getButton(consolePage, 'Record a settlement').click();
  await consolePage.getByLabel('Bank or receipt reference').fill('CASH-0042');
  await getButton(consolePage, 'Record').click();

  await expect(driverPage.getByText(/Reference CASH-0042/)).toBeVisible();
  await expect(driverPage.getByLabel('Nothing to settle, ₹0').last()).toBeVisible();

  await getButton(consolePage, 'Back').click();
  await getButton(consolePage, 'Back').click();
  await getButton(consolePage, /Exports/).click();
  const downloadPromise = consolePage.waitForEvent('download');
  await getButton(consolePage, /Export ledger/).click();
  const ledger = await readFile(await (await downloadPromise).path(), 'utf8');

  expect(ledger).toMatch(/commission.*,-8/);
  expect(ledger).toMatch(/settlement.*CASH-0042/);
});
