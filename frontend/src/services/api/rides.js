import { requestJson } from './apiClient';

/** @typedef {import('./apiTypes').components['schemas']['RideView']} Ride */

/** @returns {Promise<Ride>} The same ride when the booking repeats while that ride is active. */
export function bookRide(booking) {
  return requestJson({ method: 'post', url: '/rides', data: booking });
}

/** @returns {Promise<Ride | null>} The active ride, or a completed one until it is paid. */
export function fetchCurrentRide() {
  return requestJson({ url: '/rides/current' });
}

/** @returns {Promise<Ride>} */
export function fetchRide(rideId) {
  return requestJson({ url: `/rides/${rideId}` });
}

/**
 * An item is a whole Ride only while its total is being collected.
 *
 * @returns {Promise<import('./apiTypes').components['schemas']['HistoryPage']>}
 */
export function fetchRides({ cursor, status } = {}) {
  return requestJson({ url: '/rides', params: { cursor, status, summary: true } });
}

/** @returns {Promise<Ride>} */
export function markArrived(rideId, arrival = {}) {
  return requestJson({ method: 'post', url: `/rides/${rideId}/arrive`, data: arrival });
}

/** @returns {Promise<Ride>} */
export function startTrip(rideId, code) {
  return requestJson({ method: 'post', url: `/rides/${rideId}/start`, data: { code } });
}

export function putPassengerPosition(rideId, position) {
  return requestJson({ method: 'put', url: `/rides/${rideId}/passenger-position`, data: position });
}

/** @returns {Promise<Ride>} */
export function completeTrip(rideId, completion) {
  return requestJson({ method: 'post', url: `/rides/${rideId}/complete`, data: completion });
}

/** @returns {Promise<Ride>} */
export function cancelRide(rideId, cancellation = {}) {
  return requestJson({ method: 'post', url: `/rides/${rideId}/cancel`, data: cancellation });
}

/** @returns {Promise<Ride>} */
export function confirmCash(rideId) {
  return requestJson({ method: 'post', url: `/rides/${rideId}/cash-confirmation` });
}

/** @returns {Promise<Ride>} */
export function rateRide(rideId, { stars, comment }) {
  return requestJson({ method: 'put', url: `/rides/${rideId}/rating`, data: { stars, comment } });
}
