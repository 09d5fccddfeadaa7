import { buildPage, buildTime } from '../../../test/support/factories/index';
import {
  buildApplication,
  buildCheckIn,
  buildExpiringDocument,
  DRIVER_PERSON,
} from '../../../test/support/factories/operations';
import { buildListStates, LONG_NAME } from '../samples';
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
const REJECTED_APPLICANT = {
  ...APPLICANT,
  verification: 'rejected',
  rejectionReason: REJECTED.rejectionReason,
  rejectedParts: REJECTED.rejectedParts,
};
const APPROVED_DRIVER = { ...APPLICANT, verification: 'approved', verifiedName: APPLICANT.name };

function buildReviewState(reply, steps = []) {
  return buildConsoleState(
    { 'GET /ops/drivers': buildPage([APPLICANT]), 'GET /ops/drivers/driver-1': reply },
    [selectTab('Drivers'), pressControl(APPLICANT.name), ...steps],
  );
}

const SELFIE_URLS = {
  selfieUrl: '/selfies/avatar-1.jpg',
  approvedSelfieUrl: '/selfies/avatar-1.jpg',
};
const LONG_NAME_DRIVER = { ...DRIVER_PERSON, id: 'driver-2', name: LONG_NAME };
const EXPIRING_STEPS = [selectTab('Drivers'), pressControl('Expiring')];

function buildRenewalState(steps = []) {
  return buildConsoleState(
    { 'GET /ops/expiring-documents': buildPage([buildExpiringDocument()]) },
    [...EXPIRING_STEPS, pressControl('Review renewal'), ...steps],
  );
}

export const DRIVER_REVIEW_STATES = {
  ...buildListStates('operations-selfies', {
    user: OPERATOR,
    steps: [selectTab('Drivers'), pressControl('Selfies')],
    route: 'GET /ops/check-ins',
    buildItems: () => [
      buildCheckIn({ ...SELFIE_URLS, isOnRide: true }),
      buildCheckIn({ ...SELFIE_URLS, id: 'check-in-2', driver: LONG_NAME_DRIVER }),
    ],
  }),
  ...buildListStates('operations-expiring', {
    user: OPERATOR,
    steps: EXPIRING_STEPS,
    route: 'GET /ops/expiring-documents',
    buildItems: () => [
      buildExpiringDocument(),
      buildExpiringDocument({
        driver: LONG_NAME_DRIVER,
        document: 'insurance',
        validUntil: '2027-01-28',
        status: 'expiring',
        renewal: null,
      }),
    ],
  }),
  'operations-expiring-counts': () => buildConsoleState({}, EXPIRING_STEPS),
  'operations-renewal': () => buildRenewalState([typeText('New valid-until date', '31/03/2041')]),
  'operations-renewal-reject': () => buildRenewalState([pressControl('Reject')]),
  'operations-renewal-photo': () => buildRenewalState([pressControl('Enlarge Driving licence')]),
  'operations-review-dates': () =>
    buildReviewState(APPLICANT, [
      typeText('Insurance valid until', '1122031'),
      typeText('Licence valid until', '4.3.41'),
      scrollToText('Insurance valid until'),
    ]),
  'operations-review-recorded-dates': () =>
    buildReviewState(
      {
        ...APPROVED_DRIVER,
        documents: [
          { ...APPLICANT.documents[0], validUntil: '2041-03-04', status: 'valid' },
          ...APPLICANT.documents.slice(1),
        ],
      },
      [scrollToText('Police check')],
    ),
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
  'operations-review-rejected': () => buildReviewState(REJECTED_APPLICANT),
  'operations-review-amend': () => buildReviewState(REJECTED_APPLICANT, [pressControl('Amend')]),
  'operations-review-resent': () =>
    buildReviewState({
      ...APPLICANT,
      resentParts: ['licence'],
      previousRejectedParts: ['licence'],
      previousRejectionReason: REJECTED.rejectionReason,
    }),
  'operations-review-same-plate': () =>
    buildReviewState({
      ...APPLICANT,
      samePlateDrivers: [{ id: 'driver-2', name: 'Farah Khan', verification: 'approved' }],
    }),
  'operations-review-approved': () => buildReviewState(APPROVED_DRIVER),
  'operations-review-renamed-suspended': () =>
    buildReviewState({
      ...APPROVED_DRIVER,
      verifiedName: 'Shobha Rao',
      suspensionReason: 'Abusive language towards a passenger.',
    }),
  'operations-review-withdraw': () =>
    buildReviewState({ ...APPROVED_DRIVER, activeRideStatus: 'arriving' }, [
      pressControl('Withdraw approval'),
    ]),
  'operations-document': () =>
    buildReviewState(APPLICANT, [pressControl('Enlarge Driving licence')]),
  'operations-document-error': () =>
    buildReviewState(APPLICANT_WITHOUT_PHOTOS, [pressControl('Enlarge Driving licence')]),
};
