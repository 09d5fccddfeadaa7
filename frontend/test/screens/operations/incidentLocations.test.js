import { fireEventAsync, screen } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';
import { Linking, Share } from 'react-native';
import MapView from 'react-native-maps';

import {
  buildIncident,
  buildIncidentPage,
  buildLocation,
  CURRENT_VEHICLE,
  RIDE_FREE_FIELDS,
} from '../../support/factories/incidents';
import { buildTime } from '../../support/factories/index';
import { INCIDENT_ROUTE, openIncident, renderAlerts } from '../../support/incidentScreens';
import { pressButton } from '../../support/interactions';
import { OPERATIONS_CHANGED, renderConsole } from '../../support/operations';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn() }));

const fitToCoordinates = jest.spyOn(MapView.prototype, 'fitToCoordinates').mockReturnValue();

async function openMap(incident) {
  const server = await openIncident(incident);
  await pressButton('Open full-screen map');
  await screen.findByRole('button', { name: 'Re-centre the map' });
  await fireEventAsync(screen.getByTestId('phone-map'), 'mapReady', { nativeEvent: {} });
  return server;
}

async function moveReporterOnOpenMap() {
  const server = await openMap();
  fitToCoordinates.mockClear();
  const reporterLocation = buildLocation({ lat: 12.99 });
  server.setReply(INCIDENT_ROUTE, buildIncident({ reporterLocation, placeLabel: 'Ulsoor' }));
  await server.emit(OPERATIONS_CHANGED);
  await screen.findByText('Ulsoor');
}

beforeEach(() => {
  jest.setSystemTime(new Date('2027-01-10T21:02'));
  setStringAsync.mockReset().mockResolvedValue(true);
  jest.spyOn(Share, 'share').mockReset().mockResolvedValue({ action: Share.sharedAction });
  jest.spyOn(Linking, 'openURL').mockClear().mockResolvedValue(true);
});

describe('the locations of an incident', () => {
  it('gives the reporter and the vehicle separate ages', async () => {
    await openIncident();

    expect(screen.getByText('From her phone · 2 min ago')).toBeOnTheScreen();
    expect(screen.getByText('Last seen · 5 min ago')).toBeOnTheScreen();
  });

  it.each([
    ['vehicle', -120, 'The vehicle’s position, not her phone’s · 2 min ago'],
    ['trip_end', -600, 'Where the trip ended, not her phone’s position · 10 min ago'],
  ])('names source=%s with its age', async (source, offsetS, expectedText) => {
    const reporterLocation = buildLocation({ source, at: buildTime(offsetS) });

    await openIncident(buildIncident({ reporterLocation }));

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it.each([
    ['pickup', 'Her booked pickup, not her phone’s position'],
    ['drop', 'Her booked destination, not her phone’s position'],
  ])('names source=%s without an age', async (source, expectedText) => {
    await openIncident(buildIncident({ reporterLocation: buildLocation({ source, at: null }) }));

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it('names a source other than the phone in the list', async () => {
    await renderAlerts(buildIncident({ reporterLocation: buildLocation({ source: 'pickup' }) }));

    expect(await screen.findByText('Her pickup: Domlur · Driver Lakshmi Gowda')).toBeOnTheScreen();
  });

  it('shows when the reporter has no position', async () => {
    await openIncident(buildIncident({ reporterLocation: null }));

    expect(screen.getByText('Position not known')).toBeOnTheScreen();
  });

  it.each([
    ['in_trip', 'Vehicle KA 03 MX 4821'],
    ['completed', 'Vehicle of the ended ride, KA 03 MX 4821'],
    ['cancelled', 'Vehicle of the cancelled ride, KA 03 MX 4821'],
  ])('titles the vehicle for rideStatus=%s', async (rideStatus, expectedTitle) => {
    await openIncident(buildIncident({ rideStatus }));

    expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
  });

  it('copies coordinates', async () => {
    await openIncident();

    await pressButton('Copy coordinates: Ananya Rao');

    expect(setStringAsync).toHaveBeenCalledWith('12.96100, 77.63870');
  });

  it('reports a failed copy', async () => {
    setStringAsync.mockRejectedValue(new Error('Clipboard unavailable'));
    await openIncident();

    await pressButton('Copy coordinates: Ananya Rao');

    expect(await screen.findByText(/^Couldn’t copy/)).toBeOnTheScreen();
  });

  it('shares every location with its source and absolute time', async () => {
    await openIncident();

    await pressButton('Share with police');

    expect(Share.share.mock.lastCall[0].message.replaceAll('\u00A0', ' ').split('\n')).toEqual([
      'Vahini safety alert: SOS pressed, Sun 10 Jan, 9:00 pm',
      'Ananya Rao, +91 90000 00001',
      '',
      'Ananya Rao',
      'Domlur',
      'From her phone',
      'Recorded Sun 10 Jan, 9:00 pm',
      '12.96100, 77.63870',
      'https://www.google.com/maps/search/?api=1&query=12.961,77.6387',
      '',
      'Vehicle KA 03 MX 4821',
      'Ejipura',
      'Recorded Sun 10 Jan, 8:57 pm',
      '12.95000, 77.63000',
      'https://www.google.com/maps/search/?api=1&query=12.95,77.63',
    ]);
  });

  it('reports a share sheet that fails to open', async () => {
    Share.share.mockRejectedValue(new Error('No activity'));
    await openIncident();

    await pressButton('Share with police');

    expect(await screen.findByText(/^Couldn’t open sharing/)).toBeOnTheScreen();
  });
});

describe('the map of an incident', () => {
  it('labels the reporter and the vehicle with their ages', async () => {
    await openMap();

    expect(screen.getByText('Her phone · 2 min ago')).toBeOnTheScreen();
    expect(screen.getByText('Vehicle · 5 min ago')).toBeOnTheScreen();
  });

  it('does not refit the camera when a position changes', async () => {
    await moveReporterOnOpenMap();

    expect(fitToCoordinates).not.toHaveBeenCalled();
  });

  it('fits the latest positions on recentre', async () => {
    await moveReporterOnOpenMap();

    await pressButton('Re-centre the map');

    expect(fitToCoordinates.mock.lastCall[0][1]).toEqual({ latitude: 12.99, longitude: 77.6387 });
  });

  it('is mounted for only the first SOS of the list', async () => {
    const incidents = [buildIncident(), buildIncident({ id: 'incident-2' })];

    await renderConsole({ 'GET /ops/incidents': buildIncidentPage(incidents) });

    expect(await screen.findAllByText('SOS pressed')).toHaveLength(2);
    expect(screen.getAllByTestId('phone-map', { includeHiddenElements: true })).toHaveLength(1);
  });
});

describe('an incident after a change of driver', () => {
  it('lists the current vehicle', async () => {
    await openIncident(buildIncident({ currentVehicle: CURRENT_VEHICLE }));

    expect(
      screen.getByText('Vehicle of her new ride, Maruti Swift KA 05 AK 7302'),
    ).toBeOnTheScreen();
  });

  it('marks the current vehicle on the map', async () => {
    const position = { lat: 12.97, lng: 77.65, heading: null, at: buildTime(-180) };

    await openMap(buildIncident({ currentVehicle: { ...CURRENT_VEHICLE, position } }));

    expect(screen.getByText('New vehicle · 3 min ago')).toBeOnTheScreen();
  });

  it('calls the current driver', async () => {
    await openIncident(buildIncident({ currentVehicle: CURRENT_VEHICLE }));

    await pressButton('Call Shobha Naik');

    expect(Linking.openURL).toHaveBeenCalledWith('tel:+919000000003');
  });
});

describe('a driver’s SOS without a ride', () => {
  it('is labelled as having no ride in the list', async () => {
    await renderAlerts(buildIncident(RIDE_FREE_FIELDS));

    expect(await screen.findByText('Domlur · Driver, not on a ride')).toBeOnTheScreen();
  });

  it('has no trip or chat', async () => {
    await openIncident(buildIncident(RIDE_FREE_FIELDS));

    expect(screen.queryByText(/^(Trip|Chat)$/)).not.toBeOnTheScreen();
  });

  it('lists no vehicle when the plate has been erased', async () => {
    await openIncident(buildIncident({ ...RIDE_FREE_FIELDS, plate: '' }));

    expect(screen.queryByText(/^Vehicle/)).not.toBeOnTheScreen();
  });

  it('can be resolved', async () => {
    await openIncident(buildIncident(RIDE_FREE_FIELDS));

    await pressButton('Resolve');

    expect(screen.getByText(/that Lakshmi Gowda is safe/)).toBeOnTheScreen();
  });
});
