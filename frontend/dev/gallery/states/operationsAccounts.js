import { buildBalance, buildWeekEarnings } from '../../../test/support/factories/earnings';
import { buildPage, buildTime } from '../../../test/support/factories/index';
import { buildAccount, summarizeAccount } from '../../../test/support/factories/operations';
import { buildFeeDetail } from '../../../test/support/factories/payments';
import { buildListStates, buildPastRides, LONG_NAME } from '../samples';
import { pressControl, scrollToText, selectTab, typeText, waitForControl } from '../steps';
import { SERVER_ERROR } from '../stubServer';
import { buildConsoleState, buildUnloadedStates, OPERATOR, WORKLOAD } from './operationsSamples';

const OPEN_ACCOUNTS = [selectTab('Support'), pressControl('Accounts')];
const DRIVER_ACCOUNT = buildAccount({
  name: 'Lakshmi Devi',
  verifiedName: 'Lakshmi Narayan',
  role: 'driver',
  plate: 'KA01AB1234',
  verification: 'approved',
});
const SUSPENDED_ACCOUNT = buildAccount({
  name: LONG_NAME,
  status: 'suspended',
  suspendedAt: buildTime(-3600),
  suspensionReason: 'Abusive language towards a driver.',
  signInLockedUntil: buildTime(600),
  noWomanTravellerCount: 2,
});
const ACCOUNT_AWAITING_REVIEW = buildAccount({
  status: 'suspended',
  suspendedAt: buildTime(-3600),
  suspensionReason:
    'Two drivers cancelled your rides recently. Our team is reviewing your account.',
  awaitsSuspensionReview: true,
  noWomanTravellerCount: 2,
});
const DELETED_ACCOUNT = buildAccount({
  status: 'deleted',
  deletedAt: buildTime(-86_400),
  linkedAccounts: [summarizeAccount(buildAccount({ id: 'user-2', name: 'Anu R' }))],
});
const DISPUTED_FEE = buildFeeDetail({
  createdAt: buildTime(-86_400),
  disputeTicketId: 'ticket-1',
  isHeld: true,
  restsOnDistantArrival: true,
});

function buildAccountState(reply, steps = []) {
  const replies = {
    'GET /ops/users': buildPage([summarizeAccount(buildAccount())]),
    'GET /ops/users/user-1': reply,
    'GET /ops/users/user-1/rides': buildPage(buildPastRides()),
    'GET /ops/users/user-1/fees': buildPage([DISPUTED_FEE]),
    'GET /ops/reports': buildPage(),
    'GET /ops/drivers/user-1/earnings': buildWeekEarnings(),
    'GET /ops/drivers/user-1/balance': buildBalance(690),
    'POST /ops/users/user-1/suspension': SERVER_ERROR,
  };
  return buildConsoleState(replies, [...OPEN_ACCOUNTS, pressControl('Ananya Rao'), ...steps]);
}

export const OPERATIONS_ACCOUNT_STATES = {
  ...buildListStates('operations-accounts', {
    user: OPERATOR,
    steps: OPEN_ACCOUNTS,
    route: 'GET /ops/users',
    buildItems: () =>
      [
        buildAccount(),
        { ...DRIVER_ACCOUNT, id: 'user-2' },
        { ...SUSPENDED_ACCOUNT, id: 'user-3' },
      ].map(summarizeAccount),
  }),
  'operations-accounts-to-review-empty': () =>
    buildConsoleState(
      {
        'GET /ops/workload': { ...WORKLOAD, suspensionReviewCount: 0 },
        'GET /ops/users': buildPage(),
      },
      [...OPEN_ACCOUNTS, pressControl('To review')],
    ),
  'operations-account-to-review': () => buildAccountState(ACCOUNT_AWAITING_REVIEW),
  'operations-account-uphold': () =>
    buildAccountState(ACCOUNT_AWAITING_REVIEW, [pressControl('Keep suspended')]),
  'operations-account-deleted': () => buildAccountState(DELETED_ACCOUNT),
  'operations-account-deleted-suspend': () =>
    buildAccountState(DELETED_ACCOUNT, [pressControl('Suspend account')]),
  'operations-account': () => buildAccountState(buildAccount()),
  ...buildUnloadedStates('operations-account', buildAccountState),
  'operations-account-driver': () => buildAccountState(DRIVER_ACCOUNT),
  'operations-account-suspended': () => buildAccountState(SUSPENDED_ACCOUNT),
  'operations-account-fees': () =>
    buildAccountState(buildAccount(), [pressControl('Fees'), scrollToText('Read her dispute')]),
  'operations-account-waive-fee': () =>
    buildAccountState(buildAccount(), [pressControl('Fees'), pressControl('Waive fee')]),
  'operations-account-uphold-fee': () =>
    buildAccountState(buildAccount(), [pressControl('Fees'), pressControl('Uphold fee')]),
  'operations-account-record-payment': () =>
    buildAccountState(buildAccount(), [
      pressControl('Fees'),
      pressControl('Record payment'),
      typeText('Bank reference', '401122334455'),
    ]),
  'operations-account-reports-empty': () =>
    buildAccountState(buildAccount(), [pressControl('Reports')]),
  'operations-account-suspend-error': () =>
    buildAccountState(buildAccount(), [
      pressControl('Reports'),
      pressControl('Suspend account'),
      // Until the sheet's press guard ends, 'Suspend' matches only the button behind the sheet.
      waitForControl('Cancel'),
      typeText('Reason', SUSPENDED_ACCOUNT.suspensionReason),
      pressControl('Suspend'),
    ]),
  'operations-account-restore': () =>
    buildAccountState(SUSPENDED_ACCOUNT, [pressControl('Lift suspension')]),
  'operations-account-earnings': () =>
    buildAccountState(DRIVER_ACCOUNT, [pressControl('Earnings and balance')]),
};
