import { buildTime, buildUser, DROP, PICKUP } from '../../../test/support/factories';
import { PENDING, SERVER_ERROR } from '../cannedServer';
import {
  buildListStates,
  buildPastRides,
  buildSampleTicket,
  LONG_NAME,
  PASSENGER,
  SAVED_PLACES,
} from '../samples';
import { pressControl, selectTab, typeText } from '../steps';

const user = PASSENGER;
const OPEN_RIDE_DETAIL = [selectTab('Rides'), pressControl('Jayadeva')];
const REQUEST_CODE = [typeText('Mobile number', '9000000001'), pressControl('Send code')];

function buildCodeReplies() {
  return { 'POST /auth/otp/request': { phone: user.phone, resendAt: buildTime(30) } };
}

function buildRideDetailState(steps) {
  const ride = buildPastRides()[1];
  return { user, steps, replies: { 'GET /rides': { items: [ride] }, 'GET /rides/ride-2': ride } };
}

function buildSharedTrip() {
  return {
    status: 'in_trip',
    sharerRole: 'passenger',
    passengerName: 'Ananya',
    driverName: 'Lakshmi',
    vehicleModel: 'Maruti Swift',
    plate: 'KA01AB1234',
    pickupLabel: PICKUP.label,
    dropLabel: DROP.label,
    endedAt: null,
    position: { ...PICKUP, heading: 210, at: buildTime() },
    progress: {
      travelledRoute: [],
      remainingRoute: [PICKUP, DROP],
      remainingDistanceM: 5000,
      remainingDurationS: 900,
      completedFraction: 0.1,
    },
    stalePositionAgeS: 15,
    refreshIntervalS: 5,
    emergencyNumber: '112',
  };
}

function buildSharedTripState(reply) {
  return { linkPath: '/trip/sample', replies: { 'GET /trip/sample/data': reply } };
}

export const ACCOUNT_STATES = {
  welcome: () => ({}),
  'welcome-invalid-number': () => ({
    steps: [typeText('Mobile number', '123'), pressControl('Send code')],
  }),
  country: () => ({ steps: [pressControl('Country code')] }),
  'sign-in-code': () => ({ replies: buildCodeReplies(), steps: REQUEST_CODE }),
  registration: () => ({
    replies: {
      ...buildCodeReplies(),
      'POST /auth/otp/verify': { token: 'gallery-token', user: null },
    },
    steps: [...REQUEST_CODE, typeText('6-digit code', '123456')],
  }),
  'launch-loading': () => ({ user, replies: { 'GET /me': PENDING } }),
  'launch-error': () => ({ user, replies: { 'GET /me': SERVER_ERROR } }),
  suspended: () => ({
    user: buildUser({
      status: 'suspended',
      suspensionReason: 'A driver reported abuse.',
      suspendedAt: buildTime(),
    }),
  }),
  profile: () => ({
    user,
    replies: { 'GET /me/saved-places': SAVED_PLACES },
    steps: [selectTab('Profile')],
  }),
  'profile-long-text': () => ({
    user: { ...user, name: LONG_NAME, emergencyContactName: LONG_NAME },
    steps: [selectTab('Profile')],
  }),
  'saved-place': () => ({ user, steps: [selectTab('Profile'), pressControl('Add a place')] }),
  'saved-place-pin': () => ({
    user,
    steps: [selectTab('Profile'), pressControl('Add a place'), pressControl('Choose on map')],
  }),
  privacy: () => ({ user, steps: [selectTab('Profile'), pressControl('Privacy')] }),
  'delete-account': () => ({ user, steps: [selectTab('Profile'), pressControl('Delete account')] }),
  ...buildListStates('history', {
    user,
    steps: [selectTab('Rides')],
    route: 'GET /rides',
    buildItems: buildPastRides,
  }),
  'ride-detail': () => buildRideDetailState(OPEN_RIDE_DETAIL),
  report: () => buildRideDetailState([...OPEN_RIDE_DETAIL, pressControl('Report driver')]),
  ...buildListStates('inbox', {
    user,
    steps: [pressControl('Inbox')],
    route: 'GET /notices',
    buildItems: () => [
      { id: 'notice-1', kind: 'ticket_replied', createdAt: buildTime(-60), readAt: null },
      {
        id: 'notice-2',
        kind: 'ride_completed',
        amount: 125,
        createdAt: buildTime(-900),
        readAt: buildTime(),
      },
    ],
  }),
  ...buildListStates('support', {
    user,
    steps: [selectTab('Support')],
    route: 'GET /tickets',
    buildItems: () => [buildSampleTicket()],
  }),
  'shared-trip': () => buildSharedTripState(buildSharedTrip()),
  'shared-trip-loading': () => buildSharedTripState(PENDING),
  'shared-trip-error': () => buildSharedTripState(SERVER_ERROR),
  'new-ticket': () => ({ user, steps: [selectTab('Support'), pressControl('New ticket')] }),
  ticket: () => ({
    user,
    replies: {
      'GET /tickets': { items: [buildSampleTicket()] },
      'GET /tickets/ticket-1': buildSampleTicket(),
    },
    steps: [selectTab('Support'), pressControl('Trip issue')],
  }),
};
