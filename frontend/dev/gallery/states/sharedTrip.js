import { buildTime, PICKUP } from '../../../test/support/factories/index';
import {
  buildSharedLocation,
  buildSharedSos,
  buildSharedTrip,
  DRIVER_WITHOUT_RIDE,
  ENDED_TRIP,
  NO_DRIVER,
} from '../../../test/support/factories/sharedTrip';
import { LONG_PLACE } from '../samples';
import { waitForText } from '../steps';
import { PENDING, SERVER_ERROR } from '../stubServer';

function buildLinkState(reply, steps) {
  return { linkPath: '/trip?t=sample', replies: { 'GET /trip/sample/data': reply }, steps };
}

function buildTripState(overrides) {
  return buildLinkState(buildSharedTrip(overrides));
}

function buildSosState(sos, trip) {
  return buildLinkState(buildSharedTrip({ sos: buildSharedSos(sos), ...trip }));
}

export const SHARED_TRIP_STATES = {
  'shared-trip': () => buildTripState(),
  'shared-trip-ended': () =>
    buildTripState({ ...ENDED_TRIP, endedAt: buildTime(), dropLabel: LONG_PLACE.label }),
  'shared-trip-replacing-driver': () => buildTripState({ ...NO_DRIVER, isReplacingDriver: true }),
  'shared-trip-no-driver': () => buildTripState({ ...NO_DRIVER, endedAt: buildTime() }),
  'shared-trip-sos': () => buildSosState(),
  'shared-trip-sos-pickup': () =>
    buildSosState(
      {
        location: buildSharedLocation({
          lat: PICKUP.lat,
          lng: PICKUP.lng,
          label: PICKUP.label,
          at: null,
          source: 'pickup',
        }),
      },
      { ...NO_DRIVER, endedAt: buildTime(), isReplacingDriver: true },
    ),
  'shared-trip-sos-unknown-location': () =>
    buildSosState({ location: null }, { ...DRIVER_WITHOUT_RIDE, position: null }),
  'shared-trip-sos-driver': () => buildSosState({}, DRIVER_WITHOUT_RIDE),
  'shared-trip-sos-marked-safe': () => buildSosState({ markedSafeAt: buildTime(-60) }),
  'shared-trip-sos-resolved': () =>
    buildSosState(
      { resolvedAt: buildTime(), location: null },
      { ...ENDED_TRIP, endedAt: buildTime(-120) },
    ),
  'shared-trip-expired': () => ({ linkPath: '/trip?t=expired' }),
  'shared-trip-loading': () => buildLinkState(PENDING),
  'shared-trip-error': () => buildLinkState(SERVER_ERROR, [waitForText('That didn’t load')]),
};
