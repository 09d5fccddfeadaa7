// Within the error of a phone's position, a distance and a driving time would only mislead.
const MAX_NEARBY_DISTANCE_M = 50;

export function isPickupNearby(distanceM) {
  return distanceM <= MAX_NEARBY_DISTANCE_M;
}
