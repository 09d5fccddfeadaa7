import { buildWeekEarnings } from '../../../test/support/earnings';
import { buildPage, buildTime } from '../../../test/support/factories';
import {
  buildAccount,
  buildApplication,
  summarizeAccount,
} from '../../../test/support/operationsFactories';
import { buildFeeDetail } from '../../../test/support/payments';
import { SERVER_ERROR } from '../cannedServer';
import { buildListStates, buildPastRides, LONG_NAME } from '../samples';
import { pressControl, scrollToText, selectTab, typeText } from '../steps';
import { LONG_VEHICLE, REJECTED } from './driverSamples';
import { buildConsoleState, buildUnloadedStates, OPERATOR } from './operationsSamples';

const APPLICANT = buildApplication({
  submittedAt: buildTime(-7200),
  documentUrls: {
    licence: '/documents/licence.jpg',
    id: '/documents/id.jpg',
    selfie: '/selfies/avatar-1.jpg',
    registration: '/documents/registration.jpg',
  },
});
const LONG_TEXT_APPLICANT = { ...APPLICANT, name: LONG_NAME, vehicle: LONG_VEHICLE };
const APPLICANT_WITHOUT_PHOTOS = {
  ...APPLICANT,
  documentUrls: Object.fromEntries(
    Object.keys(APPLICANT.documentUrls).map((part) => [part, '/selfies/missing.jpg']),
  ),
};

const DRIVER_ACCOUNT = buildAccount({
  name: 'Lakshmi Devi',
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
const DISPUTED_FEE = buildFeeDetail({
  createdAt: buildTime(-86_400),
  disputeTicketId: 'ticket-1',
  isHeld: true,
  restsOnDistantArrival: true,
});

function buildReviewState(reply, steps = []) {
  return buildConsoleState(
    { 'GET /ops/drivers': buildPage([APPLICANT]), 'GET /ops/drivers/driver-1': reply },
    [selectTab('Drivers'), pressControl(APPLICANT.name), ...steps],
  );
}

function buildAccountState(reply, steps = []) {
  const replies = {
    'GET /ops/users': buildPage([summarizeAccount(buildAccount())]),
    'GET /ops/users/user-1': reply,
    'GET /ops/users/user-1/rides': buildPage(buildPastRides()),
    'GET /ops/users/user-1/fees': buildPage([DISPUTED_FEE]),
    'GET /ops/reports': buildPage(),
    'GET /ops/drivers/user-1/earnings': buildWeekEarnings(),
    'POST /ops/users/user-1/suspension': SERVER_ERROR,
  };
  return buildConsoleState(replies, [selectTab('Accounts'), pressControl('Ananya Rao'), ...steps]);
}

export const OPERATIONS_ACCOUNT_STATES = {
  ...buildListStates('operations-drivers', {
    user: OPERATOR,
    steps: [selectTab('Drivers')],
    route: 'GET /ops/drivers',
    buildItems: () => [APPLICANT, { ...LONG_TEXT_APPLICANT, id: 'driver-2' }],
  }),
  'operations-review': () => buildReviewState(APPLICANT),
  ...buildUnloadedStates('operations-review', buildReviewState),
  'operations-review-long-text': () => buildReviewState(LONG_TEXT_APPLICANT),
  'operations-review-photo-error': () => buildReviewState(APPLICANT_WITHOUT_PHOTOS),
  'operations-review-checklist': () =>
    buildReviewState(APPLICANT, [
      pressControl('Documents are readable'),
      scrollToText('Before you approve'),
    ]),
  'operations-review-reject': () => buildReviewState(APPLICANT, [pressControl('Reject')]),
  'operations-review-rejected': () =>
    buildReviewState({
      ...APPLICANT,
      verification: 'rejected',
      rejectionReason: REJECTED.rejectionReason,
      rejectedParts: REJECTED.rejectedParts,
    }),
  'operations-review-approved': () => buildReviewState({ ...APPLICANT, verification: 'approved' }),
  'operations-document': () =>
    buildReviewState(APPLICANT, [pressControl('Enlarge Driving licence')]),
  'operations-document-error': () =>
    buildReviewState(APPLICANT_WITHOUT_PHOTOS, [pressControl('Enlarge Driving licence')]),

  ...buildListStates('operations-accounts', {
    user: OPERATOR,
    steps: [selectTab('Accounts')],
    route: 'GET /ops/users',
    buildItems: () =>
      [
        buildAccount(),
        { ...DRIVER_ACCOUNT, id: 'user-2' },
        { ...SUSPENDED_ACCOUNT, id: 'user-3' },
      ].map(summarizeAccount),
  }),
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
      pressControl('Suspend account'),
      typeText('Reason', SUSPENDED_ACCOUNT.suspensionReason),
      pressControl('Suspend'),
    ]),
  'operations-account-restore': () =>
    buildAccountState(SUSPENDED_ACCOUNT, [pressControl('Lift suspension')]),
  'operations-account-earnings': () =>
    buildAccountState(DRIVER_ACCOUNT, [pressControl('Earnings and balance')]),
};
