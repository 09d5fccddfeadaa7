import { getDevice } from '../../../src/services/device';
import {
  buildCancelledRide,
  buildCompletedRide,
  buildConfig,
  buildOffer,
  buildPayment,
  buildTime,
} from '../../../test/support/factories/index';
import {
  buildLongTextRide,
  buildSafetyReplies,
  buildSampleApproach,
  buildSampleTrip,
  LONG_PLACE,
} from '../samples';
import { disconnectServer, pressControl, typeText, waitForText } from '../steps';
import { ErrorReply, SERVER_ERROR } from '../stubServer';
import { buildDriverState } from './driverSamples';

const BEFORE_OFFER = { lat: 12.9835, lng: 77.6295, heading: 140 };
const ON_APPROACH = { lat: 12.9806, lng: 77.6365, heading: 190 };
const ON_TRIP = { lat: 12.9605, lng: 77.632, heading: 270 };

function setPosition(position) {
  return async () => getDevice().location.setPosition(position);
}

function buildOfferState(overrides) {
  const offer = buildOffer({ offeredAt: buildTime(-4), expiresAt: buildTime(16), ...overrides });
  return buildDriverState({
    replies: { 'GET /driver/offer': offer },
    steps: [setPosition(BEFORE_OFFER)],
  });
}

function buildJobState(ride, { replies, ...state } = {}) {
  return buildDriverState({
    ride,
    replies: {
      'GET /config': buildConfig({ relayNumber: '+918000000000' }),
      ...buildSafetyReplies(),
      ...replies,
    },
    ...state,
  });
}

function buildPickupState({ ride = buildSampleApproach(), steps = [], ...state } = {}) {
  return buildJobState(ride, { steps: [setPosition(ON_APPROACH), ...steps], ...state });
}

function buildCodeState({ ride, ...state } = {}) {
  const arrival = {
    status: 'arrived',
    statusTimes: { arrived: buildTime() },
    noShowAllowedAt: buildTime(300),
  };
  return buildJobState({ ...buildSampleApproach(), ...ride, ...arrival }, state);
}

function buildTripState({ ride, steps = [] } = {}) {
  return buildJobState(buildSampleTrip(ride), { steps: [setPosition(ON_TRIP), ...steps] });
}

function buildUpiState(paymentOverrides) {
  const payment = buildPayment({ method: 'digital', ...paymentOverrides });
  return buildJobState(buildCompletedRide({ paymentMethod: 'digital', payment }));
}

export const DRIVER_RIDE_STATES = {
  'driver-offer': () => buildOfferState(),
  'driver-offer-booked': () =>
    buildOfferState({ pickupAt: buildTime(900), hasMaleCompanion: true }),
  'driver-pickup-booked': () =>
    buildPickupState({ ride: { ...buildSampleApproach(), pickupAt: buildTime(900) } }),
  'driver-code-booked': () => buildCodeState({ ride: { pickupAt: buildTime(300) } }),
  'driver-code-booked-no-woman': () =>
    buildCodeState({
      ride: { pickupAt: buildTime(300) },
      steps: [pressControl('No woman traveller')],
    }),
  'driver-offer-long-text': () =>
    buildOfferState({
      pickupArea: LONG_PLACE.area,
      dropArea: LONG_PLACE.area,
      estimatedFare: 1284,
      hasMaleCompanion: true,
      carriedFee: 30,
    }),

  'driver-pickup': () => buildPickupState(),
  'driver-pickup-long-text': () => buildPickupState({ ride: buildLongTextRide() }),
  'driver-pickup-permission-denied': () => buildPickupState({ permission: 'denied' }),
  'driver-pickup-offline': () =>
    buildPickupState({
      steps: [waitForText('Pick up'), disconnectServer(), pressControl('Arrived')],
    }),
  'driver-pickup-distant': () =>
    buildPickupState({
      replies: {
        'POST /rides/ride-1/arrive': new ErrorReply(409, 'distant_arrival', { distanceM: 1200 }),
      },
      steps: [pressControl('Arrived')],
    }),
  'driver-pickup-cancel': () =>
    buildPickupState({ steps: [pressControl('Cancel ride'), pressControl('I feel unsafe')] }),
  'driver-pickup-cancelled': () =>
    buildDriverState({ ride: buildCancelledRide({ cancellationFee: 30 }) }),

  'driver-ride-code': () => buildCodeState({ steps: [typeText('Ride code', '7315')] }),
  'driver-ride-code-long-text': () => buildCodeState({ ride: buildLongTextRide() }),
  'driver-ride-code-wrong': () =>
    buildCodeState({
      replies: {
        'POST /rides/ride-1/start': new ErrorReply(422, 'wrong_ride_code', { attemptsLeft: 4 }),
      },
      steps: [typeText('Ride code', '7315'), pressControl('Start trip')],
    }),
  'driver-ride-code-locked': () => buildCodeState({ ride: { codeLockedUntil: buildTime(45) } }),
  'driver-ride-code-offline': () =>
    buildCodeState({ steps: [waitForText('At pickup'), disconnectServer()] }),
  'driver-ride-code-no-woman': () =>
    buildCodeState({ steps: [pressControl('No woman traveller')] }),
  'driver-ride-code-no-show': () =>
    buildCodeState({ steps: [pressControl('Cancel ride'), pressControl('She didn’t come')] }),

  'driver-trip': () => buildTripState(),
  'driver-trip-long-text': () => buildTripState({ ride: { drop: LONG_PLACE } }),
  'driver-trip-offline': () =>
    buildTripState({ steps: [waitForText('End trip'), disconnectServer()] }),
  'driver-trip-end-early': () => buildTripState({ steps: [pressControl('End trip')] }),
  'driver-trip-end-pending': () =>
    buildTripState({
      steps: [
        pressControl('End trip'),
        disconnectServer(),
        pressControl('Yes, end trip'),
        waitForText('You ended the trip'),
      ],
    }),
  'driver-trip-cancel': () => buildTripState({ steps: [pressControl('Cancel ride')] }),

  'driver-collect': () => buildJobState(buildCompletedRide()),
  'driver-collect-long-text': () =>
    buildJobState(
      buildCompletedRide({ drop: LONG_PLACE, passenger: buildLongTextRide().passenger }),
    ),
  'driver-collect-error': () =>
    buildJobState(buildCompletedRide(), {
      replies: { 'POST /rides/ride-1/cash-confirmation': SERVER_ERROR },
      steps: [pressControl('I received')],
    }),
  'driver-collect-not-paid': () =>
    buildJobState(buildCompletedRide(), { steps: [pressControl('Not paid')] }),
  'driver-collect-upi-waiting': () => buildUpiState({ expiresAt: buildTime(300) }),
  'driver-collect-upi-failed': () => buildUpiState({ status: 'failed' }),
  'driver-collect-upi-paid': () => buildUpiState({ status: 'paid', paidAt: buildTime() }),
};
