import { t } from 'i18next';

/**
 * Returns why a cancelled ride ended, addressed to `role`. A cause without a text of its own,
 * such as a passenger's private reason, is reduced to who cancelled.
 *
 * @param {import('../../services/api/rides').Ride} ride
 * @param {'passenger' | 'driver'} role
 */
export function getCancellationExplanation({ cancelCause, cancelledBy }, role) {
  return t([
    `cancellation.explanation.${role}.${cancelCause}`,
    `cancellation.explanation.${role}.${cancelledBy}`,
  ]);
}
