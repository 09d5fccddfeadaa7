import { t } from 'i18next';
import { Platform } from 'react-native';

import { formatPlate } from './format';

/** @typedef {{plate: string, model: string, driverName: string, rideType: string}} SosVehicle */

// Five decimal places are about 1 m.
const COORDINATE_DECIMALS = 5;

/** @returns {SosVehicle | null} */
export function getSosVehicle(ride) {
  if (!ride?.driver) {
    return null;
  }
  const { plate, vehicleModel, name } = ride.driver;
  return { plate, model: vehicleModel, driverName: name, rideType: ride.rideType };
}

export function formatCoordinates({ lat, lng }) {
  return `${lat.toFixed(COORDINATE_DECIMALS)}, ${lng.toFixed(COORDINATE_DECIMALS)}`;
}

/** Returns the URL of a prepared SMS. Without `contact`, she chooses the recipient. */
export function buildSosSmsUrl({ contact, vehicle, position }) {
  const sentences = [
    t('safety.sms.help'),
    vehicle && t('safety.sms.vehicle', { plate: formatPlate(vehicle.plate), model: vehicle.model }),
    position && t('safety.sms.position', { coordinates: formatCoordinates(position) }),
  ];
  const body = encodeURIComponent(sentences.filter(Boolean).join(' '));
  const separator = Platform.OS === 'ios' ? '&' : '?';
  return `sms:${contact?.phone ?? ''}${separator}body=${body}`;
}

/** `sos` is the server's incident, if it is known. */
export function getTeamAlertStatus({ alert, sos, isSignedIn }) {
  if (alert.delivery === 'delivered') {
    return sos?.status === 'acknowledged' ? 'seen' : 'sent';
  }
  if (alert.delivery === 'refused') {
    return 'refused';
  }
  return isSignedIn ? 'unsent' : 'signedOut';
}

export function getContactAlertStatus({ alert, sos }) {
  if (alert.delivery === 'delivered' && sos) {
    return sos.contactAlertStatus;
  }
  if (!alert.contact) {
    return 'no_contact';
  }
  return alert.delivery === 'delivered' ? 'unknown' : 'unsent';
}
