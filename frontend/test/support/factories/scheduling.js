import { buildPolyline, buildTime, DROP, PICKUP } from './index';

const DAY_S = 86_400;

export function buildRegularDriver(overrides) {
  return {
    id: 'driver-1',
    name: 'Lakshmi',
    ratingAvg: 4.9,
    vehicleModel: 'Maruti Swift',
    vehicleColour: null,
    ...overrides,
  };
}

/** A ride 24 hours from now that no driver has reserved. */
export function buildScheduledRide(overrides) {
  return {
    id: 'scheduled-1',
    status: 'open',
    pickupAt: buildTime(DAY_S),
    rideType: 'mini',
    paymentMethod: 'cash',
    hasMaleCompanion: false,
    pickup: PICKUP,
    drop: DROP,
    distanceM: 5000,
    durationS: 900,
    routePolyline: buildPolyline(PICKUP, DROP),
    estimatedFare: 125,
    maximumFare: 150,
    carriedFee: 0,
    driver: null,
    rideId: null,
    series: null,
    guest: null,
    ...overrides,
  };
}

export function buildReservedRide(overrides) {
  return buildScheduledRide({
    status: 'reserved',
    driver: { name: 'Lakshmi', ratingAvg: 4.9, vehicleModel: 'Maruti Swift', vehicleColour: null },
    ...overrides,
  });
}
