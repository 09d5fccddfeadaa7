import polyline from '@mapbox/polyline';
import getDistance from 'geolib/es/getDistance';

/** @typedef {{lat: number, lng: number}} Point */

const DISTANCE_ACCURACY_M = 0.01;

/**
 * @param {Point} start
 * @param {Point} end
 * @returns {number} Great-circle distance in metres.
 */
export function calculateDistanceM(start, end) {
  return getDistance(start, end, DISTANCE_ACCURACY_M);
}

/**
 * @param {Point[]} points
 * @returns {number} Sum of the segment lengths in metres.
 */
export function calculatePathLengthM(points) {
  return points
    .slice(1)
    .reduce((lengthM, point, index) => lengthM + calculateDistanceM(points[index], point), 0);
}

/**
 * @param {Point} start
 * @param {Point} end
 * @param {number} fraction 0 returns `start` and 1 returns `end`.
 * @returns {Point}
 */
export function interpolatePoint(start, end, fraction) {
  return {
    lat: start.lat + (end.lat - start.lat) * fraction,
    lng: start.lng + (end.lng - start.lng) * fraction,
  };
}

/**
 * Returns the point of the segment `start`-`end` that is nearest to `point`. The projection is
 * equirectangular, so it is valid for segments of city scale.
 *
 * @param {Point} point
 * @param {Point} start
 * @param {Point} end
 * @returns {Point}
 */
export function projectOntoSegment(point, start, end) {
  const lngScale = Math.cos((start.lat * Math.PI) / 180);
  const segmentX = (end.lng - start.lng) * lngScale;
  const segmentY = end.lat - start.lat;
  const squaredLength = segmentX ** 2 + segmentY ** 2;
  if (squaredLength === 0) {
    return start;
  }
  const pointX = (point.lng - start.lng) * lngScale;
  const pointY = point.lat - start.lat;
  const fraction = (pointX * segmentX + pointY * segmentY) / squaredLength;
  return interpolatePoint(start, end, Math.min(1, Math.max(0, fraction)));
}

/**
 * @param {string | null | undefined} encodedPolyline Encoded with 5 decimal digits.
 * @returns {Point[]} Empty when `encodedPolyline` is absent.
 */
export function decodePolyline(encodedPolyline) {
  return polyline.decode(encodedPolyline ?? '').map(([lat, lng]) => ({ lat, lng }));
}

// Three decimal places are about 110 m.
const COARSE_DECIMALS = 3;

/** Rounds `point` so that GPS noise rarely changes it. */
export function coarsenPoint({ lat, lng }) {
  return { lat: Number(lat.toFixed(COARSE_DECIMALS)), lng: Number(lng.toFixed(COARSE_DECIMALS)) };
}
