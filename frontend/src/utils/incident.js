export const PRIORITY = { sos: 0, urgent: 1, low: 2 };

export function isActiveSos({ priority, status }) {
  return priority === PRIORITY.sos && status !== 'resolved';
}

/** Whether the alarm sounds for the incident. */
export function isUntakenUrgent({ priority, status }) {
  return priority !== PRIORITY.low && status === 'open';
}
