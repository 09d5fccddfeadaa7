import { getGreatCircleBearing } from 'geolib';

import { calculateDistanceM, interpolatePoint } from '../src/utils/geo';

// 108 km/h keeps a test ride short, and stays below the speed at which the server rejects a ping.
const SPEED_M_PER_S = 30;
const STEP_INTERVAL_MS = 200;

function findPositionAlongPath(points, distanceM) {
  let remainingM = distanceM;
  for (let index = 1; index < points.length; index += 1) {
    const [start, end] = [points[index - 1], points[index]];
    const segmentM = calculateDistanceM(start, end);
    if (remainingM < segmentM) {
      const heading = getGreatCircleBearing(start, end);
      return { ...interpolatePoint(start, end, remainingM / segmentM), heading };
    }
    remainingM -= segmentM;
  }
  return { ...points.at(-1), heading: getGreatCircleBearing(points.at(-2), points.at(-1)) };
}

/** Moves the fake `location` along two or more `points`. Returns the function that stops it. */
export function driveAlongPath(location, points) {
  const startedAt = Date.now();
  const timer = setInterval(() => {
    const distanceM = (SPEED_M_PER_S * (Date.now() - startedAt)) / 1000;
    location.setPosition(findPositionAlongPath(points, distanceM));
  }, STEP_INTERVAL_MS);
  return () => clearInterval(timer);
}
