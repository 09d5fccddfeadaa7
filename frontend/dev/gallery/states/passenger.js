import { enqueueSosAlert } from '../../../src/stores/sosStore';
import { getSosVehicle } from '../../../src/utils/sos';
import {
  buildCancelledRide,
  buildPage,
  buildCompletedRide,
  buildConfig,
  buildPayment,
  buildRide,
  buildTime,
  DROP,
  PICKUP,
} from '../../../test/support/factories';
import { PENDING, SERVER_ERROR } from '../cannedServer';
import {
  buildLongTextRide,
  buildSafetyReplies,
  buildSampleApproach,
  buildSampleQuote,
  buildSampleTrip,
  LONG_NAME,
  LONG_PLACE,
  PASSENGER,
  SAVED_PLACES,
} from '../samples';
import { disconnectServer, pressControl, typeText, waitForText } from '../steps';

const user = PASSENGER;
const UPI_REPLIES = { 'GET /config': buildConfig({ paymentMethods: ['cash', 'digital'] }) };
const OPEN_SEARCH = [waitForText(PICKUP.label), pressControl('Where to?')];
const SOS = {
  id: 'incident-1',
  rideId: 'ride-1',
  incidentType: 'sos',
  status: 'acknowledged',
  contactAlertStatus: 'sent',
  createdAt: buildTime(),
  markedSafeAt: null,
};
const FEE = {
  id: 'fee-1',
  rideId: 'ride-2',
  kind: 'late_cancellation',
  amount: 30,
  status: 'open',
  createdAt: buildTime(-3600),
  reservedByRideId: null,
  disputeTicketId: null,
  payment: null,
};

function buildQuoteWithFee() {
  return { ...buildSampleQuote(), carriedFee: FEE.amount, carriedFeeSince: FEE.createdAt };
}

function buildSearchState(reply) {
  return {
    user,
    replies: { 'GET /places': reply },
    steps: [...OPEN_SEARCH, typeText('Destination', 'for')],
  };
}

function buildOptionsState(quoteReply, steps = []) {
  return {
    user,
    replies: {
      ...UPI_REPLIES,
      'GET /me/recent-places': [DROP],
      'POST /quotes': quoteReply,
      'GET /fees': buildPage([FEE]),
    },
    steps: [waitForText(PICKUP.label), pressControl(DROP.label), ...steps],
  };
}

function buildRideState(ride, steps, safetyState) {
  return { user, ride, steps, replies: buildSafetyReplies(safetyState) };
}

// The confirmation button is not pressed, because it would open the dialler on the emergency number.
function buildSosState(sosReply) {
  const ride = buildSampleTrip();
  const contact = { name: user.emergencyContactName, phone: user.emergencyContactPhone };
  const alert = {
    userId: user.id,
    rideId: ride.id,
    vehicle: getSosVehicle(ride),
    position: PICKUP,
    contact,
  };
  return {
    user,
    ride,
    replies: { ...buildSafetyReplies({ sos: SOS }), 'POST /rides/ride-1/sos': sosReply },
    steps: [waitForText('Arriving at'), async () => enqueueSosAlert(alert)],
  };
}

export const PASSENGER_STATES = {
  home: () => ({ user, replies: { 'GET /me/saved-places': SAVED_PLACES } }),
  'home-long-text': () => ({
    user: { ...user, name: LONG_NAME },
    replies: { 'GET /places/nearest': LONG_PLACE, 'GET /me/recent-places': [LONG_PLACE] },
  }),
  'home-permission-denied': () => ({ user, permission: 'denied' }),
  'home-offline': () => ({ user, steps: [waitForText(PICKUP.label), disconnectServer()] }),
  'place-search': () =>
    buildSearchState([
      { ...DROP, distanceM: 5200 },
      { ...LONG_PLACE, lat: 12.91, distanceM: 8400 },
    ]),
  'place-search-empty': () => buildSearchState([]),
  'place-search-loading': () => buildSearchState(PENDING),
  'place-search-error': () => buildSearchState(SERVER_ERROR),
  'pin-picker': () => ({ user, steps: [...OPEN_SEARCH, pressControl('Choose on map')] }),
  'ride-options': () => buildOptionsState(buildSampleQuote(), [pressControl('A woman traveller')]),
  'ride-options-loading': () => buildOptionsState(PENDING),
  'ride-options-error': () => buildOptionsState(SERVER_ERROR),
  'ride-options-carried-fee': () => buildOptionsState(buildQuoteWithFee()),
  fees: () => buildOptionsState(buildQuoteWithFee(), [pressControl('Fee carried')]),
  'no-drivers': () => ({
    user,
    ride: buildCancelledRide({ cancelledBy: 'system', cancelReason: 'no_driver' }),
    replies: { 'POST /quotes': buildSampleQuote() },
  }),
  'ride-cancelled': () => ({
    user,
    ride: buildCancelledRide({ cancelledBy: 'system', cancelCause: 'operations' }),
  }),
  searching: () => ({ user, ride: buildRide() }),
  'driver-assigned': () => buildRideState(buildSampleApproach()),
  'driver-assigned-long-text': () => buildRideState(buildLongTextRide()),
  'driver-assigned-offline': () =>
    buildRideState(buildSampleApproach(), [waitForText('Ride code'), disconnectServer()]),
  crash: () => buildRideState({ ...buildSampleApproach(), driver: null }),
  'cancel-ride': () => buildRideState(buildSampleApproach(), [pressControl('Cancel')]),
  'chat-empty': () => buildRideState(buildSampleApproach(), [pressControl('Message')]),
  'in-trip': () => buildRideState(buildSampleTrip()),
  'in-trip-long-text': () => buildRideState(buildSampleTrip({ drop: LONG_PLACE })),
  'in-trip-offline': () =>
    buildRideState(buildSampleTrip(), [waitForText('Arriving at'), disconnectServer()]),
  'change-destination': () =>
    buildRideState(buildSampleTrip(), [pressControl('Change destination')]),
  'destination-pin': () =>
    buildRideState(buildSampleTrip(), [
      pressControl('Change destination'),
      pressControl('Choose on map'),
    ]),
  'destination-quote': () => ({
    user,
    ride: buildSampleTrip(),
    replies: {
      ...buildSafetyReplies(),
      'GET /places': [LONG_PLACE],
      'POST /rides/ride-1/destination-quotes': {
        ...buildSampleQuote(),
        drop: LONG_PLACE,
        estimatedFare: 168,
        maximumFare: 202,
      },
    },
    steps: [
      pressControl('Change destination'),
      typeText('New destination', 'Jayadeva'),
      pressControl('Jayadeva'),
    ],
  }),
  'sos-confirmation': () => buildRideState(buildSampleTrip(), [pressControl('SOS')]),
  sos: () => buildSosState(SOS),
  'sos-error': () => buildSosState(SERVER_ERROR),
  'safety-check': () =>
    buildRideState(buildSampleTrip(), [], {
      check: {
        id: 'check-1',
        rideId: 'ride-1',
        trigger: 'route_deviation',
        createdAt: buildTime(),
        expiresAt: buildTime(60),
      },
    }),
  'pay-and-rate': () => buildRideState(buildCompletedRide()),
  'pay-and-rate-upi-error': () => ({
    user,
    ride: buildCompletedRide({
      paymentMethod: 'digital',
      payment: buildPayment({ method: 'digital', status: 'failed' }),
    }),
    replies: UPI_REPLIES,
  }),
};
