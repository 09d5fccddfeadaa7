import { requestJson } from './apiClient';

/** @typedef {import('./apiTypes').components['schemas']} Schemas */

/** @returns {Promise<Schemas['SafetyStateView']>} */
export function fetchSafetyState() {
  return requestJson({ url: '/safety' });
}

/** @returns {Promise<Schemas['SosView']>} The same incident for a repeated request. */
export function postSos({ rideId, raisedAt, position }) {
  return requestJson({ method: 'post', url: `/rides/${rideId}/sos`, data: { raisedAt, position } });
}

export function postSafeStatus(rideId) {
  return requestJson({ method: 'post', url: `/rides/${rideId}/sos/safe` });
}

export function answerSafetyChecks(rideId) {
  return requestJson({ method: 'post', url: `/rides/${rideId}/safety-checks/okay` });
}
