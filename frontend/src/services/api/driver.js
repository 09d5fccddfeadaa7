import { requestJson } from './apiClient';

/** @typedef {import('./apiTypes').components['schemas']} Schemas */

/** @returns {Promise<Schemas['DriverProfileView']>} */
export function fetchDriverProfile() {
  return requestJson({ url: '/driver/profile' });
}

export function setAvailability(online) {
  return requestJson({ method: 'put', url: '/driver/availability', data: { online } });
}

/** @param {Schemas['DriverPreferencesRequest']} preferences */
export function updateDriverPreferences(preferences) {
  return requestJson({ method: 'put', url: '/driver/preferences', data: preferences });
}

/** Resolves once the server has stored the pings. */
export function postPings(pings) {
  return requestJson({ method: 'post', url: '/driver/pings', data: pings });
}

/** @returns {Promise<Schemas['OfferView'] | null>} */
export function fetchOffer() {
  return requestJson({ url: '/driver/offer' });
}

export function respondToOffer({ rideId, accepted }) {
  return requestJson({ method: 'post', url: '/driver/offer/response', data: { rideId, accepted } });
}

export function fetchTodayEarnings() {
  return requestJson({ url: '/driver/earnings/today' });
}

export function fetchDriverRequests({ cursor } = {}) {
  return requestJson({ url: '/driver/requests', params: { cursor } });
}
