import { calculateDistanceM, calculatePathLengthM, projectOntoSegment } from '../geo';

/** @typedef {import('../geo').Point} Point */

// Route points within this multiple of the vehicle's offset are skipped, so that the drawn line
// merges with the route at a shallow angle instead of a right angle.
const MERGE_DISTANCE_RATIO = 3;

/**
 * @typedef {object} RouteProgress
 * @property {Point[]} fullRoute
 * @property {Point[]} travelledRoute From the route's start to the vehicle.
 * @property {Point[]} remainingRoute From the vehicle to the route's end.
 * @property {number} remainingDistanceM
 * @property {number} remainingDurationS
 * @property {number} completedFraction Between 0 and 1.
 */

function findNearestSegment(points, position) {
  return points
    .slice(1)
    .map((end, index) => {
      const projection = projectOntoSegment(position, points[index], end);
      return { endIndex: index + 1, projection, offsetM: calculateDistanceM(position, projection) };
    })
    .reduce((nearest, segment) => (segment.offsetM < nearest.offsetM ? segment : nearest));
}

/**
 * Splits a route at the vehicle. The polyline can be shorter than the road distance, so the
 * remaining share of the polyline scales the route's own `distanceM` and `durationS`.
 *
 * @param {{points: Point[], distanceM: number, durationS: number}} route
 * @param {Point | null | undefined} position Without one, the whole route remains.
 * @returns {RouteProgress}
 */
export function calculateRouteProgress({ points, distanceM, durationS }, position) {
  const routeLengthM = calculatePathLengthM(points);
  if (!position || routeLengthM === 0) {
    return {
      fullRoute: points,
      travelledRoute: [],
      remainingRoute: points,
      remainingDistanceM: distanceM,
      remainingDurationS: durationS,
      completedFraction: 0,
    };
  }

  const { endIndex, projection, offsetM } = findNearestSegment(points, position);
  const vehiclePoint = { lat: position.lat, lng: position.lng };
  const pointsAhead = points.slice(endIndex);
  // A vehicle off the polyline converges on the end; it does not first return to the projection.
  const remainingLengthM = Math.hypot(offsetM, calculatePathLengthM([projection, ...pointsAhead]));
  const remainingFraction = remainingLengthM / routeLengthM;
  const isBeyondMerge = (point) =>
    calculateDistanceM(vehiclePoint, point) > offsetM * MERGE_DISTANCE_RATIO;

  return {
    fullRoute: points,
    travelledRoute: [points[0], ...points.slice(1, endIndex).filter(isBeyondMerge), vehiclePoint],
    remainingRoute: [
      vehiclePoint,
      ...pointsAhead.slice(0, -1).filter(isBeyondMerge),
      points.at(-1),
    ],
    remainingDistanceM: Math.round(distanceM * remainingFraction),
    remainingDurationS: Math.round(durationS * remainingFraction),
    completedFraction: Math.max(0, 1 - remainingFraction),
  };
}
