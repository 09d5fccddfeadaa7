import {
  buildCompletedRide,
  buildPage,
  buildTime,
  DROP,
} from '../../../test/support/factories/index';
import { buildNotice } from '../../../test/support/factories/messages';
import {
  buildRegularDriver,
  buildReservedRide,
  buildScheduledRide,
} from '../../../test/support/factories/scheduling';
import { buildSampleTrip, DRIVER, LONG_PLACE, PASSENGER, SAVED_PLACES } from '../samples';
import { pressControl, scrollToText, selectTab, waitForText } from '../steps';
import { PENDING, SERVER_ERROR } from '../stubServer';
import { buildDetailState, buildPastRide } from './afterRide';

const user = PASSENGER;
const OPEN_RIDES = selectTab('Rides');
const OPEN_INBOX = [selectTab('Support'), pressControl('Inbox')];
const SERIES = { id: 'series-1', weekdays: [1, 2, 3, 4, 5] };
const LONG_DRIVER = {
  name: 'Venkatalakshmi',
  ratingAvg: 4.8,
  vehicleModel: 'Maruti Suzuki Swift Dzire Tour S CNG',
  vehicleColour: 'silver',
};
const LONG_TEXT = {
  drop: LONG_PLACE,
  driver: LONG_DRIVER,
  guest: { name: 'Savitramma Krishnamurthy', phone: '+919000000007' },
  series: { id: 'series-2', weekdays: [1, 3, 5, 6] },
  hasMaleCompanion: true,
  estimatedFare: 1504,
  maximumFare: 1804,
  carriedFee: 30,
};

/** Returns 8:30 am in India, `dayCount` days from today. */
function buildPickupTime(dayCount) {
  return `${buildTime(dayCount * 86_400).slice(0, 10)}T03:00:00Z`;
}

function buildSampleFields(dayCount) {
  return {
    id: `scheduled-${dayCount}`,
    pickupAt: buildPickupTime(dayCount),
    routePolyline: buildSampleTrip().routePolyline,
  };
}

function buildOpen(dayCount, overrides) {
  return buildScheduledRide({ ...buildSampleFields(dayCount), ...overrides });
}

function buildReserved(dayCount, overrides) {
  return buildReservedRide({ ...buildSampleFields(dayCount), ...overrides });
}

function buildUpcomingPage() {
  return buildPage([
    buildReserved(1, { series: SERIES }),
    buildOpen(2, { rideType: 'auto', estimatedFare: 94 }),
    buildReserved(3, { ...LONG_TEXT, rideType: 'sedan' }),
    buildOpen(4, { series: SERIES }),
  ]);
}

function buildListState(reply, steps, pastRides = [buildPastRide(0), buildPastRide(3)]) {
  return {
    user,
    steps,
    replies: {
      'GET /scheduled-rides': reply,
      'GET /rides': buildPage(pastRides),
      'GET /me/saved-places': SAVED_PLACES,
    },
  };
}

function buildUpcomingDetailState(scheduledRide, steps = []) {
  return {
    user,
    steps: [OPEN_RIDES, pressControl(scheduledRide.drop.label), ...steps],
    replies: {
      'GET /scheduled-rides': buildPage([scheduledRide]),
      'GET /scheduled-rides/scheduled-1': scheduledRide,
      'DELETE /scheduled-rides/scheduled-1': SERVER_ERROR,
    },
  };
}

function buildInboxState(kinds) {
  const notices = kinds.map((kind, index) =>
    buildNotice({
      id: kind,
      kind,
      scheduledRideId: 'scheduled-1',
      pickupAt: buildPickupTime(1),
      personName: kind === 'schedule_reserved' ? 'Lakshmi' : null,
      readAt: index === 0 ? null : buildTime(-60),
    }),
  );
  return { user, steps: OPEN_INBOX, replies: { 'GET /notices': buildPage(notices) } };
}

/** Opens the detail from a notice, as for a ride that is no longer listed. */
function buildUnlistedDetailState(reply, steps = []) {
  const { replies } = buildInboxState(['schedule_reminder']);
  return {
    user,
    steps: [...OPEN_INBOX, pressControl('Your ride is coming up'), ...steps],
    replies: { ...replies, 'GET /scheduled-rides/scheduled-1': reply },
  };
}

function buildProfileState(reply, steps) {
  return {
    user,
    steps: [selectTab('Profile'), ...steps],
    replies: { 'GET /me/regular-drivers': reply },
  };
}

const REGULAR_DRIVERS = [
  buildRegularDriver(),
  buildRegularDriver({ id: 'driver-2', ...LONG_DRIVER }),
  buildRegularDriver({ id: 'driver-3', name: 'Farah', vehicleModel: 'Bajaj RE', ratingAvg: null }),
];

export const UPCOMING_STATES = {
  'upcoming-home': () => buildListState(buildUpcomingPage(), [waitForText(DROP.label)]),
  'upcoming-home-open': () => buildListState(buildPage([buildOpen(1)]), [waitForText(DROP.label)]),
  'upcoming-list': () => buildListState(buildUpcomingPage(), [OPEN_RIDES]),
  'upcoming-list-expanded': () =>
    buildListState(buildUpcomingPage(), [OPEN_RIDES, pressControl('Show all')]),
  'upcoming-list-first-ride': () => buildListState(buildPage([buildOpen(1)]), [OPEN_RIDES], []),
  'upcoming-list-error': () => buildListState(SERVER_ERROR, [OPEN_RIDES]),
  'upcoming-open': () => buildUpcomingDetailState(buildOpen(1)),
  'upcoming-reserved': () => buildUpcomingDetailState(buildReserved(1, { series: SERIES })),
  'upcoming-long-text': () => buildUpcomingDetailState(buildReserved(1, LONG_TEXT)),
  'upcoming-cancel': () => buildUpcomingDetailState(buildOpen(1), [pressControl('Cancel ride')]),
  'upcoming-skip-error': () =>
    buildUpcomingDetailState(buildOpen(1, { series: SERIES }), [
      pressControl('Skip this ride'),
      pressControl('Yes, skip it'),
    ]),
  'upcoming-end-series': () =>
    buildUpcomingDetailState(buildOpen(1, { series: SERIES }), [pressControl('Stop repeating')]),
  'upcoming-dispatched': () =>
    buildUnlistedDetailState(buildReserved(-2, { status: 'dispatched', rideId: 'ride-1' })),
  'upcoming-cancelled': () => buildUnlistedDetailState(buildOpen(1, { status: 'cancelled' })),
  'upcoming-expired': () => buildUnlistedDetailState(buildOpen(-2, { status: 'expired' })),
  'upcoming-loading': () => buildUnlistedDetailState(PENDING),
  'upcoming-error': () => buildUnlistedDetailState(SERVER_ERROR, [waitForText('That didn’t load')]),
  'upcoming-inbox': () =>
    buildInboxState([
      'schedule_reserved',
      'schedule_withdrawn',
      'schedule_reminder',
      'schedule_unreserved',
      'schedule_expired',
      'series_ended',
    ]),
  'upcoming-inbox-driver': () => ({
    ...buildInboxState(['reservation_assigned', 'reservation_reminder', 'reservation_cancelled']),
    user: DRIVER,
  }),
  'regulars-rating': () => ({
    user,
    ride: buildCompletedRide(),
    steps: [pressControl('5 stars'), pressControl('Make Lakshmi'), scrollToText('Make Lakshmi')],
  }),
  'regulars-ride-detail': () =>
    buildDetailState(buildPastRide(0), undefined, [scrollToText('Make Lakshmi')]),
  'regulars-profile': () => buildProfileState(REGULAR_DRIVERS, [scrollToText('Venkatalakshmi')]),
  'regulars-profile-empty': () => buildProfileState([], [scrollToText('No regular drivers')]),
  'regulars-profile-error': () => buildProfileState(SERVER_ERROR, [scrollToText('didn’t load')]),
  'regulars-remove': () => buildProfileState(REGULAR_DRIVERS, [pressControl('Remove Lakshmi')]),
};
