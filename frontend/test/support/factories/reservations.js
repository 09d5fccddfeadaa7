import { buildScheduledRide } from './scheduling';
import { buildTime } from './index';

export const RESERVED_DRIVER = {
  id: 'driver-1',
  name: 'Lakshmi Devi',
  role: 'driver',
  status: 'active',
};

export function buildDriverScheduledRide(overrides) {
  return {
    id: 'scheduled-1',
    pickupAt: buildTime(86_400),
    rideType: 'mini',
    pickupArea: 'Indiranagar',
    dropArea: 'Koramangala',
    distanceM: 5000,
    durationS: 900,
    estimatedFare: 125,
    driverEarning: overrides?.estimatedFare ?? 125,
    paymentMethod: 'cash',
    hasMaleCompanion: false,
    isReserved: false,
    isForRegulars: false,
    ...overrides,
  };
}

export function buildOperationsScheduledRide(overrides) {
  return buildScheduledRide({
    passenger: { id: 'user-1', name: 'Ananya Rao', role: 'passenger', status: 'active' },
    reservedDriver: null,
    ...overrides,
  });
}

export function buildCandidate(overrides) {
  return {
    id: 'driver-1',
    name: 'Lakshmi Devi',
    plate: 'KA03MX4821',
    ratingAvg: 4.9,
    online: true,
    ...overrides,
  };
}
