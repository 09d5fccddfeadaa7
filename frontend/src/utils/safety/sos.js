import { t } from 'i18next';
import { Platform } from 'react-native';

import { formatPlate, formatTime, formatVehicle } from '../format';
import { buildGuestOptions } from '../ride/guest';
import { getEmergencyContacts } from './emergencyContact';

/** @typedef {{plate: string, model: string, driverName: string, rideType: string}} SosVehicle */
/** @typedef {{name: ?string, phone: ?string, canReceiveSms: boolean}} SosContact */
/** @typedef {import('../../stores/sosStore').SosAlert} SosAlert */

// Five decimal places are about 1 m.
const COORDINATE_DECIMALS = 5;

/** @returns {SosVehicle | null} */
export function getSosVehicle(ride) {
  if (!ride?.driver) {
    return null;
  }
  const { plate, vehicleModel, vehicleColour, name } = ride.driver;
  return {
    plate,
    model: formatVehicle(vehicleModel, vehicleColour),
    driverName: name,
    rideType: ride.rideType,
  };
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
    contacts: getEmergencyContacts(user),
    vehicle: null,
    delivery: 'delivered',
    isMarkedSafe: false,
  };
}

export function formatCoordinates({ lat, lng }) {
  return `${lat.toFixed(COORDINATE_DECIMALS)}, ${lng.toFixed(COORDINATE_DECIMALS)}`;
}

/** Returns the URL of a prepared SMS. If `phones` is empty, the user chooses the recipient. */
export function buildSosSmsUrl({ alert: { rideId, guestName }, phones = [], vehicle, location }) {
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
  const recipients = phones.join(',');
  if (Platform.OS !== 'ios') {
    return `sms:${recipients}?body=${body}`;
  }
  // Messages on iOS takes several recipients only in the `addresses` parameter.
  return phones.length > 1
    ? `sms:/open?addresses=${recipients}&body=${body}`
    : `sms:${recipients}&body=${body}`;
}

/** `sos` is the server's incident, if it is known. */
export function getTeamAlertStatus({ alert, sos, isSignedIn, locationAccess }) {
  if (alert.delivery === 'delivered' && !isSignedIn) {
    return 'sentSignedOut';
  }
  if (alert.delivery === 'delivered') {
    return sos?.status === 'acknowledged' ? 'seen' : 'sent';
  }
  if (alert.delivery === 'refused') {
    return 'refused';
  }
  if (!isSignedIn) {
    // The end of a session stops the location updates.
    return alert.replacedToken ? 'unsentInForeground' : 'signedOut';
  }
  // Only location updates keep the retries running in the background.
  return locationAccess && locationAccess !== 'background' ? 'unsentInForeground' : 'unsent';
}

/** Returns each contact with the `status` of the server's SMS to it. */
export function getContactAlerts({ alert, sos }) {
  const applyStatus = (status) => alert.contacts.map((contact) => ({ ...contact, status }));
  if (alert.delivery !== 'delivered') {
    return applyStatus('unsent');
  }
  if (!sos) {
    return applyStatus('unknown');
  }
  if (sos.contactAlertStatus === 'no_contact') {
    return [];
  }
  // An incident from an earlier release can have only the summary status.
  return sos.contactAlerts?.length > 0 ? sos.contactAlerts : applyStatus(sos.contactAlertStatus);
}

/** Returns the numbers that can receive SMS and to which the server has not sent its own. */
export function getUnreachedPhones({ alert, contactAlerts }) {
  const unreachablePhones = alert.contacts
    .filter((contact) => !contact.canReceiveSms)
    .map((contact) => contact.phone);
  return contactAlerts
    .filter(({ phone, status }) => status !== 'sent' && !unreachablePhones.includes(phone))
    .map(({ phone }) => phone);
}
