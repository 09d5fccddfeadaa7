import { queryClient } from '../../../src/services/api/queryClient';
import {
  buildCompletedRide,
  buildConfig,
  buildPage,
  buildPayment,
  buildTime,
  DROP,
  PICKUP,
} from '../../../test/support/factories/index';
import { buildNotice } from '../../../test/support/factories/messages';
import {
  buildFee,
  buildFeeDetail,
  buildRideRefund,
} from '../../../test/support/factories/payments';
import { buildSafetyReplies, buildSampleQuote, PASSENGER } from '../samples';
import { pressControl, scrollToText, selectTab, waitForText } from '../steps';
import { buildDetailState, buildLateCancellation, buildPastRide } from './afterRide';
import { buildDriverState } from './driverSamples';

const user = PASSENGER;
const UPI_CONFIG = buildConfig({ paymentMethods: ['cash', 'digital'] });
const OPEN_DRIVER_HISTORY = [selectTab('Earnings'), pressControl('Rides')];
const CARRIED_FEE = { carriedFee: 30, carriedFeeSince: buildTime(-172_800), totalAmount: 155 };
const HELD_FEE = buildFee({
  id: 'fee-2',
  kind: 'late_cancellation',
  amount: 30,
  status: 'open',
  createdAt: buildTime(-86_400),
  disputeTicketId: 'ticket-1',
  isHeld: true,
});
const REFUNDS = [
  { id: 'refund-1', reason: 'waived_fee', amount: 30 },
  {
    id: 'refund-2',
    reason: 'duplicate_payment',
    amount: 125,
    refundedAt: buildTime(),
    bankReference: 'UTR402918837465',
  },
].map(buildRideRefund);

function buildUpiRide(paymentOverrides) {
  const payment = buildPayment({ method: 'digital', ...paymentOverrides });
  return buildPastRide(0, { paymentMethod: 'digital', payment, rating: null });
}

function buildDueState(paymentOverrides, { steps, replies } = {}) {
  const rides = buildPage([buildUpiRide(paymentOverrides)]);
  return { user, steps, replies: { 'GET /config': UPI_CONFIG, 'GET /rides': rides, ...replies } };
}

function buildUnpaidTripsState(config) {
  return {
    user,
    replies: {
      'GET /config': config,
      'GET /me/recent-places': [DROP],
      'POST /quotes': { ...buildSampleQuote(), unpaidTripsAmount: 279 },
    },
    steps: [waitForText(PICKUP.label), pressControl(DROP.label)],
  };
}

function buildReducedTotalState() {
  let ride = buildCompletedRide(CARRIED_FEE);
  function waiveCarriedFee() {
    ride = buildCompletedRide({ version: 6 });
    return queryClient.invalidateQueries({ queryKey: ['rides'] });
  }
  return {
    user,
    replies: { ...buildSafetyReplies(), 'GET /rides/current': () => ride },
    steps: [waitForText('Final fare'), waiveCarriedFee],
  };
}

function buildDriverHistoryState(ride, steps = []) {
  return buildDriverState({
    replies: { 'GET /rides': buildPage([ride]), [`GET /rides/${ride.id}`]: ride },
    steps: [...OPEN_DRIVER_HISTORY, ...steps],
  });
}

function buildCreditState(status) {
  const ride = {
    ...buildLateCancellation(),
    fee: null,
    cancellationCredit: { amount: 30, status },
  };
  return buildDriverHistoryState(ride, [pressControl(ride.drop.label)]);
}

function buildNoticeReplies(kinds) {
  const notices = kinds.map((kind, index) =>
    buildNotice({
      id: kind,
      kind,
      amount: 125,
      rideId: 'ride-1',
      reason: kind === 'refund_sent' ? 'UTR402918837465' : null,
      createdAt: buildTime(-600 * index),
      readAt: index === 0 ? null : buildTime(-60),
    }),
  );
  return { 'GET /notices': buildPage(notices) };
}

export const PAYMENT_STATES = {
  'payment-home-failed': () => buildDueState({ status: 'failed' }),
  'payment-home-waiting': () => buildDueState({ expiresAt: buildTime(300) }),
  'payment-total-reduced': buildReducedTotalState,
  'payment-unpaid-trips': () => buildUnpaidTripsState(UPI_CONFIG),
  'payment-unpaid-trips-cash-only': () => buildUnpaidTripsState(buildConfig()),
  'payment-fees-held': () =>
    buildDueState(
      {},
      {
        steps: [selectTab('Profile'), pressControl('Fees')],
        replies: { 'GET /fees': buildPage([buildFeeDetail(HELD_FEE)]) },
      },
    ),
  'payment-detail-failed': () => buildDetailState(buildUpiRide({ status: 'failed' })),
  'payment-detail-rating': () =>
    buildDetailState(buildUpiRide({ status: 'paid' }), undefined, [
      pressControl('Rate this ride'),
      pressControl('4 stars'),
    ]),
  'payment-detail-held': () => buildDetailState({ ...buildLateCancellation(), fee: HELD_FEE }),
  'payment-detail-refunds': () =>
    buildDetailState(buildPastRide(0, { refunds: REFUNDS }), undefined, [
      scrollToText('Refund due'),
    ]),
  'payment-detail-estimated': () => {
    const { fareLines } = buildCompletedRide();
    const ride = buildPastRide(0, {
      isDistanceEstimated: true,
      fareLines: [...fareLines, { kind: 'operator_reduction', amount: -25, rate: null }],
      totalAmount: 100,
      rating: null,
    });
    return buildDetailState(ride, undefined, [scrollToText('Total')]);
  },
  'payment-inbox': () => ({
    user,
    steps: [pressControl('Inbox')],
    replies: buildNoticeReplies([
      'payment_failed',
      'payment_recorded',
      'refund_sent',
      'refund_due',
      'fee_upheld',
    ]),
  }),
  'payment-driver-inbox': () =>
    buildDriverState({
      steps: [pressControl('Inbox')],
      replies: buildNoticeReplies([
        'offers_missed',
        'fare_credited',
        'credit_reversed',
        'fee_dropped',
      ]),
    }),
  'payment-driver-cash': () =>
    buildDriverState({
      ride: buildUpiRide(),
      replies: buildSafetyReplies(),
      steps: [pressControl('She paid in cash')],
    }),
  'payment-driver-history': () => buildDriverHistoryState(buildPastRide(0, CARRIED_FEE)),
  'payment-driver-fee-credited': () => buildCreditState('credited'),
  'payment-driver-fee-waived': () => buildCreditState('waived'),
};
