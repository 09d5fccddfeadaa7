// Within GPS error, a distance and a driving time are not meaningful.
const MAX_NEARBY_DISTANCE_M = 50;

export function isPickupNearby(distanceM) {
  return distanceM <= MAX_NEARBY_DISTANCE_M;
}

/**
 * Returns the seconds until the nearest driver who would take this booking, or null without one.
 *
 * @param {import('../../services/api/apiTypes').components['schemas']['QuoteOptionView']} option
 */
export function getPickupEta(option, hasMaleCompanion) {
  return hasMaleCompanion ? option.pickupEtaWithCompanionS : option.pickupEtaS;
}
