import { requestJson } from './apiClient';

/** @typedef {import('./apiTypes').components['schemas']} Schemas */

/** Soonest first: the driver's own reservations if `isReserved`, otherwise the open rides. */
export function fetchDriverScheduledRides({ isReserved, cursor }) {
  return requestJson({ url: '/driver/scheduled-rides', params: { reserved: isReserved, cursor } });
}

export function reserveRide(scheduledRideId) {
  const url = `/driver/scheduled-rides/${scheduledRideId}/reservation`;
  return requestJson({ method: 'put', url });
}

export function withdrawReservation(scheduledRideId) {
  const url = `/driver/scheduled-rides/${scheduledRideId}/reservation`;
  return requestJson({ method: 'delete', url });
}

/** Unreserved rides first, then soonest first. */
export function fetchAllScheduledRides(cursor) {
  return requestJson({ url: '/ops/scheduled-rides', params: { cursor } });
}

export function fetchCandidates(scheduledRideId) {
  return requestJson({ url: `/ops/scheduled-rides/${scheduledRideId}/candidates` });
}

export function assignDriver(scheduledRideId, driverId) {
  const url = `/ops/scheduled-rides/${scheduledRideId}/driver`;
  return requestJson({ method: 'put', url, data: { driverId } });
}
