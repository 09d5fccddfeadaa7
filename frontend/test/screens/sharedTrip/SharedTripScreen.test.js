import { screen } from '@testing-library/react-native';
import { Linking, View } from 'react-native';

import { buildSafetyState, buildTime, buildUser } from '../../support/factories/index';
import {
  buildSharedLocation,
  buildSharedSos,
  buildSharedTrip,
  DRIVER_WITHOUT_RIDE,
  ENDED_TRIP,
  NO_DRIVER,
} from '../../support/factories/sharedTrip';
import { createFakeServer, ErrorReply, failConnection } from '../../support/fakeServer';
import { pressButton } from '../../support/interactions';
import { renderApp } from '../../support/renderApp';
import { advanceTime } from '../../support/timers';

const TRIP_ROUTE = 'GET /trip/abc-123/data';

// The phone's map renders no marker until its native view is ready.
function FakeMapView({ markers }) {
  return markers.map(({ id, view }) => <View key={id}>{view}</View>);
}

async function openLink(
  reply,
  { user = null, sosRideId = null, url = 'vahini://trip/abc-123' } = {},
) {
  jest.spyOn(Linking, 'getInitialURL').mockResolvedValueOnce(url);
  const server = createFakeServer();
  server.setReply(TRIP_ROUTE, reply);
  server.setReply('GET /safety', buildSafetyState({ sosRideId }));
  await renderApp({ server, user, device: { MapView: FakeMapView } });
  await advanceTime(1000);
  return server;
}

describe('SharedTripScreen', () => {
  it('opens from a deep link without a session', async () => {
    await openLink(buildSharedTrip());

    expect(await screen.findByText('Ananya is on her way')).toBeOnTheScreen();
  });

  it('shows the vehicle colour before the model', async () => {
    await openLink(buildSharedTrip({ vehicleColour: 'red' }));

    expect(await screen.findByText('Red Maruti Swift')).toBeOnTheScreen();
  });

  it.each([
    'https://vahini.test/trip?t=abc-123',
    'https://vahini.test/trip?source=sms&t=abc-123#map',
    'vahini://trip?t=abc-123',
  ])('opens from %s', async (url) => {
    await openLink(buildSharedTrip(), { url });

    expect(await screen.findByText('Ananya is on her way')).toBeOnTheScreen();
  });

  it("keeps SOS available for the reader's own ride", async () => {
    await openLink(buildSharedTrip(), { user: buildUser(), sosRideId: 'ride-1' });

    await screen.findByText('Ananya is on her way');
    expect(screen.getByRole('button', { name: 'SOS' })).toBeOnTheScreen();
  });

  it('shows the end of the trip without a manual refresh', async () => {
    const server = await openLink(buildSharedTrip());
    const ending = { status: 'completed', endedAt: buildTime(), progress: null, position: null };
    server.setReply(TRIP_ROUTE, buildSharedTrip(ending));

    await advanceTime(5000);

    expect(await screen.findByText('Ananya’s trip has ended')).toBeOnTheScreen();
  });

  it('removes the trip when its link is revoked', async () => {
    const server = await openLink(buildSharedTrip());
    server.setReply(TRIP_ROUTE, new ErrorReply(404, 'not_found'));

    await advanceTime(5000);

    expect(await screen.findByText('This link is no longer active')).toBeOnTheScreen();
    expect(screen.queryByText('KA 03 MX 4821')).not.toBeOnTheScreen();
  });

  it('keeps the trip while the connection fails', async () => {
    const server = await openLink(buildSharedTrip());
    server.setReply(TRIP_ROUTE, failConnection);

    await advanceTime(5000);

    expect(await screen.findByText(/Showing the last known position/)).toBeOnTheScreen();
  });

  it('closes on Back', async () => {
    await openLink(buildSharedTrip());

    await pressButton('Back');

    expect(screen.queryByText('Ananya is on her way')).not.toBeOnTheScreen();
  });

  it('shows the search for a replacement driver', async () => {
    await openLink(buildSharedTrip({ ...NO_DRIVER, isReplacingDriver: true }));

    expect(await screen.findByText('Finding Ananya another driver')).toBeOnTheScreen();
  });

  it('shows that the passenger has no driver after a cancellation', async () => {
    await openLink(buildSharedTrip({ ...NO_DRIVER, endedAt: buildTime() }));

    expect(await screen.findByText('Ananya has no driver right now.')).toBeOnTheScreen();
  });
});

describe('SharedTripScreen with an SOS', () => {
  // Without an offset, these are times in the phone's time zone.
  const RAISED_AT = new Date('2026-01-11T20:47:00').toISOString();
  const LATER = new Date('2026-01-11T21:05:00').toISOString();

  function openSosLink(sos, trip) {
    return openLink(buildSharedTrip({ sos: buildSharedSos(sos), ...trip }));
  }

  it('replaces the ordinary title', async () => {
    await openSosLink();

    expect(await screen.findByText('Ananya pressed SOS')).toBeOnTheScreen();
    expect(screen.queryByText('Ananya is on her way')).not.toBeOnTheScreen();
  });

  it('dates an SOS from another day', async () => {
    await openSosLink({ raisedAt: RAISED_AT });

    expect(await screen.findByText(/^At Sun 11 Jan, 8:47 pm\./)).toBeOnTheScreen();
  });

  it('shows the emergency instructions', async () => {
    await openSosLink();

    expect(await screen.findByText(/^Call Ananya now\..*call 112/)).toBeOnTheScreen();
  });

  it('dials the emergency number', async () => {
    const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue();
    await openSosLink();

    await pressButton('Call 112');

    expect(openUrl).toHaveBeenCalledWith('tel:112');
  });

  it('lists the person and the vehicle, each with its own age', async () => {
    await openSosLink(
      { location: buildSharedLocation({ at: buildTime(-120) }) },
      { position: { lat: 12.97, lng: 77.64, label: 'Ulsoor', heading: null, at: buildTime(-300) } },
    );

    expect(await screen.findByText('Domlur · 2 min ago')).toBeOnTheScreen();
    expect(screen.getByText('Ulsoor · 5 min ago')).toBeOnTheScreen();
  });

  it('labels both markers on the map', async () => {
    await openSosLink();

    expect(await screen.findByText(/^Ananya · \d+s ago$/)).toBeOnTheScreen();
    expect(screen.getByText(/^Vehicle · \d+s ago$/)).toBeOnTheScreen();
  });

  it("shows the person's coordinates", async () => {
    await openSosLink();

    expect(await screen.findByText('12.96100, 77.63870')).toBeOnTheScreen();
  });

  it.each([
    ['phone', 'Ananya’s phone'],
    ['vehicle', 'Vehicle’s position'],
    ['pickup', 'Booked pickup'],
    ['drop', 'Booked destination'],
    ['trip_end', 'Where the trip ended'],
  ])('names the source %s', async (source, expectedTitle) => {
    await openSosLink({ location: buildSharedLocation({ source }) });

    expect(await screen.findByText(expectedTitle)).toBeOnTheScreen();
  });

  it('does not label a booked stop on the map with the name of the person', async () => {
    await openSosLink({ location: buildSharedLocation({ source: 'pickup', at: null }) });

    // One is the marker's label, the other the row's title.
    expect(await screen.findAllByText('Booked pickup')).toHaveLength(2);
  });

  it('warns that a booked stop is not a measured position', async () => {
    await openSosLink({ location: buildSharedLocation({ source: 'pickup', at: null }) });

    expect(await screen.findByText(/This isn’t from Ananya’s phone/)).toBeOnTheScreen();
  });

  it('shows when the location is unknown', async () => {
    await openSosLink({ location: null });

    expect(await screen.findByText('We don’t know where Ananya is.')).toBeOnTheScreen();
  });

  it('shows no vehicle when the passenger has no driver', async () => {
    await openSosLink({}, { ...NO_DRIVER, endedAt: buildTime() });

    expect(await screen.findByText('Ananya has no driver right now.')).toBeOnTheScreen();
    expect(screen.queryByText('Vehicle')).not.toBeOnTheScreen();
  });

  it('shows that the person is marked safe', async () => {
    await openSosLink({ markedSafeAt: LATER });

    expect(await screen.findByText('Ananya says she is safe now')).toBeOnTheScreen();
  });

  it('returns to the alarm when the SOS is raised again', async () => {
    const server = await openSosLink({ markedSafeAt: LATER });
    server.setReply(TRIP_ROUTE, buildSharedTrip({ sos: buildSharedSos() }));

    await advanceTime(5000);

    expect(await screen.findByText('Ananya pressed SOS')).toBeOnTheScreen();
  });

  it('shows the resolution, also after the person was marked safe', async () => {
    await openSosLink({ markedSafeAt: LATER, resolvedAt: LATER, location: null }, ENDED_TRIP);

    expect(await screen.findByText('Ananya’s SOS is closed')).toBeOnTheScreen();
  });

  it("shows a driver's SOS without a ride", async () => {
    await openSosLink({}, DRIVER_WITHOUT_RIDE);

    expect(await screen.findByText('Lakshmi pressed SOS')).toBeOnTheScreen();
    expect(screen.getByText('KA 03 MX 4821')).toBeOnTheScreen();
  });
});
