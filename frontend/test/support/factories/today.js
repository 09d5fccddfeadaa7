import { buildTime } from './index';

export function buildFleetDriver(overrides) {
  return {
    id: 'user-1',
    name: 'Lakshmi Narayan',
    plate: 'KA01AB1234',
    rideType: 'mini',
    state: 'free',
    position: { lat: 12.9719, lng: 77.6412, heading: 40, at: buildTime() },
    rideId: null,
    ...overrides,
  };
}

/** `countsByHour` maps an hour to `[servedCount, unservedCount]`. */
export function buildHours(countsByHour = {}) {
  return Array.from({ length: 24 }, (_, hour) => {
    const [servedCount, unservedCount] = countsByHour[hour] ?? [0, 0];
    return { hour, servedCount, unservedCount };
  });
}

export function buildSearch(overrides) {
  return {
    rideId: 'ride-1',
    area: 'Indiranagar',
    rideType: 'mini',
    requestedAt: buildTime(-40),
    ...overrides,
  };
}

export function buildToday({ searches = [], ...overrides } = {}) {
  return {
    searchCount: searches.length,
    searches,
    rideCount: 0,
    servedShare: null,
    medianWaitS: null,
    takings: 0,
    hours: buildHours(),
    unserved: [],
    ...overrides,
  };
}
