import { buildEarning, buildWeekEarnings } from '../../../test/support/earnings';
import {
  buildAssignedRide,
  buildCompletedRide,
  buildDriverProfile,
  buildOffer,
  buildPage,
  buildTime,
} from '../../../test/support/factories';
import { PENDING, SERVER_ERROR } from '../cannedServer';
import {
  buildLongTextRide,
  buildSafetyReplies,
  buildSampleTrip,
  DRIVER,
  LONG_PLACE,
} from '../samples';
import { disconnectServer, pressControl, selectTab, waitForText } from '../steps';

const UNREGISTERED = { verification: null, vehicle: null, submittedAt: null, ratingAvg: null };
const PAST_OFFER = {
  offeredAt: buildTime(-900),
  pickupArea: 'Domlur',
  dropArea: LONG_PLACE.area,
  fare: 212,
  paymentMethod: 'cash',
};

const PAST_OFFERS = ['expired', 'declined', 'withdrawn', 'declined'].map((status, index) => ({
  ...PAST_OFFER,
  rideId: `ride-${index + 2}`,
  status,
}));

function buildDriverState({ profile, replies, ...state }) {
  const driverProfile = buildDriverProfile({ online: true, ...profile });
  return { user: DRIVER, replies: { 'GET /driver/profile': driverProfile, ...replies }, ...state };
}

function buildJobState(ride) {
  return buildDriverState({ ride, replies: buildSafetyReplies() });
}

function buildEarningsState(weekReply, entriesReply = weekReply) {
  return buildDriverState({
    replies: { 'GET /driver/earnings': weekReply, 'GET /driver/earnings/entries': entriesReply },
    steps: [selectTab('Earnings')],
  });
}

export const DRIVER_STATES = {
  'driver-home': () =>
    buildDriverState({ replies: { 'GET /driver/earnings/today': { amount: 1420, tripCount: 7 } } }),
  'driver-home-loading': () => buildDriverState({ replies: { 'GET /driver/profile': PENDING } }),
  'driver-home-error': () => buildDriverState({ replies: { 'GET /driver/profile': SERVER_ERROR } }),
  'driver-home-offline': () =>
    buildDriverState({ steps: [waitForText('You’re online'), disconnectServer()] }),
  'driver-home-permission-denied': () => buildDriverState({ permission: 'denied' }),
  'driver-home-unverified': () => buildDriverState({ profile: { ...UNREGISTERED, online: false } }),
  'driver-home-pending': () =>
    buildDriverState({ profile: { verification: 'pending', online: false } }),
  'driver-home-rejected': () =>
    buildDriverState({
      profile: {
        verification: 'rejected',
        rejectionReason: 'The licence photo is blurred.',
        rejectedParts: ['licence'],
        online: false,
      },
    }),
  'driver-onboarding': () =>
    buildDriverState({
      profile: { ...UNREGISTERED, online: false },
      steps: [pressControl('Start verification')],
    }),
  'driver-onboarding-permission-denied': () =>
    buildDriverState({
      profile: { ...UNREGISTERED, online: false },
      permission: 'denied',
      steps: [pressControl('Start verification'), pressControl('Take photo')],
    }),
  'driver-documents': () =>
    buildDriverState({ steps: [selectTab('Profile'), pressControl('Vehicle and documents')] }),
  'driver-past-offers': () =>
    buildDriverState({
      replies: { 'GET /driver/requests': buildPage(PAST_OFFERS) },
      steps: [pressControl('See all')],
    }),
  'driver-offer': () => buildDriverState({ replies: { 'GET /driver/offer': buildOffer() } }),
  'driver-offer-long-text': () =>
    buildDriverState({
      replies: {
        'GET /driver/offer': buildOffer({
          pickupArea: LONG_PLACE.area,
          dropArea: LONG_PLACE.area,
          hasMaleCompanion: true,
          carriedFee: 30,
        }),
      },
    }),
  'driver-pickup': () => buildJobState(buildAssignedRide()),
  'driver-pickup-long-text': () => buildJobState(buildLongTextRide()),
  'driver-ride-code': () =>
    buildJobState(
      buildAssignedRide({
        status: 'arrived',
        code: null,
        statusTimes: { arrived: buildTime() },
        noShowAllowedAt: buildTime(300),
      }),
    ),
  'driver-trip': () => buildJobState(buildSampleTrip()),
  'driver-collect': () => buildJobState(buildCompletedRide()),
  'driver-earnings': () => buildEarningsState(buildWeekEarnings(), buildPage([buildEarning()])),
  'driver-earnings-loading': () => buildEarningsState(PENDING),
  'driver-earnings-error': () => buildEarningsState(SERVER_ERROR),
};
