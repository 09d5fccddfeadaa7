import { buildPage, buildTime } from '../../../test/support/factories/index';
import {
  buildCandidate,
  buildDriverScheduledRide,
  buildOperationsScheduledRide,
  RESERVED_DRIVER,
} from '../../../test/support/factories/reservations';
import { LONG_NAME, LONG_PLACE } from '../samples';
import { pressControl, selectTab } from '../steps';
import { ErrorReply, SERVER_ERROR } from '../stubServer';
import { buildDriverState } from './driverSamples';
import { buildConsoleState, buildUnloadedStates, WORKLOAD } from './operationsSamples';

const HOUR_S = 3600;
const RESERVATION_ROUTE = 'PUT /driver/scheduled-rides/scheduled-1/reservation';
const OPEN_LIST = pressControl('Upcoming rides');
const RESERVED_LIST = pressControl('Reserved ·');
const OVERLAP = new ErrorReply(409, 'reservation_overlap');
const CANDIDATES = [
  buildCandidate(),
  buildCandidate({ id: 'driver-2', name: 'Shobha Naik', plate: 'KA05MN7310', online: false }),
  buildCandidate({ id: 'driver-3', name: LONG_NAME, ratingAvg: null, online: false }),
];

function buildOpenRides() {
  return buildPage([
    buildDriverScheduledRide({ isForRegulars: true }),
    buildDriverScheduledRide({
      id: 'scheduled-2',
      pickupAt: buildTime(70 * HOUR_S),
      dropArea: LONG_PLACE.area,
      distanceM: 38_400,
      durationS: 4500,
      estimatedFare: 1284,
      paymentMethod: 'digital',
      hasMaleCompanion: true,
    }),
  ]);
}

/** `reservedLeadS` is the time until the driver's one reservation, if there is one. */
function buildReservationsState({ open = buildOpenRides(), reservedLeadS, replies, ...state }) {
  const reservations = reservedLeadS
    ? [buildDriverScheduledRide({ isReserved: true, pickupAt: buildTime(reservedLeadS) })]
    : [];
  return buildDriverState({
    replies: {
      'GET /driver/scheduled-rides': ({ params }) =>
        params.reserved ? buildPage(reservations) : open,
      ...replies,
    },
    ...state,
  });
}

function buildReserveState(reply, steps = [pressControl('Yes, reserve it')]) {
  return buildReservationsState({
    open: buildPage([buildDriverScheduledRide()]),
    replies: { [RESERVATION_ROUTE]: reply },
    steps: [OPEN_LIST, pressControl('Reserve, '), ...steps],
  });
}

export const DRIVER_RESERVATION_STATES = {
  'driver-home-reservation': () => buildReservationsState({ reservedLeadS: 26 * HOUR_S }),
  'driver-home-reservation-online': () => buildReservationsState({ reservedLeadS: 2400 }),
  'driver-home-reservation-offline': () =>
    buildReservationsState({ reservedLeadS: 2400, profile: { online: false } }),
  'driver-upcoming': () => buildReservationsState({ steps: [OPEN_LIST] }),
  'driver-upcoming-empty': () => buildReservationsState({ open: buildPage(), steps: [OPEN_LIST] }),
  ...buildUnloadedStates('driver-upcoming', (open) =>
    buildReservationsState({ open, steps: [OPEN_LIST] }),
  ),
  'driver-upcoming-reserve': () =>
    buildReserveState(buildDriverScheduledRide({ isReserved: true }), []),
  'driver-upcoming-reserve-overlap': () => buildReserveState(OVERLAP),
  'driver-upcoming-reserve-error': () => buildReserveState(SERVER_ERROR),
  'driver-upcoming-reserved': () =>
    buildReservationsState({ reservedLeadS: 26 * HOUR_S, steps: [RESERVED_LIST] }),
  'driver-upcoming-reserved-empty': () =>
    buildReservationsState({ steps: [OPEN_LIST, pressControl('Reserved by you')] }),
  'driver-upcoming-withdraw': () =>
    buildReservationsState({
      reservedLeadS: 26 * HOUR_S,
      steps: [RESERVED_LIST, pressControl('Withdraw')],
    }),
};

function buildUpcomingState(rides, replies, steps = []) {
  return buildConsoleState(
    {
      'GET /ops/workload': { ...WORKLOAD, unreservedSoonCount: 1 },
      'GET /ops/rides': buildPage(),
      'GET /ops/scheduled-rides': rides,
      ...replies,
    },
    [selectTab('Rides'), pressControl('Upcoming'), ...steps],
  );
}

function buildAssignmentState(candidates, steps = []) {
  return buildUpcomingState(
    buildPage([buildOperationsScheduledRide()]),
    {
      'GET /ops/scheduled-rides/scheduled-1/candidates': candidates,
      'PUT /ops/scheduled-rides/scheduled-1/driver': OVERLAP,
    },
    [pressControl('Assign a driver'), ...steps],
  );
}

export const OPERATIONS_UPCOMING_STATES = {
  'operations-upcoming': () =>
    buildUpcomingState(
      buildPage([
        buildOperationsScheduledRide({ pickupAt: buildTime(HOUR_S) }),
        buildOperationsScheduledRide({
          id: 'scheduled-2',
          drop: LONG_PLACE,
          hasMaleCompanion: true,
        }),
      ]),
    ),
  'operations-upcoming-reserved': () =>
    buildUpcomingState(
      buildPage([
        buildOperationsScheduledRide({
          status: 'reserved',
          reservedDriver: RESERVED_DRIVER,
          guest: { name: 'Kamala Rao', phone: '+919000000009' },
        }),
      ]),
    ),
  'operations-upcoming-empty': () => buildUpcomingState(buildPage()),
  ...buildUnloadedStates('operations-upcoming', buildUpcomingState),
  'operations-upcoming-assign': () => buildAssignmentState(CANDIDATES, [pressControl('Shobha')]),
  'operations-upcoming-assign-overlap': () =>
    buildAssignmentState(CANDIDATES, [pressControl('Shobha'), pressControl('Assign this driver')]),
  'operations-upcoming-assign-empty': () => buildAssignmentState([]),
  ...buildUnloadedStates('operations-upcoming-assign', buildAssignmentState),
};
