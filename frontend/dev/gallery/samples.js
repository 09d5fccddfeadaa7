import {
  buildAssignedRide,
  buildCancelledRide,
  buildCompletedRide,
  buildPage,
  buildPayment,
  buildPolyline,
  buildSafetyState,
  buildSavedPlace,
  buildStartedRide,
  buildTime,
  buildUser,
  DROP,
  PICKUP,
} from '../../test/support/factories/index';
import { NO_CHARGES } from '../../test/support/factories/tariffs';
import { PENDING, SERVER_ERROR } from './stubServer';

export const LONG_NAME = 'Venkatalakshmi Ananthapadmanabhan Subramaniam';
export const LONG_PLACE = {
  ...DROP,
  label: 'Sri Jayadeva Institute of Cardiovascular Sciences and Research, Outpatient Block',
  area: 'Jayanagar 9th Block East',
};

export const PASSENGER = buildUser({
  emergencyContactName: 'Meera Rao',
  emergencyContactPhone: '+919000000009',
});
export const DRIVER = buildUser({ id: 'driver-1', name: 'Lakshmi Devi', role: 'driver' });

export const SAVED_PLACES = [
  buildSavedPlace(),
  buildSavedPlace({ id: 'place-2', kind: 'work', place: LONG_PLACE }),
];

const ROUTE_POLYLINE = buildPolyline(
  PICKUP,
  { lat: 12.9605, lng: 77.6412 },
  { lat: 12.9605, lng: 77.6285 },
  { lat: 12.9425, lng: 77.6225 },
  { lat: 12.9425, lng: 77.6113 },
  DROP,
);

function buildSampleDriver() {
  return {
    ...buildAssignedRide().driver,
    photoUrl: '/selfies/avatar-1.jpg',
    vehicleColour: 'white',
    checkIn: { at: buildTime(-600), isConfirmed: true },
    checks: {
      approvedAt: '2026-03-12T06:30:00Z',
      licenceValidUntil: '2031-08-14',
      insuranceValidUntil: '2028-02-29',
      policeCheckValidUntil: '2028-03-01',
    },
  };
}

export function buildSampleQuote() {
  return {
    id: 'quote-1',
    pickupAt: null,
    pickup: PICKUP,
    drop: DROP,
    polyline: ROUTE_POLYLINE,
    distanceM: 6800,
    durationS: 1320,
    carriedFee: 0,
    carriedFeeSince: null,
    unpaidTripsAmount: null,
    expiresAt: buildTime(300),
    options: [
      {
        rideType: 'auto',
        seats: 3,
        estimatedFare: 118,
        maximumFare: 142,
        pickupEtaS: 180,
        pickupEtaWithCompanionS: 180,
      },
      {
        rideType: 'mini',
        seats: 4,
        estimatedFare: 154,
        maximumFare: 185,
        pickupEtaS: 240,
        pickupEtaWithCompanionS: 240,
      },
      {
        rideType: 'sedan',
        seats: 4,
        estimatedFare: 212,
        maximumFare: 254,
        pickupEtaS: 420,
        pickupEtaWithCompanionS: 420,
      },
    ].map((option) => ({ ...option, ...NO_CHARGES })),
  };
}

export function buildSampleApproach() {
  const start = { lat: 12.9815, lng: 77.6305 };
  const turns = [
    { lat: 12.9806, lng: 77.6365 },
    { lat: 12.9727, lng: 77.6353 },
  ];
  return buildAssignedRide({
    driver: buildSampleDriver(),
    driverPosition: { ...start, heading: 100, at: buildTime() },
    approachPolyline: buildPolyline(start, ...turns, PICKUP),
  });
}

export function buildSampleTrip(overrides) {
  return buildStartedRide({
    driver: buildSampleDriver(),
    routePolyline: ROUTE_POLYLINE,
    ...overrides,
  });
}

export function buildLongTextRide() {
  const driver = buildSampleDriver();
  return buildAssignedRide({
    pickup: { ...PICKUP, label: LONG_PLACE.label },
    drop: LONG_PLACE,
    passenger: { firstName: 'Venkatalakshmi' },
    driver: { ...driver, name: LONG_NAME, vehicleModel: 'Maruti Suzuki Swift Dzire Tour S CNG' },
  });
}

export function buildPastRides() {
  const payment = buildPayment({ status: 'paid', paidAt: buildTime() });
  return [
    buildCompletedRide({ payment }),
    buildCompletedRide({ id: 'ride-2', drop: LONG_PLACE, payment }),
    buildCancelledRide({ id: 'ride-3' }),
  ];
}

export function buildSafetyReplies(overrides) {
  return { 'GET /safety': buildSafetyState({ sosRideId: 'ride-1', ...overrides }) };
}

/** Returns the filled, empty, loading and error states of the paged list that `route` serves. */
export function buildListStates(name, { user, steps, route, buildItems }) {
  const buildState = (reply) => ({ user, steps, replies: { [route]: reply } });
  return {
    [name]: () => buildState(buildPage(buildItems())),
    [`${name}-empty`]: () => buildState(buildPage()),
    [`${name}-loading`]: () => buildState(PENDING),
    [`${name}-error`]: () => buildState(SERVER_ERROR),
  };
}
