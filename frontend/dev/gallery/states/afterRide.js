import {
  buildCancelledRide,
  buildCompletedRide,
  buildConfig,
  buildPage,
  buildPayment,
  buildTime,
} from '../../../test/support/factories/index';
import { buildFee } from '../../../test/support/factories/payments';
import { NIGHT_RIDE_FARE } from '../../../test/support/factories/tariffs';
import {
  buildListStates,
  buildLongTextRide,
  buildSafetyReplies,
  buildSampleTrip,
  LONG_PLACE,
  PASSENGER,
} from '../samples';
import { disconnectServer, pressControl, scrollToText, selectTab, waitForText } from '../steps';
import { PENDING, SERVER_ERROR } from '../stubServer';

const user = PASSENGER;
const DAY_S = 86_400;
const OPEN_HISTORY = selectTab('Rides');
const UNPAID_RIDE_FEE = buildFee({ id: 'fee-1', kind: 'unpaid_ride', amount: 125 });

function buildPaymentState(overrides, steps) {
  return {
    user,
    ride: buildCompletedRide(overrides),
    steps,
    replies: {
      ...buildSafetyReplies(),
      'GET /config': buildConfig({ paymentMethods: ['cash', 'digital'] }),
    },
  };
}

function buildUpiState(paymentOverrides) {
  return buildPaymentState({
    paymentMethod: 'digital',
    payment: buildPayment({ method: 'digital', ...paymentOverrides }),
  });
}

export function buildPastRide(ageDays, overrides) {
  const buildPastTime = (minutes) => buildTime(minutes * 60 - ageDays * DAY_S);
  return buildCompletedRide({
    id: `past-ride-${ageDays}`,
    statusTimes: {
      requested: buildPastTime(-22),
      arrived: buildPastTime(-16),
      in_trip: buildPastTime(-15),
      completed: buildPastTime(0),
    },
    routePolyline: buildSampleTrip().routePolyline,
    payment: buildPayment({ status: 'paid' }),
    rating: { stars: 4, comment: null },
    ...overrides,
  });
}

export function buildLateCancellation() {
  return buildCancelledRide({
    id: 'cancelled-ride',
    statusTimes: { requested: buildTime(-DAY_S), cancelled: buildTime(300 - DAY_S) },
    driver: buildSampleTrip().driver,
    cancellationFee: 30,
    fee: buildFee({ id: 'fee-2', kind: 'late_cancellation', amount: 30 }),
  });
}

function buildHistory() {
  return [
    buildPastRide(0),
    buildLateCancellation(),
    buildPastRide(3, {
      rideType: 'auto',
      drop: LONG_PLACE,
      payment: buildPayment({ status: 'failed' }),
      fee: UNPAID_RIDE_FEE,
    }),
    buildPastRide(40, { rideType: 'sedan', totalAmount: 1834, drivenDistanceM: 96_000 }),
  ];
}

function addActiveLink(state, rideId) {
  const shareState = { [`GET /rides/${rideId}/share-links`]: { activeLinkCount: 1 } };
  return { ...state, replies: { ...state.replies, ...shareState } };
}

export function buildDetailState(ride, reply = ride, steps = []) {
  return {
    user,
    steps: [OPEN_HISTORY, pressControl(ride.drop.label), ...steps],
    replies: { 'GET /rides': buildPage([ride]), [`GET /rides/${ride.id}`]: reply },
  };
}

export const AFTER_RIDE_STATES = {
  'pay-sharing': () =>
    addActiveLink(buildPaymentState({}, [scrollToText('Stop sharing')]), 'ride-1'),
  'pay-and-rate': () => buildPaymentState({}, [pressControl('4 stars')]),
  'pay-and-rate-long-text': () =>
    buildPaymentState({
      driver: buildLongTextRide().driver,
      maximumFare: 1804,
      carriedFee: 30,
      carriedFeeSince: buildTime(-DAY_S),
      totalAmount: 1834,
      drivenDistanceM: 128_000,
      drivenDurationS: 15_000,
      fareLines: [
        { kind: 'base', amount: 50, rate: null },
        { kind: 'distance', amount: 1536, rate: 12 },
        { kind: 'time', amount: 250, rate: 1 },
        { kind: 'cap_reduction', amount: -32, rate: null },
      ],
    }),
  'pay-and-rate-low-rating': () =>
    buildPaymentState({}, [pressControl('1 star'), scrollToText('Report driver')]),
  'pay-and-rate-upi-due': () => buildUpiState(),
  'pay-and-rate-upi-pending': () => buildUpiState({ expiresAt: buildTime(300) }),
  'pay-and-rate-upi-failed': () => buildUpiState({ status: 'failed' }),
  'pay-and-rate-upi-paid': () => buildUpiState({ status: 'paid' }),
  'pay-and-rate-unpaid': () =>
    buildPaymentState({ payment: buildPayment({ status: 'failed' }), fee: UNPAID_RIDE_FEE }),
  'pay-and-rate-offline': () =>
    buildPaymentState({}, [
      pressControl('4 stars'),
      disconnectServer(),
      pressControl('Pay driver'),
    ]),
  ...buildListStates('history', {
    user,
    steps: [OPEN_HISTORY],
    route: 'GET /rides',
    buildItems: buildHistory,
  }),
  'history-offline-no-matches': () => ({
    user,
    replies: { 'GET /rides': buildPage([buildPastRide(0)]) },
    steps: [OPEN_HISTORY, waitForText('Today'), disconnectServer(), pressControl('Cancelled')],
  }),
  'ride-detail': () => buildDetailState(buildPastRide(0)),
  'ride-detail-sharing': () => addActiveLink(buildDetailState(buildPastRide(0)), 'past-ride-0'),
  'ride-detail-long-text': () =>
    buildDetailState(buildPastRide(0, { drop: LONG_PLACE, driver: buildLongTextRide().driver })),
  'ride-detail-receipt': () =>
    buildDetailState(buildPastRide(0), undefined, [scrollToText('Report driver')]),
  'ride-detail-tax-receipt': () =>
    buildDetailState(buildPastRide(0, NIGHT_RIDE_FARE), undefined, [scrollToText('Total')]),
  'ride-detail-cancelled': () => buildDetailState(buildLateCancellation()),
  'ride-detail-loading': () => buildDetailState(buildPastRide(0), PENDING),
  'ride-detail-error': () =>
    buildDetailState(buildPastRide(0), SERVER_ERROR, [waitForText('That didn’t load')]),
};
