import { t } from 'i18next';

import { getCancellationExplanation } from './cancellationText';
import { formatPlate, getFirstName } from './format';

function translateNotification(key, values) {
  return {
    title: t(`notifications.${key}.title`, values),
    body: t(`notifications.${key}.body`, values),
  };
}

function buildDriverNotification(key, { name, vehicleModel, plate }) {
  const values = { name: getFirstName(name), vehicle: vehicleModel, plate: formatPlate(plate) };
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
 * @param {import('../services/rides').Ride} ride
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
      return buildDriverNotification('matched', ride.driver);
    case 'arrived':
      return buildDriverNotification('arrived', ride.driver);
    default:
      return null;
  }
}
