import { requestJson } from './apiClient';

/** @typedef {import('./apiTypes').components['schemas']['ScheduledRideView']} ScheduledRide */

/** @returns {Promise<ScheduledRide>} The first occurrence. Repeating a `quoteId` adds no duplicate. */
export function scheduleRide(booking) {
  return requestJson({ method: 'post', url: '/scheduled-rides', data: booking });
}

/** @returns {Promise<{items: ScheduledRide[], nextCursor: string | null}>} Soonest first. */
export function fetchScheduledRides() {
  return requestJson({ url: '/scheduled-rides' });
}

/** @returns {Promise<ScheduledRide>} */
export function fetchScheduledRide(scheduledRideId) {
  return requestJson({ url: `/scheduled-rides/${scheduledRideId}` });
}

/** For an occurrence of a series, the other occurrences remain. */
export function cancelScheduledRide(scheduledRideId) {
  return requestJson({ method: 'delete', url: `/scheduled-rides/${scheduledRideId}` });
}

export function endRideSeries(seriesId) {
  return requestJson({ method: 'delete', url: `/ride-series/${seriesId}` });
}

export function fetchRegularDrivers() {
  return requestJson({ url: '/me/regular-drivers' });
}

/** Adds the driver of the ride with `rideId`, which the passenger has rated 4 or 5. */
export function addRegularDriver(rideId) {
  return requestJson({ method: 'post', url: '/me/regular-drivers', data: { rideId } });
}

export function removeRegularDriver(driverId) {
  return requestJson({ method: 'delete', url: `/me/regular-drivers/${driverId}` });
}
