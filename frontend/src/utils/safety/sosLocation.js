/**
 * @typedef {object} SosLocation
 * @property {number} lat
 * @property {number} lng
 * @property {'phone' | 'lastKnown' | 'vehicle' | 'pickup'} source
 * @property {string} [at] ISO 8601; absent for the pickup.
 */

const MAX_CURRENT_AGE_MS = 60_000;

function isCurrent(position, now) {
  return Boolean(position) && now - Date.parse(position.at) <= MAX_CURRENT_AGE_MS;
}

function buildLocation({ lat, lng, at }, source) {
  return { lat, lng, at, source };
}

// An alert stored by an earlier release has no `positionAt`.
function getPressPosition({ position, positionAt, raisedAt }) {
  return position && { ...position, at: positionAt ?? raisedAt };
}

/**
 * Returns the best known location of the person whom `alert` concerns, or null.
 *
 * @param {object} sources
 * @param {import('../../stores/sosStore').SosAlert} sources.alert
 * @param {?import('../../services/tracking/phonePosition').PhoneFix} sources.fix The phone's newest position.
 * @param {?import('../../services/api/rides').Ride} sources.ride
 * @param {?{lat: number, lng: number, at: string}} sources.vehiclePosition
 * @param {number} sources.now Epoch milliseconds on the server's clock.
 * @returns {SosLocation | null}
 */
export function getSosLocation({ alert, fix, ride, vehiclePosition, now }) {
  const phonePosition = alert.guestName ? null : (fix ?? getPressPosition(alert));
  const tripPosition = ride?.status === 'in_trip' ? vehiclePosition : null;

  if (isCurrent(phonePosition, now)) {
    return buildLocation(phonePosition, 'phone');
  }
  if (tripPosition && (!phonePosition || isCurrent(tripPosition, now))) {
    return buildLocation(tripPosition, 'vehicle');
  }
  if (phonePosition) {
    return buildLocation(phonePosition, 'lastKnown');
  }
  const isAwaitingPickup = ride?.passengerId === alert.userId && !ride.statusTimes.in_trip;
  return isAwaitingPickup ? buildLocation(ride.pickup, 'pickup') : null;
}
