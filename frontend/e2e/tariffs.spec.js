import { expect, test } from './support/fixtures';
import { DESTINATION, openRideOptions, POSITION } from './support/rides';

const HOUR_MS = 3_600_000;
const RULE_PATH = '/ops/fare-rules/mini';

let operator;
let originalRule;

function formatServiceClock(time) {
  return new Date(time).toLocaleTimeString('en-GB', {
    timeZone: 'Asia/Kolkata',
    timeStyle: 'short',
  });
}

test.beforeEach(async ({ api }) => {
  operator = await api.createOperator();
  const rules = await api.requestJson('GET', '/ops/fare-rules', { account: operator });
  const { rideType, currency, ...values } = rules.find((rule) => rule.rideType === 'mini');
  originalRule = values;
});

test.afterEach(({ api }) =>
  api.requestJson('PUT', RULE_PATH, { account: operator, data: originalRule }),
);

test('a night quote shows its surcharge before booking', async ({ api, openApp }) => {
  const account = await api.createPassenger();
  const serverTime = Date.parse(account.user.createdAt);
  await api.requestJson('PUT', RULE_PATH, {
    account: operator,
    data: {
      ...originalRule,
      nightSurchargePercent: 20,
      nightStart: formatServiceClock(serverTime - HOUR_MS),
      nightEnd: formatServiceClock(serverTime + HOUR_MS),
    },
  });
  const [drop] = await api.requestJson('GET', '/places', { account, params: { q: DESTINATION } });
  await api.requestJson('PUT', '/dev/fixed-route', {
    data: { pickup: POSITION, drop, distanceM: 5000, durationS: 900 },
  });
  const page = await openApp(account, POSITION);

  await openRideOptions(page);

  await expect(page.getByRole('radio', { name: /^Mini/ })).toContainText('₹150');
  await expect(page.getByText('Includes ₹25 night surcharge (20%)')).toBeVisible();
});
