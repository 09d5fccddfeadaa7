/**
 * Returns the seconds until the nearest driver who would take this booking, or null without one.
 *
 * @param {import('../../services/api/apiTypes').components['schemas']['QuoteOptionView']} option
 */
export function getPickupEta(option, hasMaleCompanion) {
  return hasMaleCompanion ? option.pickupEtaWithCompanionS : option.pickupEtaS;
}
