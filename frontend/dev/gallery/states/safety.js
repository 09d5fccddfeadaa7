import { enqueueSosAlert } from '../../../src/stores/sosStore';
import { getGuestName } from '../../../src/utils/ride/guest';
import { getEmergencyContacts } from '../../../src/utils/safety/emergencyContact';
import { getSosVehicle } from '../../../src/utils/safety/sos';
import { buildContactAlert, KAVYA, MEERA, RAVI } from '../../../test/support/factories/contacts';
import { GUEST } from '../../../test/support/factories/guest';
import {
  buildCancelledRide,
  buildSafetyCheck,
  buildSafetyState,
  buildSos,
  buildTime,
  buildUser,
  PICKUP,
} from '../../../test/support/factories/index';
import {
  buildLongTextRide,
  buildSafetyReplies,
  buildSampleApproach,
  buildSampleTrip,
  LONG_NAME,
  LONG_PLACE,
  PASSENGER,
} from '../samples';
import { pressControl, waitForText } from '../steps';
import { ErrorReply, SERVER_ERROR } from '../stubServer';
import { buildDriverState } from './driverSamples';

const SOS_ROUTE = 'POST /rides/ride-1/sos';

// The confirmation button is not pressed, because it would open the dialler on the emergency number.
function buildSosState({
  sos,
  user = PASSENGER,
  ride = buildSampleTrip(),
  position = PICKUP,
  permission,
  location,
  replies,
  steps = [],
}) {
  const alert = {
    userId: user.id,
    rideId: ride.id,
    guestName: getGuestName(ride),
    vehicle: getSosVehicle(ride),
    position,
    contacts: getEmergencyContacts(user),
  };
  const incident = buildSos(sos);
  return {
    user,
    ride,
    permission,
    location,
    replies: { ...buildSafetyReplies({ sos: incident }), [SOS_ROUTE]: incident, ...replies },
    steps: [waitForText('SOS'), () => enqueueSosAlert(alert), ...steps],
  };
}

function buildUndeliveredSosState(reply, options) {
  return buildSosState({ ...options, replies: { ...buildSafetyReplies(), [SOS_ROUTE]: reply } });
}

function buildCheckState(trigger, remainingSeconds, steps) {
  const check = buildSafetyCheck({
    trigger,
    createdAt: buildTime(remainingSeconds - 180),
    expiresAt: buildTime(remainingSeconds),
  });
  return {
    user: PASSENGER,
    ride: buildSampleTrip(),
    replies: {
      ...buildSafetyReplies({ check }),
      'POST /rides/ride-1/safety-checks/okay': SERVER_ERROR,
    },
    steps,
  };
}

function buildGuestCheckState(trigger) {
  return {
    user: PASSENGER,
    ride: buildSampleTrip({ guest: GUEST }),
    replies: buildSafetyReplies({ check: buildSafetyCheck({ trigger, guestName: 'Kamala' }) }),
  };
}

function buildInVehicleState({
  ride = { ...buildSampleApproach(), status: 'arrived' },
  answerReply = null,
  steps,
}) {
  let check = buildSafetyCheck({ trigger: 'left_pickup' });
  return {
    user: PASSENGER,
    ride,
    replies: {
      'GET /safety': () => buildSafetyState({ sosRideId: 'ride-1', check }),
      'POST /rides/ride-1/safety-checks/in-vehicle': () => {
        check = answerReply === SERVER_ERROR ? check : null;
        return answerReply;
      },
    },
    steps,
  };
}

export const SAFETY_STATES = {
  'sos-confirmation': () => ({
    user: PASSENGER,
    ride: buildSampleTrip(),
    replies: buildSafetyReplies(),
    steps: [pressControl('SOS')],
  }),
  'sos-unsent': () => buildUndeliveredSosState(SERVER_ERROR),
  'sos-unsent-location-off': () =>
    buildUndeliveredSosState(SERVER_ERROR, {
      position: null,
      location: { areServicesEnabled: false },
    }),
  'sos-refused': () => buildUndeliveredSosState(new ErrorReply(409, 'sos_unavailable')),
  'sos-sent': () => buildSosState({ sos: { contactAlertStatus: 'queued' } }),
  'sos-seen': () => buildSosState({ sos: { status: 'acknowledged' } }),
  'sos-permission-denied': () =>
    buildSosState({
      sos: { contactAlertStatus: 'no_contact' },
      user: buildUser(),
      ride: buildSampleApproach(),
      position: null,
      permission: 'denied',
    }),
  'sos-vehicle-location': () => buildSosState({ position: null, permission: 'denied' }),
  'guest-sos': () =>
    buildSosState({
      sos: { guestName: 'Kamala' },
      ride: buildSampleTrip({ guest: GUEST }),
      position: null,
    }),
  'guest-safety-check': () => buildGuestCheckState('route_deviation'),
  'guest-safety-check-in-vehicle': () => buildGuestCheckState('left_pickup'),
  'sos-three-contacts': () =>
    buildSosState({
      sos: {
        contactAlerts: [
          buildContactAlert(MEERA, 'sent'),
          buildContactAlert(KAVYA, 'queued'),
          buildContactAlert(RAVI, 'failed'),
        ],
      },
    }),
  'contact-invitation': () => ({
    user: buildUser(),
    ride: buildSampleApproach(),
    replies: buildSafetyReplies(),
  }),
  'contact-invitation-in-trip': () => ({
    user: buildUser(),
    ride: buildSampleTrip(),
    replies: buildSafetyReplies(),
  }),
  'sos-contact-failed': () => buildSosState({ sos: { contactAlertStatus: 'failed' } }),
  'sos-location-interrupted': () =>
    buildSosState({ replies: { 'PUT /safety/sos/position': SERVER_ERROR } }),
  'sos-driver-without-ride': () =>
    buildDriverState({
      replies: {
        'GET /safety': buildSafetyState({
          sos: buildSos({ rideId: null, contactAlertStatus: 'no_contact' }),
        }),
      },
      steps: [pressControl('SOS active')],
    }),
  'sos-driver-active': () =>
    buildDriverState({
      replies: { 'GET /safety': buildSafetyState({ sos: buildSos({ rideId: null }) }) },
    }),
  'sos-no-drivers': () => ({
    user: PASSENGER,
    ride: buildCancelledRide({ cancelledBy: 'system', cancelReason: 'no_driver' }),
    replies: buildSafetyReplies(),
  }),
  'sos-long-text': () =>
    buildSosState({
      user: { ...PASSENGER, emergencyContacts: [{ ...MEERA, name: LONG_NAME }] },
      ride: buildLongTextRide(),
      replies: { 'GET /places/nearest': LONG_PLACE },
    }),
  'sos-mark-safe': () => buildSosState({ steps: [pressControl('I’m safe now')] }),
  'sos-in-background': () => buildSosState({ steps: [pressControl('Back')] }),
  'safety-check': () => buildCheckState('route_deviation', 140),
  'safety-check-expired': () => buildCheckState('long_stop', 0),
  'safety-check-error': () => buildCheckState('long_stop', 140, [pressControl('Yes, I’m okay')]),
  'safety-check-reached-safely': () => buildCheckState('reached_safely', 170),
  'safety-check-in-vehicle': () => buildInVehicleState({}),
  'safety-check-in-vehicle-error': () =>
    buildInVehicleState({ answerReply: SERVER_ERROR, steps: [pressControl('Yes, I’m in it')] }),
  'safety-check-in-vehicle-yes': () =>
    buildInVehicleState({ steps: [pressControl('Yes, I’m in it')] }),
  'safety-check-in-vehicle-cancelled': () =>
    buildInVehicleState({
      ride: buildCancelledRide({ cancelledBy: 'driver' }),
      steps: [waitForText('Are you in this vehicle?'), pressControl('Close')],
    }),
};
