import { buildWeekEarnings } from '../../../test/support/earnings';
import {
  buildAssignedRide,
  buildDriverProfile,
  buildPage,
  buildTime,
  buildUser,
} from '../../../test/support/factories';
import { buildIncident } from '../../../test/support/incidents';
import {
  buildListStates,
  buildPastRides,
  buildSampleTicket,
  DRIVER,
  LONG_NAME,
  PASSENGER,
} from '../samples';
import { pressControl, selectTab } from '../steps';

const user = buildUser({ id: 'operator-1', name: 'Divya Menon', role: 'ops' });
const FARE_RULES = [
  { rideType: 'auto', base: 30, perKm: 11, perMin: 1, minimum: 40, cancelFee: 20 },
  { rideType: 'mini', base: 50, perKm: 12, perMin: 1, minimum: 80, cancelFee: 30 },
];

function buildApplicant() {
  return {
    ...DRIVER,
    ...buildDriverProfile({ verification: 'pending', submittedAt: buildTime(-7200) }),
    name: LONG_NAME,
    documentUrls: {},
  };
}

export const OPERATIONS_STATES = {
  ...buildListStates('operations-alerts', {
    user,
    route: 'GET /ops/incidents',
    buildItems: () => [buildIncident()],
  }),
  'operations-incident': () => ({
    user,
    replies: {
      'GET /ops/incidents': buildPage([buildIncident()]),
      'GET /ops/incidents/incident-1': buildIncident(),
    },
    steps: [pressControl('Open alert')],
  }),
  ...buildListStates('operations-drivers', {
    user,
    steps: [selectTab('Drivers')],
    route: 'GET /ops/drivers',
    buildItems: () => [buildApplicant()],
  }),
  'operations-driver-review': () => ({
    user,
    replies: {
      'GET /ops/drivers': buildPage([buildApplicant()]),
      'GET /ops/drivers/driver-1': buildApplicant(),
    },
    steps: [selectTab('Drivers'), pressControl(LONG_NAME)],
  }),
  ...buildListStates('operations-rides', {
    user,
    steps: [selectTab('Rides')],
    route: 'GET /ops/rides',
    buildItems: () => [buildAssignedRide()],
  }),
  ...buildListStates('operations-tickets', {
    user,
    steps: [selectTab('Tickets')],
    route: 'GET /tickets',
    buildItems: () => [buildSampleTicket()],
  }),
  ...buildListStates('operations-accounts', {
    user,
    steps: [selectTab('Accounts')],
    route: 'GET /ops/users',
    buildItems: () => [PASSENGER, buildApplicant()],
  }),
  'operations-account': () => ({
    user,
    replies: {
      'GET /ops/users': buildPage([PASSENGER]),
      'GET /ops/users/user-1': { ...PASSENGER, signInLockedUntil: null, noWomanTravellerCount: 0 },
      'GET /ops/users/user-1/rides': buildPage(buildPastRides()),
    },
    steps: [selectTab('Accounts'), pressControl(PASSENGER.name)],
  }),
  'operations-driver-earnings': () => ({
    user,
    replies: {
      'GET /ops/users': buildPage([DRIVER]),
      'GET /ops/users/driver-1/rides': buildPage(),
      'GET /ops/users/driver-1': {
        ...DRIVER,
        plate: 'KA01AB1234',
        verification: 'approved',
        signInLockedUntil: null,
      },
      'GET /ops/drivers/driver-1/earnings': buildWeekEarnings(),
    },
    steps: [selectTab('Accounts'), pressControl(DRIVER.name), pressControl('Earnings and balance')],
  }),
  ...buildListStates('operations-reports', {
    user,
    steps: [selectTab('Tickets'), pressControl('Reports')],
    route: 'GET /ops/reports',
    buildItems: () => [
      {
        id: 'report-1',
        rideId: 'ride-1',
        reason: 'abuse',
        text: 'She shouted at me when I asked her to slow down.',
        status: 'open',
        createdAt: buildTime(-600),
        reporter: PASSENGER,
        reportedUser: DRIVER,
      },
    ],
  }),
  'operations-fares': () => ({
    user,
    replies: { 'GET /ops/fare-rules': FARE_RULES },
    steps: [pressControl('Fares')],
  }),
};
