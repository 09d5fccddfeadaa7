import { enqueueSosAlert } from '../../../src/stores/sosStore';
import { getSosVehicle } from '../../../src/utils/sos';
import { buildTime, buildUser, PICKUP } from '../../../test/support/factories';
import { Refusal, SERVER_ERROR } from '../cannedServer';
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

const SOS_ROUTE = 'POST /rides/ride-1/sos';

// The confirmation button is not pressed, because it would open the dialler on the emergency number.
function buildSosState({
  sos,
  user = PASSENGER,
  ride = buildSampleTrip(),
  position = PICKUP,
  permission,
  replies,
  steps = [],
}) {
  const { id: userId, emergencyContactName: name, emergencyContactPhone: phone } = user;
  const contact = phone ? { name, phone } : null;
  const alert = { userId, rideId: ride.id, vehicle: getSosVehicle(ride), position, contact };
  const incident = {
    id: 'incident-1',
    rideId: ride.id,
    status: 'open',
    contactAlertStatus: 'sent',
    ...sos,
  };
  return {
    user,
    ride,
    permission,
    replies: { ...buildSafetyReplies({ sos: incident }), [SOS_ROUTE]: incident, ...replies },
    steps: [waitForText('SOS'), () => enqueueSosAlert(alert), ...steps],
  };
}

function buildCheckState(trigger, remainingSeconds, steps) {
  const check = {
    id: 'check-1',
    rideId: 'ride-1',
    trigger,
    createdAt: buildTime(remainingSeconds - 180),
    expiresAt: buildTime(remainingSeconds),
  };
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

export const SAFETY_STATES = {
  'sos-confirmation': () => ({
    user: PASSENGER,
    ride: buildSampleTrip(),
    replies: buildSafetyReplies(),
    steps: [pressControl('SOS')],
  }),
  'sos-unsent': () => buildSosState({ replies: { [SOS_ROUTE]: SERVER_ERROR } }),
  'sos-refused': () =>
    buildSosState({ replies: { [SOS_ROUTE]: new Refusal(409, 'sos_unavailable') } }),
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
  'sos-long-text': () =>
    buildSosState({
      user: { ...PASSENGER, emergencyContactName: LONG_NAME },
      ride: buildLongTextRide(),
      replies: { 'GET /places/nearest': LONG_PLACE },
    }),
  'sos-mark-safe': () => buildSosState({ steps: [pressControl('I’m safe now')] }),
  'sos-in-background': () => buildSosState({ steps: [pressControl('Back')] }),
  'safety-check': () => buildCheckState('route_deviation', 140),
  'safety-check-expired': () => buildCheckState('long_stop', 0),
  'safety-check-error': () => buildCheckState('long_stop', 140, [pressControl('Yes, I’m okay')]),
  'safety-check-reached-safely': () => buildCheckState('reached_safely', 170),
};
