import { getDevice, setDevice } from '../../../src/services/device';
import { GUEST } from '../../../test/support/factories/guest';
import {
  buildCancelledRide,
  buildConfig,
  buildTime,
  PICKUP,
} from '../../../test/support/factories/index';
import { buildChatMessage } from '../../../test/support/factories/messages';
import { ALL_CHARGES, NO_CHARGES } from '../../../test/support/factories/tariffs';
import { createFakeBattery } from '../../fakes/battery';
import {
  buildLongTextRide,
  buildSafetyReplies,
  buildSampleApproach,
  buildSampleQuote,
  buildSampleTrip,
  LONG_PLACE,
  PASSENGER,
} from '../samples';
import { disconnectServer, pressControl, typeText, waitForText } from '../steps';
import { PENDING, SERVER_ERROR } from '../stubServer';

const MESSAGES_ROUTE = 'GET /rides/ride-1/messages';
const SHARE_STATE_ROUTE = 'GET /rides/ride-1/share-links';
const OPEN_CANCELLATION = pressControl('Cancel ride');
const OPEN_CHECKS = pressControl('Verified woman driver');
const OPEN_CHAT = pressControl('Message');
const OPEN_DESTINATION_SEARCH = pressControl('Change destination');
const MIDWAY_POINT = { lat: 12.9515, lng: 77.6255, heading: 200 };

function buildRideState(ride, steps = [], replies = {}) {
  return {
    user: PASSENGER,
    ride,
    steps,
    replies: {
      ...buildSafetyReplies(),
      'GET /config': buildConfig({ relayNumber: '+918000000000' }),
      ...replies,
    },
  };
}

function buildApproach(overrides) {
  return { ...buildSampleApproach(), ...overrides };
}

function buildUnconfirmedApproach() {
  const { driver } = buildSampleApproach();
  const checkIn = { ...driver.checkIn, isConfirmed: false };
  const checks = { ...driver.checks, insuranceValidUntil: null, policeCheckValidUntil: null };
  return buildApproach({ driver: { ...driver, checkIn, checks } });
}

function buildArrival(overrides) {
  return buildApproach({
    status: 'arrived',
    driverPosition: {
      lat: PICKUP.lat + 0.0004,
      lng: PICKUP.lng - 0.0009,
      heading: 100,
      at: buildTime(),
    },
    freeCancellationUntil: null,
    cancellationFee: 30,
    ...overrides,
  });
}

function buildWaitingState(freeWaitingUntil) {
  return buildRideState(
    buildArrival({ freeWaitingUntil, waitingPerMin: 10, waitingIntervalMin: 15 }),
  );
}

function buildTrip(overrides) {
  return buildSampleTrip({ driverPosition: { ...MIDWAY_POINT, at: buildTime() }, ...overrides });
}

function buildCancelledState(overrides) {
  return buildRideState(buildCancelledRide({ cancelledBy: 'driver', ...overrides }));
}

function buildDestinationQuoteState(reply) {
  return buildRideState(
    buildTrip(),
    [OPEN_DESTINATION_SEARCH, typeText('New destination', 'Jayadeva'), pressControl('Jayadeva')],
    {
      'GET /places': [{ ...LONG_PLACE, distanceM: 8400 }],
      'POST /rides/ride-1/destination-quotes': reply,
    },
  );
}

function buildDestinationQuote() {
  const { id, distanceM, durationS, polyline, expiresAt, carriedFee } = buildSampleQuote();
  return {
    id,
    distanceM,
    durationS,
    polyline,
    expiresAt,
    carriedFee,
    drop: LONG_PLACE,
    estimatedFare: 168,
    maximumFare: 202,
    ...NO_CHARGES,
  };
}

function buildChatState(reply, steps = []) {
  return buildRideState(buildApproach(), [OPEN_CHAT, ...steps], { [MESSAGES_ROUTE]: reply });
}

function buildMessages() {
  return [
    { senderId: 'driver-1', preset: 'on_my_way' },
    {
      senderId: PASSENGER.id,
      text: 'I’m at the second gate, beside the pharmacy, in a green kurta.',
    },
    { senderId: 'driver-1', preset: 'stuck_in_traffic' },
    { senderId: 'driver-1', text: 'ಎರಡು ನಿಮಿಷದಲ್ಲಿ ಬರುತ್ತೇನೆ' },
  ].map((message, index) =>
    buildChatMessage({
      id: `message-${index}`,
      at: buildTime(index * 60 - 240),
      ...message,
    }),
  );
}

function setLowBattery() {
  setDevice({ ...getDevice(), battery: createFakeBattery({ percent: 12 }) });
}

export const RIDE_STATES = {
  'driver-assigned': () => buildRideState(buildApproach()),
  'driver-assigned-long-text': () => buildRideState(buildLongTextRide()),
  'driver-assigned-unconfirmed': () => buildRideState(buildUnconfirmedApproach()),
  'driver-checks': () => buildRideState(buildApproach(), [OPEN_CHECKS]),
  'driver-checks-partial': () => buildRideState(buildUnconfirmedApproach(), [OPEN_CHECKS]),
  'driver-assigned-offline': () =>
    buildRideState(buildApproach(), [waitForText('Ride code'), disconnectServer()]),
  'driver-assigned-replacement': () =>
    buildRideState(buildApproach({ previousRideId: 'ride-0' }), [], {
      [MESSAGES_ROUTE]: buildMessages(),
    }),
  'driver-assigned-low-battery': () => buildRideState(buildApproach(), [setLowBattery]),
  'driver-assigned-stale-position': () =>
    buildRideState(
      buildApproach({
        driverPosition: { ...buildSampleApproach().driverPosition, at: buildTime(-18) },
      }),
    ),
  'driver-assigned-booked-ahead': () => buildRideState(buildApproach({ pickupAt: buildTime(600) })),
  'guest-driver-assigned': () =>
    buildRideState(buildApproach({ guest: GUEST, pickupAt: buildTime(600) })),
  'guest-driver-arrived': () => buildRideState(buildArrival({ guest: GUEST })),
  'guest-in-trip': () => buildRideState(buildTrip({ guest: GUEST })),
  'driver-arrived': () => buildRideState(buildArrival()),
  'driver-arrived-free-waiting': () => buildWaitingState(buildTime(240)),
  'driver-arrived-charged-waiting': () => buildWaitingState(buildTime(-60)),
  crash: () => buildRideState(buildApproach({ pickup: null })),
  'cancel-ride': () => buildRideState(buildApproach(), [OPEN_CANCELLATION]),
  'cancel-ride-fee': () =>
    buildRideState(buildArrival(), [OPEN_CANCELLATION, pressControl('My plans changed')]),
  'cancel-ride-different-driver': () =>
    buildRideState(buildArrival(), [OPEN_CANCELLATION, pressControl('Different driver')]),
  'cancel-ride-offline': () =>
    buildRideState(buildApproach(), [
      OPEN_CANCELLATION,
      disconnectServer(),
      pressControl('Yes, cancel'),
      waitForText('couldn’t confirm'),
    ]),
  'cancel-ride-in-trip': () =>
    buildRideState(buildTrip({ cancellationFee: 86 }), [OPEN_CANCELLATION]),
  'cancel-ride-estimated-fee': () =>
    buildRideState(buildTrip({ cancellationFee: 112, isDistanceEstimated: true }), [
      OPEN_CANCELLATION,
    ]),
  'ride-cancelled': () => buildCancelledState({ cancelCause: 'no_show' }),
  'ride-cancelled-fee': () =>
    buildCancelledState({ cancelCause: 'no_woman_traveller', cancellationFee: 30 }),
  chat: () => buildChatState(buildMessages()),
  'chat-empty': () => buildChatState([]),
  'chat-loading': () => buildChatState(PENDING),
  'chat-error': () => buildChatState(SERVER_ERROR, [waitForText('That didn’t load')]),
  'chat-offline': () =>
    buildChatState(buildMessages(), [
      waitForText('pharmacy'),
      disconnectServer(),
      pressControl('Where are you?'),
    ]),
  'in-trip': () => buildRideState(buildTrip()),
  'in-trip-long-text': () =>
    buildRideState(buildTrip({ drop: LONG_PLACE, driver: buildLongTextRide().driver })),
  'in-trip-stale-position': () =>
    buildRideState(buildTrip({ driverPosition: { ...MIDWAY_POINT, at: buildTime(-18) } })),
  'in-trip-offline': () =>
    buildRideState(buildTrip({ driverPosition: { ...MIDWAY_POINT, at: buildTime(-18) } }), [
      waitForText('Arriving at'),
      disconnectServer(),
    ]),
  'in-trip-low-battery': () => buildRideState(buildTrip(), [setLowBattery]),
  'in-trip-low-battery-sheet': () =>
    buildRideState(buildTrip(), [setLowBattery, pressControl('Battery')]),
  'share-trip': () =>
    buildRideState(buildTrip(), [pressControl('Sharing')], {
      [SHARE_STATE_ROUTE]: { activeLinkCount: 1 },
    }),
  'share-trip-error': () =>
    buildRideState(buildTrip(), [pressControl('Share trip')], {
      'POST /rides/ride-1/share-links': SERVER_ERROR,
    }),
  'change-destination': () => buildRideState(buildTrip(), [OPEN_DESTINATION_SEARCH]),
  'destination-pin': () =>
    buildRideState(buildTrip(), [OPEN_DESTINATION_SEARCH, pressControl('Choose on map')]),
  'destination-quote': () => buildDestinationQuoteState(buildDestinationQuote()),
  'destination-quote-night': () =>
    buildDestinationQuoteState({ ...buildDestinationQuote(), ...ALL_CHARGES }),
  'destination-quote-loading': () => buildDestinationQuoteState(PENDING),
  'destination-quote-error': () => buildDestinationQuoteState(SERVER_ERROR),
};
