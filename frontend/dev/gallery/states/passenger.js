import { getDevice } from '../../../src/services/device';
import {
  buildCancelledRide,
  buildConfig,
  buildPage,
  buildPayment,
  buildRide,
  buildTime,
  DROP,
  PICKUP,
} from '../../../test/support/factories/index';
import { buildFeeDetail } from '../../../test/support/factories/payments';
import { ALL_CHARGES } from '../../../test/support/factories/tariffs';
import {
  buildListStates,
  buildSampleQuote,
  LONG_NAME,
  LONG_PLACE,
  PASSENGER,
  SAVED_PLACES,
} from '../samples';
import { disconnectServer, pressControl, selectTab, typeText, waitForText } from '../steps';
import { failAllRequests, PENDING, ErrorReply, SERVER_ERROR } from '../stubServer';

const user = PASSENGER;
const UPI_REPLIES = { 'GET /config': buildConfig({ paymentMethods: ['cash', 'digital'] }) };
const RECENT_PLACES = [
  { lat: 12.9755, lng: 77.6068, label: 'MG Road Metro Station', area: 'Shivaji Nagar' },
  { lat: 12.9763, lng: 77.5929, label: 'Cubbon Park', area: 'Kasturba Road' },
];
const KNOWN_PLACE_REPLIES = {
  'GET /me/saved-places': SAVED_PLACES,
  'GET /me/recent-places': RECENT_PLACES,
};
const SEARCH_RESULTS = [
  { ...DROP, label: 'Koramangala 5th Block', distanceM: 6500 },
  { ...DROP, label: 'Koramangala Bus Depot', distanceM: 6200 },
  { ...DROP, distanceM: 5200 },
  { ...LONG_PLACE, distanceM: 8400 },
];
const OPEN_SEARCH = [waitForText('Pickup here'), pressControl('Where to?')];
const OPEN_FEES = [selectTab('Profile'), pressControl('Fees')];
const CONFIRM_TRAVELLER = pressControl('A woman traveller');
const SUBMIT_BOOKING = [CONFIRM_TRAVELLER, pressControl('Book Mini')];
const CARRIED_FEE = { carriedFee: 30, carriedFeeSince: buildTime(-172_800) };

function buildFees() {
  const fees = [
    { kind: 'late_cancellation', amount: 30, status: 'open' },
    {
      kind: 'unpaid_ride',
      amount: 154,
      status: 'open',
      disputeTicketId: 'ticket-1',
      payment: buildPayment({ method: 'digital', status: 'failed' }),
    },
    { kind: 'trip_cancellation', amount: 84, status: 'settled', settledOnRideId: 'ride-3' },
    { kind: 'no_woman_traveller', amount: 30, status: 'waived' },
  ];
  return fees.map((fee, index) =>
    buildFeeDetail({
      id: `fee-${index}`,
      rideId: 'ride-2',
      createdAt: CARRIED_FEE.carriedFeeSince,
      ...fee,
    }),
  );
}

function buildFeesState(steps) {
  return {
    user,
    replies: { ...UPI_REPLIES, 'GET /fees': buildPage(buildFees()) },
    steps: [...OPEN_FEES, ...steps],
  };
}

function buildSearchState(reply) {
  return {
    user,
    replies: { ...KNOWN_PLACE_REPLIES, 'GET /places': reply },
    steps: [...OPEN_SEARCH, typeText('Destination', 'Koram')],
  };
}

function buildQuoteWith(optionOverrides) {
  const quote = buildSampleQuote();
  return { ...quote, options: quote.options.map((option) => ({ ...option, ...optionOverrides })) };
}

export function buildOptionsState({ quote = buildSampleQuote(), steps = [], replies }) {
  return {
    user,
    replies: { ...UPI_REPLIES, 'GET /me/recent-places': [DROP], 'POST /quotes': quote, ...replies },
    steps: [waitForText(PICKUP.label), pressControl(DROP.label), ...steps],
  };
}

function buildOptionsStateAfter(changeLocation) {
  return {
    ...buildOptionsState({}),
    steps: [
      waitForText(PICKUP.label),
      () => changeLocation(getDevice().location),
      pressControl(DROP.label),
    ],
  };
}

function buildBookingState(bookingReply) {
  return buildOptionsState({ steps: SUBMIT_BOOKING, replies: { 'POST /rides': bookingReply } });
}

function buildSearchingState(overrides, steps) {
  const searchTimes = {
    statusTimes: { requested: buildTime(-42) },
    searchExpiresAt: buildTime(78),
  };
  return { user, steps, ride: buildRide({ ...searchTimes, ...overrides }) };
}

function buildNoDriversState(quoteReply) {
  return {
    user,
    ride: buildCancelledRide({ cancelledBy: 'system', cancelReason: 'no_driver' }),
    replies: { 'POST /quotes': quoteReply },
  };
}

export const PASSENGER_STATES = {
  home: () => ({ user, replies: KNOWN_PLACE_REPLIES }),
  'home-empty': () => ({ user }),
  'home-loading': () => ({
    user,
    replies: { 'GET /me/saved-places': PENDING, 'GET /places/nearest': PENDING },
  }),
  'home-long-text': () => ({
    user: { ...user, name: LONG_NAME },
    replies: { 'GET /places/nearest': LONG_PLACE, 'GET /me/recent-places': [LONG_PLACE] },
  }),
  'home-permission-denied': () => ({ user, permission: 'denied' }),
  'home-location-off': () => ({ user, location: { areServicesEnabled: false } }),
  'home-offline': () => ({ user, steps: [waitForText(PICKUP.label), disconnectServer()] }),
  'place-search': () => buildSearchState(SEARCH_RESULTS),
  'place-search-known-places': () => ({ user, replies: KNOWN_PLACE_REPLIES, steps: OPEN_SEARCH }),
  'place-search-permission-denied': () => ({
    user,
    permission: 'denied',
    steps: [pressControl('Type your pickup')],
  }),
  'place-search-empty': () => buildSearchState([]),
  'place-search-loading': () => buildSearchState(PENDING),
  'place-search-error': () => buildSearchState(SERVER_ERROR),
  'pin-picker': () => ({ user, steps: [pressControl(PICKUP.label)] }),
  'pin-picker-loading': () => ({
    user,
    replies: { 'GET /places/nearest': PENDING },
    steps: [...OPEN_SEARCH, pressControl('Choose on map')],
  }),
  'place-search-outdated': () => {
    const state = buildSearchState(({ params }) =>
      params.q === 'Koram' ? SEARCH_RESULTS : PENDING,
    );
    const nextSteps = [waitForText('Bus Depot'), typeText('Destination', 'angala 4th')];
    return { ...state, steps: [...state.steps, ...nextSteps] };
  },
  'ride-options': () => buildOptionsState({ steps: [CONFIRM_TRAVELLER] }),
  'ride-options-carried-fee': () =>
    buildOptionsState({ quote: { ...buildSampleQuote(), ...CARRIED_FEE } }),
  'ride-options-night': () =>
    buildOptionsState({ quote: buildQuoteWith(ALL_CHARGES), steps: [CONFIRM_TRAVELLER] }),
  'ride-options-outside-area': () =>
    buildOptionsState({ quote: new ErrorReply(422, 'outside_service_area') }),
  'ride-options-no-drivers': () =>
    buildOptionsState({ quote: buildQuoteWith({ pickupEtaS: null }) }),
  'ride-options-companion': () =>
    buildOptionsState({
      quote: buildQuoteWith({ pickupEtaWithCompanionS: null }),
      steps: [pressControl('An adult man')],
    }),
  'ride-options-cash-only': () => buildOptionsState({ replies: { 'GET /config': buildConfig() } }),
  'ride-options-loading': () => buildOptionsState({ quote: PENDING }),
  'ride-options-locating': () => buildOptionsStateAfter((location) => location.setFixDelay(60_000)),
  'ride-options-no-location': () =>
    buildOptionsStateAfter((location) => location.setServicesEnabled(false)),
  'ride-options-error': () => buildOptionsState({ quote: SERVER_ERROR }),
  'ride-options-too-short': () =>
    buildOptionsState({ quote: new ErrorReply(422, 'trip_too_short') }),
  'ride-options-offline': () =>
    buildOptionsState({ steps: [waitForText('Never more than'), disconnectServer()] }),
  'ride-options-expired': () => buildBookingState(new ErrorReply(409, 'quote_expired')),
  'ride-options-checking': () =>
    buildOptionsState({
      steps: [
        CONFIRM_TRAVELLER,
        waitForText('Never more than'),
        failAllRequests,
        pressControl('Book Mini'),
        waitForText('Checking'),
      ],
    }),
  'ride-options-not-booked': () => buildBookingState(new ErrorReply(504)),
  'ride-options-paused': () =>
    buildBookingState(new ErrorReply(429, 'booking_paused', { retryAt: buildTime(1800) })),
  searching: () => buildSearchingState(),
  'searching-long-text': () =>
    buildSearchingState({ ...CARRIED_FEE, pickup: { ...PICKUP, label: LONG_PLACE.label } }),
  'searching-offline': () =>
    buildSearchingState({}, [
      waitForText('Finding your driver'),
      disconnectServer(),
      pressControl('Cancel request'),
    ]),
  'no-drivers': () => buildNoDriversState(buildSampleQuote()),
  'no-drivers-carried-fee': () => buildNoDriversState({ ...buildSampleQuote(), ...CARRIED_FEE }),
  'no-drivers-no-alternative': () => buildNoDriversState(buildQuoteWith({ pickupEtaS: null })),
  'ride-cancelled-after-report': () => ({
    user,
    ride: buildCancelledRide({ cancelledBy: 'passenger', cancelCause: 'different_driver' }),
  }),
  'no-drivers-loading': () => buildNoDriversState(PENDING),
  ...buildListStates('fees', { user, steps: OPEN_FEES, route: 'GET /fees', buildItems: buildFees }),
  'fees-upi': () => buildFeesState([]),
  'fees-dispute': () => buildFeesState([pressControl('Dispute')]),
};
