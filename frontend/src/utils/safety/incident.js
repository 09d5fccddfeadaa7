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
