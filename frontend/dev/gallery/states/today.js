import { buildPage, buildTime } from '../../../test/support/factories/index';
import {
  buildFleetDriver,
  buildHours,
  buildSearch,
  buildToday,
} from '../../../test/support/factories/today';
import { LONG_NAME } from '../samples';
import { pressControl, scrollToText, selectTab } from '../steps';
import { buildConsoleState, buildUnloadedStates } from './operationsSamples';

const DRIVERS = [
  ['Asha Gowda', 'in_trip', 12.9352, 77.6245],
  ['Farah Khan', 'on_the_way', 12.9569, 77.5946],
  ['Lakshmi Narayan', 'free', 12.9719, 77.6412],
  [LONG_NAME, 'silent', 12.9452, 77.6652],
].map(([name, state, lat, lng], index) =>
  buildFleetDriver({
    id: `driver-${index}`,
    name,
    state,
    position: { lat, lng, heading: index * 70, at: buildTime() },
  }),
);
const BUSY_DAY = buildToday({
  searches: [buildSearch()],
  rideCount: 93,
  servedShare: 0.887,
  medianWaitS: 370,
  takings: 16_480,
  hours: buildHours({
    6: [3, 0],
    7: [7, 0],
    8: [12, 4],
    9: [14, 1],
    10: [8, 0],
    11: [5, 0],
    12: [4, 0],
    13: [6, 0],
    14: [3, 0],
    15: [5, 0],
    16: [7, 0],
    17: [9, 0],
    18: [11, 7],
  }),
  unserved: [
    { area: 'Whitefield', hour: 18, count: 7 },
    { area: 'Electronic City', hour: 8, count: 4 },
    { area: 'Hebbal', hour: 9, count: 1 },
  ],
});

function buildTodayState({ today = BUSY_DAY, drivers = DRIVERS, steps = [] } = {}) {
  const replies = { 'GET /ops/today': today, 'GET /ops/fleet': buildPage(drivers) };
  return buildConsoleState(replies, [selectTab('Today'), ...steps]);
}

export const TODAY_STATES = {
  today: () => buildTodayState(),
  'today-hours': () => buildTodayState({ steps: [scrollToText('Busiest')] }),
  'today-drivers': () => buildTodayState({ steps: [scrollToText('Farah Khan')] }),
  'today-empty': () => buildTodayState({ today: buildToday(), drivers: [] }),
  ...buildUnloadedStates('today', (today) => buildTodayState({ today })),
  'today-map': () => buildTodayState({ steps: [pressControl('Open the fleet map')] }),
  'operations-manage': () => buildConsoleState({}, [pressControl('Manage')]),
};
