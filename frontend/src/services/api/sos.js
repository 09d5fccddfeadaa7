import { buildAuthorizationHeader, requestJson } from './apiClient';

/** @typedef {import('./apiTypes').components['schemas']} Schemas */

/** @returns {Promise<Schemas['SafetyStateView']>} */
export function fetchSafetyState() {
  return requestJson({ url: '/safety' });
}

/**
 * A request with the same `raisedAt` is a retry. `rideId` is null for a driver without a ride.
 * `replacedToken`, if set, authenticates the request instead of the session's token.
 *
 * @returns {Promise<Schemas['SosView']>}
 */
export function postSos({ rideId, raisedAt, position, positionAt, replacedToken }) {
  const url = rideId ? `/rides/${rideId}/sos` : '/driver/sos';
  const headers = replacedToken ? buildAuthorizationHeader(replacedToken) : {};
  return requestJson({ method: 'post', url, headers, data: { raisedAt, position, positionAt } });
}

export function postSafeStatus(markedAt) {
  return requestJson({ method: 'post', url: '/safety/sos/safe', data: { markedAt } });
}

export function putSosPosition({ lat, lng, at, accuracyM }) {
  const data = { lat, lng, at, accuracyM };
  return requestJson({ method: 'put', url: '/safety/sos/position', data });
}

export function postOkayAnswer({ id: checkId, rideId }) {
  const url = `/rides/${rideId}/safety-checks/okay`;
  return requestJson({ method: 'post', url, data: { checkId } });
}

export function postInVehicleAnswer({ rideId }, isInVehicle) {
  const url = `/rides/${rideId}/safety-checks/in-vehicle`;
  return requestJson({ method: 'post', url, data: { isInVehicle } });
}
