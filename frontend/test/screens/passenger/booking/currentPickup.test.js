import { screen } from '@testing-library/react-native';

import { setAppState } from '../../../support/appState';
import {
  createBookingServer,
  offerUpi,
  openPlaceSearch,
  openRideOptions,
  typeDestination,
} from '../../../support/booking';
import { buildCancelledRide, buildRide, DROP, PICKUP } from '../../../support/factories/index';
import { createAndroidLocation } from '../../../support/fakeDevice';
import { pressButton, pressByRole } from '../../../support/interactions';
import { renderApp } from '../../../support/renderApp';
import { advanceTime } from '../../../support/timers';

const START_POINT = { lat: 12.9719, lng: 77.6412 };
const DISTANT_POINT = { lat: 12.9755, lng: 77.6068 };
const JITTER_POINT = { lat: 12.972, lng: 77.6413 };
const HOME_PLACE = { id: 'place-1', kind: 'home', name: null, place: DROP };

let server;
let location;

beforeEach(async () => {
  server = offerUpi(createBookingServer());
  server.setReply('GET /me/saved-places', [HOME_PLACE]);
  server.setReply('GET /me/recent-places', [{ ...DROP, label: 'Cubbon Park' }]);
  location = createAndroidLocation(START_POINT);
  await renderApp({ server, device: { location } });
  await screen.findByText(PICKUP.label);
});

async function waitForQuotedPickup() {
  await screen.findByRole('button', { name: /^Book Mini, ₹/ });
  return server.getRequests('POST /quotes').at(-1).body.pickup;
}

async function moveInBackground(fixDelayMs) {
  await setAppState('background');
  location.setPosition(DISTANT_POINT);
  location.setFixDelay(fixDelayMs);
  await setAppState('active');
}

async function confirmPickupFromHome() {
  await pressButton(/^Change pickup/);
  await pressButton('Confirm pickup');
  await pressButton('Back');
}

describe('a pickup that the passenger has not chosen', () => {
  it('updates to a new fix when the search opens', async () => {
    location.setPosition(DISTANT_POINT);
    server.setReply('GET /places/nearest', { ...DISTANT_POINT, label: 'MG Road', area: '' });

    await openPlaceSearch();

    expect(await screen.findByDisplayValue('MG Road')).toBeOnTheScreen();
  });

  it.each([
    ['saved', /^Home/],
    ['recent', /^Cubbon Park/],
  ])('updates to a new fix after a %s place is selected', async (_kind, name) => {
    location.setPosition(DISTANT_POINT);

    await pressButton(name);

    expect(await waitForQuotedPickup()).toMatchObject(DISTANT_POINT);
  });

  it('updates to a delayed fix after a return from the background', async () => {
    await openRideOptions();

    await moveInBackground(3000);
    await advanceTime(3000);

    expect(await waitForQuotedPickup()).toMatchObject(DISTANT_POINT);
  });

  it('updates to the current position while Ride options stays open', async () => {
    await openRideOptions();

    location.setPosition(DISTANT_POINT);
    await advanceTime(10_000);

    expect(await waitForQuotedPickup()).toMatchObject(DISTANT_POINT);
  });

  it('updates to the current position after Current location is selected', async () => {
    await confirmPickupFromHome();
    await pressButton(/^Change pickup/);
    await pressButton('Search');
    await pressButton('Current location');
    location.setPosition(DISTANT_POINT);

    await typeDestination('forum');
    await pressButton(/Forum Mall/);

    expect(await waitForQuotedPickup()).toMatchObject(DISTANT_POINT);
  });

  it('is not quoted again for GPS jitter', async () => {
    await openRideOptions();

    location.setPosition(JITTER_POINT);
    await advanceTime(30_000);

    expect(server.getRequests('POST /quotes')).toHaveLength(1);
  });
});

describe('Book', () => {
  beforeEach(openRideOptions);

  it('is replaced until the fix arrives', async () => {
    await moveInBackground(3000);

    expect(screen.getByRole('button', { name: 'Finding your location…' })).toBeDisabled();
    expect(screen.queryByRole('button', { name: /^Book/ })).toBeNull();
  });

  it('stays available during a periodic fix', async () => {
    location.setFixDelay(3000);

    await advanceTime(11_000);

    expect(screen.getByRole('button', { name: /^Book Mini/ })).toBeOnTheScreen();
  });

  it('accepts a pickup confirmed on the map when no fix arrives', async () => {
    await moveInBackground(600_000);
    await advanceTime(8000);

    await pressButton('Confirm pickup on map');
    await pressButton('Confirm pickup');

    expect(await waitForQuotedPickup()).toMatchObject(START_POINT);
  });

  it('offers the map immediately when Location is turned off', async () => {
    location.setServicesEnabled(false);

    await moveInBackground(0);

    expect(screen.getByRole('button', { name: 'Confirm pickup on map' })).toBeOnTheScreen();
  });
});

describe('a pickup confirmed from Home', () => {
  beforeEach(async () => {
    await confirmPickupFromHome();
    location.setPosition(DISTANT_POINT);
  });

  it('is unchanged when the position changes', async () => {
    await openRideOptions();

    expect(await waitForQuotedPickup()).toMatchObject(START_POINT);
  });

  it('expires after 15 minutes', async () => {
    jest.setSystemTime(Date.now() + 840_000);
    await advanceTime(60_000);

    await openRideOptions();

    expect(await waitForQuotedPickup()).toMatchObject(DISTANT_POINT);
  });

  it('is cleared by a ride', async () => {
    await server.updateRide(buildRide());
    await server.updateRide(buildCancelledRide({ cancelledBy: 'passenger' }));

    await openRideOptions();

    expect(await waitForQuotedPickup()).toMatchObject(DISTANT_POINT);
  });
});

describe('the draft', () => {
  it.each([
    ['checkbox', 'An adult man is travelling too'],
    ['radio', 'UPI'],
    ['radio', /^Auto/],
  ])('keeps the %s %s after a return to Home', async (role, name) => {
    await pressButton(/^Cubbon Park/);
    await pressByRole(role, name);

    await pressButton('Back');
    await pressButton(/^Cubbon Park/);

    expect(await screen.findByRole(role, { name })).toBeChecked();
  });

  it('restores the companion after a search that found no driver', async () => {
    await server.updateRide(buildRide({ hasMaleCompanion: true }));
    await server.updateRide(
      buildCancelledRide({
        hasMaleCompanion: true,
        cancelledBy: 'system',
        cancelReason: 'no_driver',
      }),
    );

    await pressButton('Try again');

    expect(await screen.findByRole('checkbox', { name: /^An adult man/ })).toBeChecked();
  });
});
