import { screen } from '@testing-library/react-native';

import { buildConfig, buildPolyline, buildTime, DROP, PICKUP } from './factories/index';
import { NO_CHARGES } from './factories/tariffs';
import { createFakeServer } from './fakeServer';
import { enterText, pressButton } from './interactions';

const SLOW_REPLY_DELAY_MS = 2000;

export function buildQuoteOption(overrides) {
  return {
    rideType: 'mini',
    seats: 4,
    estimatedFare: 125,
    maximumFare: 150,
    pickupEtaS: 240,
    pickupEtaWithCompanionS: 240,
    ...NO_CHARGES,
    ...overrides,
  };
}

export function buildQuote(overrides) {
  return {
    id: 'quote-1',
    pickupAt: null,
    pickup: PICKUP,
    drop: DROP,
    distanceM: 5000,
    durationS: 900,
    polyline: buildPolyline(PICKUP, DROP),
    expiresAt: buildTime(300),
    carriedFee: 0,
    carriedFeeSince: null,
    unpaidTripsAmount: null,
    options: [
      buildQuoteOption({ rideType: 'auto', seats: 3, estimatedFare: 95, maximumFare: 114 }),
      buildQuoteOption(),
      buildQuoteOption({
        rideType: 'sedan',
        estimatedFare: 180,
        maximumFare: 216,
        pickupEtaS: null,
        pickupEtaWithCompanionS: null,
      }),
    ],
    ...overrides,
  };
}

/** Returns a reply that arrives after SLOW_REPLY_DELAY_MS on the test's clock. */
export function buildSlowReply(body) {
  return () => new Promise((resolve) => setTimeout(resolve, SLOW_REPLY_DELAY_MS, body));
}

/** A fake server that finds DROP for any search and quotes any trip. */
export function createBookingServer() {
  const server = createFakeServer();
  server.setReply('GET /places', [{ ...DROP, distanceM: 5200 }]);
  server.setReply('POST /quotes', buildQuote());
  return server;
}

/** Navigates from Home to the place search, once the current location is known. */
export async function openPlaceSearch() {
  await screen.findByText(PICKUP.label);
  await pressButton('Where to?');
}

export async function typeDestination(text) {
  await enterText('Destination', text);
}

/** Navigates from Home to the ride options for the trip from the current location to DROP. */
export async function openRideOptions() {
  await openPlaceSearch();
  await typeDestination('forum');
  await pressButton(/Forum Mall/);
  await screen.findByText('Choose a ride');
}

/** Makes `server` offer UPI as well as cash, and returns it. */
export function offerUpi(server = createFakeServer()) {
  server.setReply('GET /config', buildConfig({ paymentMethods: ['cash', 'digital'] }));
  return server;
}
