import { buildTime, DROP, PICKUP } from './index';

export const ENDED_TRIP = { status: 'completed', position: null, progress: null };
export const NO_DRIVER = {
  ...ENDED_TRIP,
  status: 'cancelled',
  driverName: null,
  vehicleModel: null,
  plate: null,
};
export const DRIVER_WITHOUT_RIDE = {
  status: null,
  sharerRole: 'driver',
  sharerName: 'Lakshmi',
  passengerName: null,
  pickupLabel: null,
  dropLabel: null,
  progress: null,
};

export function buildSharedTrip(overrides) {
  return {
    status: 'in_trip',
    isReplacingDriver: false,
    sharerRole: 'passenger',
    sharerName: 'Ananya',
    passengerName: 'Ananya',
    driverName: 'Lakshmi',
    vehicleModel: 'Maruti Swift',
    vehicleColour: null,
    plate: 'KA03MX4821',
    pickupLabel: PICKUP.label,
    dropLabel: DROP.label,
    endedAt: null,
    position: {
      lat: PICKUP.lat,
      lng: PICKUP.lng,
      label: 'Indiranagar',
      heading: 210,
      at: buildTime(),
    },
    progress: {
      travelledRoute: [],
      remainingRoute: [PICKUP, DROP].map(({ lat, lng }) => ({ lat, lng })),
      remainingDistanceM: 5000,
      remainingDurationS: 900,
      completedFraction: 0.1,
    },
    sos: null,
    guest: null,
    mapLabels: [],
    usesOpenStreetMap: false,
    streetArea: null,
    emergencyNumber: '112',
    stalePositionAgeS: 15,
    refreshIntervalS: 5,
    ...overrides,
  };
}

export function buildSharedLocation(overrides) {
  return {
    lat: 12.961,
    lng: 77.6387,
    label: 'Domlur',
    at: buildTime(-4),
    source: 'phone',
    ...overrides,
  };
}

export function buildSharedSos(overrides) {
  return {
    raisedAt: buildTime(-300),
    markedSafeAt: null,
    resolvedAt: null,
    location: buildSharedLocation(),
    ...overrides,
  };
}
