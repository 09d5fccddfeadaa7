import { t } from 'i18next';

import { formatDuration, formatTime, preventWrapping } from '../format';

export const PRIORITY = { sos: 0, urgent: 1, low: 2 };

// Times are shown to the minute.
const MIN_SHOWN_DELAY_S = 60;

export function isActiveSos({ priority, status }) {
  return priority === PRIORITY.sos && status !== 'resolved';
}

/** Returns the first person to call: the guest of a passenger's incident, or else the reporter. */
export function getPersonAtRisk({ reporter, guest }) {
  return guest && reporter.role === 'passenger' ? { ...guest, role: 'guest' } : reporter;
}

/** Returns the i18next context that names who raised a guest's incident; otherwise undefined. */
export function getRaiserContext(incident) {
  if (getPersonAtRisk(incident).role !== 'guest') {
    return undefined;
  }
  return incident.isRaisedByGuest ? 'guest' : 'booker';
}

/** Whether the alarm sounds for the incident. */
export function isUnacknowledgedUrgent({ priority, status }) {
  return priority !== PRIORITY.low && status === 'open';
}

/** Whether an alarm after the first is unacknowledged. */
export function isAlertedAgain({ status, createdAt, receivedAt }) {
  return status === 'open' && Date.parse(receivedAt) > Date.parse(createdAt);
}

/** Formats both times of an alarm that reached the server late. Returns null without a delay. */
export function formatDeliveryDelay(pressedAt, receivedAt) {
  const delayS = (Date.parse(receivedAt) - Date.parse(pressedAt)) / 1000;
  if (delayS < MIN_SHOWN_DELAY_S) {
    return null;
  }
  return t('incidents.deliveryDelay', {
    pressedTime: formatTime(pressedAt),
    receivedTime: formatTime(receivedAt),
    delay: preventWrapping(formatDuration(delayS)),
  });
}

/**
 * Returns the reporter's current contacts, then those who were alerted and have since been removed.
 * `status` is the SMS delivery status; undefined if the incident sent that contact none.
 */
export function listEmergencyContacts({ reporter, contactAlerts }) {
  const contacts = reporter.emergencyContacts.map(({ name, phone }) => ({
    name,
    phone,
    status: contactAlerts.find((alert) => alert.phone === phone)?.status,
  }));
  // A guest's SOS alerts the booker, who is the reporter.
  const listedPhones = [reporter.phone, ...contacts.map(({ phone }) => phone)];
  return [...contacts, ...contactAlerts.filter(({ phone }) => !listedPhones.includes(phone))];
}

export function hasFailedContactAlert({ contactAlertStatus, contactAlerts }) {
  return contactAlertStatus === 'failed' || contactAlerts.some(({ status }) => status === 'failed');
}

/** Whether the incident doubts the driver's identity; the driver is its `reporter`. */
export function isDriverIdentityIncident({ incidentType }) {
  return incidentType === 'selfie_mismatch' || incidentType === 'driver_phone_changed';
}

/** Returns the traveller who is called before a doubted driver; null for any other incident. */
export function getAffectedTraveller(incident) {
  if (!isDriverIdentityIncident(incident)) {
    return null;
  }
  return incident.guest ? { ...incident.guest, role: 'guest' } : incident.otherParty;
}
