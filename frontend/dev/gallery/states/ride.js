import { enqueueSosAlert } from '../../../src/stores/sosStore';
import { getSosVehicle } from '../../../src/utils/sos';
import {
  buildCancelledRide,
  buildCompletedRide,
  buildConfig,
  buildPayment,
  buildTime,
  DROP,
  PICKUP,
} from '../../../test/support/factories';
import { PENDING, SERVER_ERROR } from '../cannedServer';
import {
  buildListStates,
  buildLongTextRide,
  buildPastRides,
  buildSafetyReplies,
  buildSampleApproach,
  buildSampleQuote,
  buildSampleTrip,
  LONG_PLACE,
  PASSENGER,
} from '../samples';
import { disconnectServer, pressControl, selectTab, typeText, waitForText } from '../steps';

const user = PASSENGER;
const UPI_REPLIES = { 'GET /config': buildConfig({ paymentMethods: ['cash', 'digital'] }) };
const SOS = {
  id: 'incident-1',
  rideId: 'ride-1',
  incidentType: 'sos',
  status: 'acknowledged',
  contactAlertStatus: 'sent',
  createdAt: buildTime(),
  markedSafeAt: null,
};
const OPEN_RIDE_DETAIL = [selectTab('Rides'), pressControl('Jayadeva')];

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

function buildRideDetailState(steps) {
  const ride = buildPastRides()[1];
  return { user, steps, replies: { 'GET /rides': { items: [ride] }, 'GET /rides/ride-2': ride } };
}

function buildSharedTrip() {
  return {
    status: 'in_trip',
    sharerRole: 'passenger',
    passengerName: 'Ananya',
    driverName: 'Lakshmi',
    vehicleModel: 'Maruti Swift',
    plate: 'KA01AB1234',
    pickupLabel: PICKUP.label,
    dropLabel: DROP.label,
    endedAt: null,
    position: { ...PICKUP, heading: 210, at: buildTime() },
    progress: {
      travelledRoute: [],
      remainingRoute: [PICKUP, DROP],
      remainingDistanceM: 5000,
      remainingDurationS: 900,
      completedFraction: 0.1,
    },
    stalePositionAgeS: 15,
    refreshIntervalS: 5,
    emergencyNumber: '112',
  };
}

function buildSharedTripState(reply) {
  return { linkPath: '/trip/sample', replies: { 'GET /trip/sample/data': reply } };
}

export const RIDE_STATES = {
  'ride-cancelled': () => ({
    user,
    ride: buildCancelledRide({ cancelledBy: 'system', cancelCause: 'operations' }),
  }),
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
  ...buildListStates('history', {
    user,
    steps: [selectTab('Rides')],
    route: 'GET /rides',
    buildItems: buildPastRides,
  }),
  'ride-detail': () => buildRideDetailState(OPEN_RIDE_DETAIL),
  'shared-trip': () => buildSharedTripState(buildSharedTrip()),
  'shared-trip-loading': () => buildSharedTripState(PENDING),
  'shared-trip-error': () => buildSharedTripState(SERVER_ERROR),
};
