import { t } from 'i18next';

import { formatPlate, formatVehicle } from '../format';
import { getFirstName } from '../personName';
import { getCancellationExplanation } from './cancellationText';
import { buildGuestOptions, getGuestName } from './guest';

const PASSENGER_ANNOUNCEMENT_KEYS = {
  requested: 'ride.searching.title',
  in_trip: 'notifications.tripStarted',
  completed: 'ride.payment.title',
};

function translateNotification(key, values) {
  return {
    title: t(`notifications.${key}.title`, values),
    body: t(`notifications.${key}.body`, values),
  };
}

function buildDriverNotification(key, ride) {
  const { name, vehicleModel, vehicleColour, plate } = ride.driver;
  const values = {
    ...buildGuestOptions(getGuestName(ride)),
    name: getFirstName(name),
    vehicle: formatVehicle(vehicleModel, vehicleColour),
    plate: formatPlate(plate),
  };
  return translateNotification(key, values);
}

function buildCancellationNotification(ride, role) {
  if (ride.cancelReason === 'no_driver') {
    return translateNotification('noDrivers');
  }
  return { title: t('notifications.cancelled'), body: getCancellationExplanation(ride, role) };
}

/**
 * Returns the notification that announces the status of `ride` to `role`, or null if it has none.
 * The ride code is left out, because a locked phone shows notifications.
 *
 * @param {import('../../services/api/rides').Ride} ride
 * @returns {{title: string, body: string} | null}
 */
export function buildRideNotification(ride, role) {
  if (ride.status === 'cancelled') {
    return ride.cancelledBy === role ? null : buildCancellationNotification(ride, role);
  }
  if (role !== 'passenger') {
    return null;
  }
  switch (ride.status) {
    case 'requested':
      return ride.previousRideId ? translateNotification('newSearch') : null;
    case 'matched':
    case 'arriving':
      return buildDriverNotification('matched', ride);
    case 'arrived':
      return buildDriverNotification('arrived', ride);
    default:
      return null;
  }
}

/**
 * Returns the screen reader announcement for the status of `ride`, or null. For a driver, only a
 * cancellation is announced: the driver's own actions cause the other statuses.
 *
 * @param {import('../../services/api/rides').Ride} ride
 */
export function buildRideAnnouncement(ride, role) {
  const notification = buildRideNotification(ride, role);
  if (notification) {
    return `${notification.title}. ${notification.body}`;
  }
  const key = PASSENGER_ANNOUNCEMENT_KEYS[ride.status];
  return role === 'passenger' && key ? t(key, buildGuestOptions(getGuestName(ride))) : null;
}
