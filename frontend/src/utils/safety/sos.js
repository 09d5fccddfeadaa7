import { t } from 'i18next';
import { Platform } from 'react-native';

import { formatPlate, formatTime } from '../format';
import { buildGuestOptions } from '../ride/guest';

/** @typedef {{plate: string, model: string, driverName: string, rideType: string}} SosVehicle */
/** @typedef {{name: string, phone: ?string}} SosContact `phone` is null if it cannot receive SMS. */
/** @typedef {import('../../stores/sosStore').SosAlert} SosAlert */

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

/** @returns {SosContact | null} */
export function getSosContact(user) {
  if (!user.emergencyContactPhone) {
    return null;
  }
  // The field is absent from a user that an earlier release has cached.
  const phone = user.canTextEmergencyContact === false ? null : user.emergencyContactPhone;
  return { name: user.emergencyContactName, phone };
}

/**
 * Returns the SOS to show as active, or null. The server's `sos` decides, except while it has not
 * loaded or `storedAlert` holds something that the server has not received.
 *
 * @returns {SosAlert | null}
 */
export function getActiveSosAlert({ storedAlert, safetyState, user }) {
  if (storedAlert?.isMarkedSafe) {
    return null;
  }
  if (storedAlert && (storedAlert.delivery !== 'delivered' || !safetyState)) {
    return storedAlert;
  }
  const sos = safetyState?.sos;
  if (!sos || sos.markedSafeAt) {
    return null;
  }
  return storedAlert?.rideId === sos.rideId ? storedAlert : convertToAlert(sos, user);
}

function convertToAlert(sos, user) {
  return {
    userId: user.id,
    rideId: sos.rideId,
    guestName: sos.guestName,
    // A state that an earlier release has cached has no `raisedAt`.
    raisedAt: sos.raisedAt ?? sos.createdAt,
    position: null,
    contact: getSosContact(user),
    vehicle: null,
    delivery: 'delivered',
    isMarkedSafe: false,
  };
}

export function formatCoordinates({ lat, lng }) {
  return `${lat.toFixed(COORDINATE_DECIMALS)}, ${lng.toFixed(COORDINATE_DECIMALS)}`;
}

/** Returns the URL of a prepared SMS. Without a contact's phone, the user chooses the recipient. */
export function buildSosSmsUrl({ alert: { rideId, contact, guestName }, vehicle, location }) {
  const guestOptions = buildGuestOptions(guestName);
  const sentences = [
    t(rideId ? 'safety.sms.help' : 'safety.sms.helpWithoutRide', guestOptions),
    vehicle && t('safety.sms.vehicle', { plate: formatPlate(vehicle.plate), model: vehicle.model }),
    location &&
      t(`safety.sms.location.${location.source}`, {
        ...guestOptions,
        coordinates: formatCoordinates(location),
        time: location.at && formatTime(location.at),
      }),
  ];
  const body = encodeURIComponent(sentences.filter(Boolean).join(' '));
  const separator = Platform.OS === 'ios' ? '&' : '?';
  return `sms:${contact?.phone ?? ''}${separator}body=${body}`;
}

/** `sos` is the server's incident, if it is known. */
export function getTeamAlertStatus({ alert, sos, isSignedIn, locationAccess }) {
  if (alert.delivery === 'delivered') {
    return sos?.status === 'acknowledged' ? 'seen' : 'sent';
  }
  if (alert.delivery === 'refused') {
    return 'refused';
  }
  if (!isSignedIn) {
    return 'signedOut';
  }
  // Only location updates keep the retries running in the background.
  return locationAccess && locationAccess !== 'background' ? 'unsentInForeground' : 'unsent';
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
