import { setRecentSubmission } from '../../../src/stores/onboardingStore';
import {
  buildBalance,
  buildDayEarnings,
  buildEarning,
  buildMonthEarnings,
  buildWeekEarnings,
} from '../../../test/support/factories/earnings';
import { buildPage, buildTime } from '../../../test/support/factories/index';
import { buildSafetyReplies, LONG_PLACE } from '../samples';
import { disconnectServer, pressControl, scrollToText, selectTab, waitForText } from '../steps';
import { PENDING, SERVER_ERROR } from '../stubServer';
import { BALANCE_STATES, STATEMENT } from './balances';
import { DRIVER_ONBOARDING_STATES } from './driverOnboarding';
import { DRIVER_REVIEW_STATES } from './driverReview';
import { DRIVER_RIDE_STATES } from './driverRide';
import { buildDriverState, REJECTED, UNREGISTERED } from './driverSamples';
import { DRIVER_VERIFICATION_STATES } from './driverVerification';
import { buildUnloadedStates } from './operationsSamples';
import { DRIVER_RESERVATION_STATES } from './reservations';

const LOCATION_OFF = { areServicesEnabled: false };
const PAID = { status: 'finished', rideStatus: 'completed', paymentStatus: 'paid' };
const PAST_OFFERS = [
  { ...PAID, dropArea: 'CMH Road', fare: 104, paymentMethod: 'digital' },
  { status: 'declined', pickupArea: 'Ulsoor', dropArea: 'Hebbal', fare: 212 },
  { ...PAID, pickupArea: 'MG Road', dropArea: 'Domlur', fare: 137 },
  { status: 'expired', dropArea: LONG_PLACE.area, fare: 1284 },
  { status: 'withdrawn', dropArea: 'Ejipura', fare: 96 },
].map((offer, index) => ({
  rideId: `ride-${index + 2}`,
  offeredAt: buildTime(-1500 * (index + 1)),
  pickupArea: 'Domlur',
  paymentMethod: 'cash',
  rideStatus: null,
  paymentStatus: null,
  ...offer,
}));

const DAY_AMOUNTS = [1420, 1685, 1240, 1810, 2160, 1935, 1284];
const FULL_WEEK = buildWeekEarnings({
  days: buildWeekEarnings().days.map(({ day }, index) =>
    buildDayEarnings(day, DAY_AMOUNTS[index], 8),
  ),
  today: '2027-01-10',
  tripCount: 56,
  amount: 11_534,
  cashAmount: 4830,
  digitalAmount: 6664,
  balance: 6674,
});
const EMPTY_WEEK = buildWeekEarnings({
  days: FULL_WEEK.days.map(({ day }) => buildDayEarnings(day, 0)),
  tripCount: 0,
  amount: 0,
  cashAmount: 0,
  digitalAmount: 0,
  feesCredited: 0,
  feesCollected: 0,
  balance: 0,
});
const FULL_MONTH = buildMonthEarnings({
  days: buildMonthEarnings().days.map(({ day }, index) =>
    index < 28 ? buildDayEarnings(day, DAY_AMOUNTS[index % 7], 8) : buildDayEarnings(day, 0),
  ),
  today: '2027-01-28',
  tripCount: 224,
  amount: 46_136,
  cashAmount: 19_320,
  digitalAmount: 26_656,
  feesCredited: 160,
});
const ENTRIES = buildPage([
  buildEarning(),
  buildEarning({ id: 'earning-2', kind: 'fee_collected', amount: 30 }),
  buildEarning({ id: 'earning-3', kind: 'digital_fare', amount: 104, dropArea: LONG_PLACE.area }),
]);

function buildWorkdayState(steps, extraReplies) {
  const replies = {
    'GET /driver/earnings/today': { amount: 1121, netAmount: 1121, tripCount: 7 },
    'GET /driver/requests': buildPage(PAST_OFFERS),
    ...extraReplies,
  };
  return buildDriverState({ replies, steps });
}

function buildUnloadedHomeState(reply) {
  const replies = {
    'GET /driver/profile': reply,
    'GET /driver/earnings/today': reply,
    'GET /driver/requests': reply,
  };
  return buildDriverState({ replies });
}

function buildGoOnlineState(permission, steps = []) {
  return buildDriverState({
    profile: { online: false },
    permission,
    steps: [pressControl('Online'), ...steps],
  });
}

function buildEarningsState({ week = FULL_WEEK, entries = ENTRIES, steps = [], replies } = {}) {
  return buildDriverState({
    replies: {
      'GET /driver/earnings': week,
      'GET /driver/earnings/entries': entries,
      'GET /driver/balance': buildBalance(6674),
      ...replies,
    },
    steps: [selectTab('Earnings'), ...steps],
  });
}

function buildMonthState(reply) {
  return buildEarningsState({
    replies: { 'GET /driver/earnings/month': reply },
    steps: [pressControl('Month')],
  });
}

function buildStatementState(reply) {
  return buildEarningsState({
    replies: { 'GET /driver/balance': buildBalance(95), 'GET /driver/statement': reply },
    steps: [pressControl('Vahini owes you')],
  });
}

export const DRIVER_STATES = {
  'driver-home': () => buildWorkdayState(),
  'driver-home-after-ride': () => buildWorkdayState([], buildSafetyReplies()),
  'driver-home-empty': () => buildDriverState({ profile: { online: false, ratingAvg: null } }),
  'driver-home-offers-missed': () =>
    buildDriverState({
      profile: { online: false, offlineReason: 'offers_missed' },
      replies: {
        'GET /driver/requests': buildPage(PAST_OFFERS.filter(({ status }) => status === 'expired')),
      },
    }),
  'driver-home-loading': () => buildUnloadedHomeState(PENDING),
  'driver-home-error': () => buildUnloadedHomeState(SERVER_ERROR),
  'driver-home-earnings-error': () =>
    buildDriverState({
      replies: { 'GET /driver/earnings/today': SERVER_ERROR, 'GET /driver/requests': SERVER_ERROR },
    }),
  'driver-home-offline': () => buildWorkdayState([waitForText('See all'), disconnectServer()]),
  'driver-home-permission-denied': () => buildDriverState({ permission: 'denied' }),
  'driver-home-location-disclosure': () => buildGoOnlineState('undetermined'),
  'driver-home-location-refused': () => buildGoOnlineState('denied', [pressControl('Continue')]),
  'driver-home-location-off': () => buildDriverState({ location: LOCATION_OFF }),
  'driver-home-location-off-prompt': () =>
    buildDriverState({
      profile: { online: false },
      location: LOCATION_OFF,
      steps: [pressControl('Online')],
    }),
  'driver-home-unverified': () => buildDriverState({ profile: UNREGISTERED }),
  'driver-home-pending': () =>
    buildDriverState({ profile: { verification: 'pending', online: false } }),
  'driver-home-withdrawn': () =>
    buildDriverState({ profile: { ...REJECTED, isApprovalWithdrawn: true } }),
  'driver-home-rejected': () => buildDriverState({ profile: REJECTED }),
  'driver-home-approved': () =>
    buildDriverState({
      profile: { online: false },
      steps: [waitForText('Recent requests'), async () => setRecentSubmission(true)],
    }),
  'driver-past-offers': () => buildWorkdayState([pressControl('See all')]),

  ...DRIVER_ONBOARDING_STATES,
  ...DRIVER_VERIFICATION_STATES,
  ...DRIVER_REVIEW_STATES,
  ...DRIVER_RIDE_STATES,
  ...DRIVER_RESERVATION_STATES,
  ...BALANCE_STATES,

  'driver-earnings': () => buildEarningsState(),
  'driver-earnings-empty': () => buildEarningsState({ week: EMPTY_WEEK, entries: buildPage() }),
  'driver-earnings-loading': () => buildEarningsState({ week: PENDING }),
  'driver-earnings-error': () => buildEarningsState({ week: SERVER_ERROR }),
  'driver-earnings-entries-error': () =>
    buildEarningsState({ entries: SERVER_ERROR, steps: [scrollToText('Try again')] }),
  'driver-earnings-offline': () =>
    buildEarningsState({ steps: [waitForText('Vahini owes you'), disconnectServer()] }),
  'driver-earnings-last-week': () => buildEarningsState({ steps: [pressControl('Last week')] }),
  'driver-earnings-commission': () =>
    buildEarningsState({
      week: { ...FULL_WEEK, commission: 1149, fareReductions: 25, netAmount: 10_360 },
      steps: [scrollToText('You keep')],
    }),
  'driver-earnings-month': () => buildMonthState(FULL_MONTH),
  'driver-earnings-month-empty': () =>
    buildMonthState({
      ...EMPTY_WEEK,
      days: buildMonthEarnings().days.map(({ day }) => buildDayEarnings(day, 0)),
    }),
  ...buildUnloadedStates('driver-earnings-month', buildMonthState),
  'driver-statement': () => buildStatementState(STATEMENT),
  ...buildUnloadedStates('driver-statement', buildStatementState),
};
