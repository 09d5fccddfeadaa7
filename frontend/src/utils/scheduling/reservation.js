const MINUTE_MS = 60_000;
// The server releases a reservation whose driver is offline this long before the pickup time.
const ONLINE_LEAD_MS = 20 * MINUTE_MS;
const REMINDER_LEAD_MS = 60 * MINUTE_MS;
// The interval of the server's `unreservedSoonCount`.
const URGENT_LEAD_MS = 120 * MINUTE_MS;

/** Returns the ISO time by which the reserving driver must be online. */
export function getOnlineDeadline(pickupAt) {
  return new Date(Date.parse(pickupAt) - ONLINE_LEAD_MS).toISOString();
}

export function isOnlineReminderDue(pickupAt, nowMs) {
  return Date.parse(pickupAt) - nowMs <= REMINDER_LEAD_MS;
}

export function isAssignmentUrgent(pickupAt, nowMs) {
  return Date.parse(pickupAt) - nowMs <= URGENT_LEAD_MS;
}
