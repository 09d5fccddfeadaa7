import { getSosLocation } from '../../../src/utils/safety/sosLocation';
import {
  buildAssignedRide,
  buildCompletedRide,
  buildStartedRide,
} from '../../support/factories/index';

const NOW = '2027-01-05T16:30:00Z';
const OLD_FIX = { lat: 12.9, lng: 77.6, at: '2027-01-05T16:20:00Z' };

function getSource({ userId = 'user-1', fix = null, ride }) {
  const location = getSosLocation({
    alert: { userId, position: null },
    fix,
    ride,
    vehiclePosition: { lat: 13, lng: 77.7, at: NOW },
    now: Date.parse(NOW),
  });
  return location?.source ?? null;
}

it.each([
  ['phone', 'a current fix in a trip', { fix: { ...OLD_FIX, at: NOW }, ride: buildStartedRide() }],
  ['vehicle', 'an old fix in a trip', { fix: OLD_FIX, ride: buildStartedRide() }],
  ['lastKnown', 'an old fix before the trip', { fix: OLD_FIX, ride: buildAssignedRide() }],
  ['pickup', 'no fix before the trip', { ride: buildAssignedRide() }],
  [null, 'no fix after the trip', { ride: buildCompletedRide() }],
  [null, 'a driver without a fix', { userId: 'driver-1', ride: buildAssignedRide() }],
])('getSosLocation has source %s for %s', (expectedSource, _description, sources) => {
  expect(getSource(sources)).toBe(expectedSource);
});
