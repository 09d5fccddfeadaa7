import { requestJson } from './apiClient';

/** @typedef {import('./apiTypes').components['schemas']} Schemas */

/** @returns {Promise<Schemas['ShareLinkView']>} */
export function createShareLink(rideId) {
  return requestJson({ method: 'post', url: `/rides/${rideId}/share-links` });
}

/** @returns {Promise<Schemas['ShareStateView']>} */
export function fetchShareState(rideId) {
  return requestJson({ url: `/rides/${rideId}/share-links` });
}

export function revokeShareLinks(rideId) {
  return requestJson({ method: 'delete', url: `/rides/${rideId}/share-links` });
}

/** @returns {Promise<Schemas['BatteryHandoverView']>} */
export function requestBatteryHandover(rideId) {
  return requestJson({ method: 'post', url: `/rides/${rideId}/battery-handover` });
}

/** @returns {Promise<Schemas['SharedTripView']>} */
export function fetchSharedTrip(token) {
  return requestJson({ url: `/trip/${token}/data` });
}
