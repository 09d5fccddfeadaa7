import {
  buildAssignedRide,
  buildCancelledRide,
  buildCompletedRide,
  buildPage,
  buildPayment,
  buildTime,
} from '../../../test/support/factories/index';
import { buildNotice, buildNoticeRide } from '../../../test/support/factories/messages';
import {
  buildCompletionQuote,
  buildRefund,
  buildReportDetail,
} from '../../../test/support/factories/operations';
import { buildFee } from '../../../test/support/factories/payments';
import { buildFareRule } from '../../../test/support/factories/tariffs';
import {
  buildTicket,
  buildTicketMessage,
  summarizeTicket,
} from '../../../test/support/factories/tickets';
import { buildListStates, buildLongTextRide, LONG_NAME } from '../samples';
import { pressControl, scrollToText, selectTab, typeText } from '../steps';
import { PENDING, SERVER_ERROR } from '../stubServer';
import { OPERATIONS_ACCOUNT_STATES } from './operationsAccounts';
import { OPERATIONS_ALERT_STATES } from './operationsAlerts';
import { buildConsoleState, buildUnloadedStates, OPERATOR } from './operationsSamples';
import { OPERATIONS_UPCOMING_STATES } from './reservations';
import { TODAY_STATES } from './today';

const FARE_RULES = [
  {
    rideType: 'auto',
    base: 36,
    includedKm: 2,
    perKm: 18,
    perMin: 0,
    minimum: 36,
    cancelFee: 20,
    nightSurchargePercent: 50,
    waitingPerMin: 10,
    waitingIntervalMin: 15,
    commissionPercent: 10,
  },
  { rideType: 'mini' },
  { rideType: 'sedan', base: 70, perKm: 16, perMin: 2, minimum: 120, cancelFee: 40 },
].map(buildFareRule);

function buildActiveRide(status, ride = buildAssignedRide()) {
  return { ...ride, id: `ride-${status}`, status, statusTimes: { [status]: buildTime(-240) } };
}

function buildRidesState(ride, steps = []) {
  const replies = {
    'GET /ops/rides': buildPage([ride]),
    'GET /ops/refunds': buildPage([buildRefund()]),
  };
  return buildConsoleState(replies, [selectTab('Rides'), ...steps]);
}

function buildRideDetailState(ride) {
  const replies = {
    'GET /ops/rides': buildPage([buildAssignedRide()]),
    'GET /rides/ride-1': ride,
  };
  return buildConsoleState(replies, [selectTab('Rides'), pressControl('Open ride')]);
}

function buildCompletionState(quoteReply, steps = []) {
  const replies = {
    'GET /ops/rides': buildPage([buildActiveRide('in_trip')]),
    'GET /ops/rides/ride-in_trip/completion-quote': quoteReply,
  };
  return buildConsoleState(replies, [selectTab('Rides'), pressControl('Complete trip'), ...steps]);
}

function buildTickets() {
  return [
    buildTicket(),
    buildTicket({
      id: 'ticket-2',
      user: { ...buildTicket().user, name: LONG_NAME },
      category: 'safety',
      isAwaitingSupport: false,
      lastMessagePreview: 'We have spoken to the driver and will call you this evening.',
    }),
  ].map(summarizeTicket);
}

function buildDisputeState(steps = []) {
  const messages = [buildTicketMessage({ text: 'The driver never came to my gate.' })];
  const ticket = buildTicket({ category: 'payment', rideId: 'ride-1', messages });
  const fee = buildFee({ isHeld: true, disputeTicketId: ticket.id });
  const replies = {
    'GET /tickets': buildPage([summarizeTicket(ticket)]),
    'GET /tickets/ticket-1': ticket,
    'GET /rides/ride-1': buildCancelledRide({ fee }),
  };
  return buildConsoleState(replies, [
    selectTab('Support'),
    pressControl(ticket.user.name),
    ...steps,
  ]);
}

function buildFaresState(reply, steps = []) {
  return buildConsoleState({ 'GET /ops/fare-rules': reply }, [
    pressControl('Manage'),
    pressControl('Fares'),
    ...steps,
  ]);
}

export const OPERATIONS_STATES = {
  ...OPERATIONS_ALERT_STATES,
  ...OPERATIONS_ACCOUNT_STATES,
  ...TODAY_STATES,
  ...OPERATIONS_UPCOMING_STATES,

  ...buildListStates('operations-rides', {
    user: OPERATOR,
    steps: [selectTab('Rides')],
    route: 'GET /ops/rides',
    buildItems: () => [buildActiveRide('arrived'), buildActiveRide('in_trip')],
  }),
  'operations-rides-long-text': () =>
    buildRidesState(buildActiveRide('in_trip', buildLongTextRide())),
  'operations-rides-cancel': () =>
    buildRidesState(buildActiveRide('arriving'), [pressControl('Cancel ride')]),
  'operations-rides-no-woman': () =>
    buildRidesState(buildActiveRide('arrived'), [pressControl('Record no woman')]),
  'operations-rides-complete': () => buildCompletionState(buildCompletionQuote()),
  'operations-rides-complete-estimated': () =>
    buildCompletionState(buildCompletionQuote({ isDistanceEstimated: true, carriedFee: 30 })),
  'operations-rides-complete-too-high': () =>
    buildCompletionState(buildCompletionQuote(), [typeText('Fare to charge', '300')]),
  'operations-rides-complete-loading': () => buildCompletionState(PENDING),
  'operations-rides-complete-error': () => buildCompletionState(SERVER_ERROR),
  ...buildListStates('operations-refunds', {
    user: OPERATOR,
    steps: [selectTab('Rides'), pressControl('Refunds')],
    route: 'GET /ops/refunds',
    buildItems: () => [buildRefund({ id: 'refund-2', reason: 'wrong_amount' }), buildRefund()],
  }),
  'operations-refunds-sent': () =>
    buildConsoleState(
      {
        'GET /ops/refunds': buildPage([
          buildRefund({ refundedAt: buildTime(), bankReference: '401122334455' }),
        ]),
      },
      [selectTab('Rides'), pressControl('Refunds'), pressControl('Refunded')],
    ),
  'operations-refunds-confirm': () =>
    buildRidesState(buildActiveRide('arriving'), [
      pressControl('Refunds'),
      pressControl('Mark refunded'),
    ]),

  ...buildListStates('operations-tickets', {
    user: OPERATOR,
    steps: [selectTab('Support')],
    route: 'GET /tickets',
    buildItems: buildTickets,
  }),
  'operations-tickets-dispute': () => buildDisputeState(),
  'operations-tickets-dispute-close': () => buildDisputeState([pressControl('Close ticket')]),
  ...buildListStates('operations-reports', {
    user: OPERATOR,
    steps: [selectTab('Support'), pressControl('Reports')],
    route: 'GET /ops/reports',
    buildItems: () => [buildReportDetail()],
  }),

  'operations-fares': () => buildFaresState(FARE_RULES),
  ...buildUnloadedStates('operations-fares', buildFaresState),
  'operations-fares-edit': () => buildFaresState(FARE_RULES, [pressControl('Edit Mini')]),
  'operations-fares-edit-night': () =>
    buildFaresState(FARE_RULES, [pressControl('Edit Auto'), scrollToText('Night surcharge (%)')]),
  'operations-fares-invalid': () =>
    buildFaresState(FARE_RULES, [
      pressControl('Edit Mini'),
      typeText('Per kilometre', 'x'),
      pressControl('Review change'),
    ]),
  'operations-fares-confirm': () =>
    buildConsoleState(
      {
        'GET /ops/fare-rules': FARE_RULES,
        'POST /ops/fare-rules/mini/preview': {
          distanceM: 5000,
          durationS: 900,
          currentFare: 125,
          proposedFare: 665,
        },
      },
      [
        pressControl('Manage'),
        pressControl('Fares'),
        pressControl('Edit Mini'),
        typeText('Per kilometre', '0'),
        pressControl('Review change'),
      ],
    ),

  'operations-ride-detail-active': () => buildRideDetailState(buildAssignedRide()),
  'operations-ride-detail-paid': () =>
    buildRideDetailState(
      buildCompletedRide({
        isCompletedByOperations: true,
        paymentMethod: 'digital',
        payment: buildPayment({ method: 'digital', status: 'paid' }),
        bankReference: '401122334455',
      }),
    ),
  'operations-ride-detail-cancelled': () =>
    buildRideDetailState(buildCancelledRide({ cancelCause: 'felt_unsafe' })),
  'operations-inbox': () =>
    buildConsoleState(
      {
        'GET /notices': buildPage([
          buildNotice({ kind: 'ticket_opened', personName: LONG_NAME, ride: buildNoticeRide() }),
          buildNotice({ id: 'notice-2', kind: 'report_filed', personName: 'Ananya Rao' }),
          buildNotice({ id: 'notice-3', kind: 'driver_applied', personName: 'Lakshmi Devi' }),
        ]),
      },
      [pressControl('Inbox')],
    ),
};
