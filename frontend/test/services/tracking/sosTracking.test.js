import { createFakeLocation } from '../../../dev/fakes/location';
import {
  getSosTrackingStatus,
  startSosTracking,
  stopSosTracking,
} from '../../../src/services/tracking/sosTracking';
import { syncServerClock } from '../../../src/utils/serverClock';
import { installFakeDevice } from '../../support/fakeDevice';
import { createFakeServer } from '../../support/fakeServer';

const POSITION_ROUTE = 'PUT /safety/sos/position';

let server;
let location;

beforeEach(() => {
  server = createFakeServer();
  location = createFakeLocation();
  installFakeDevice(server, { location });
});

afterEach(stopSosTracking);

it('sends a position at the start and every 10 seconds', async () => {
  startSosTracking();

  await jest.advanceTimersByTimeAsync(25_000);

  expect(server.getRequests(POSITION_ROUTE)).toHaveLength(3);
});

it('dates a position by its own timestamp, on the server’s clock', async () => {
  syncServerClock('2027-03-01T16:30:00.000Z');
  const timestamp = Date.now() - 40_000;
  location.getCurrentPosition = async () => ({ lat: 12.9, lng: 77.6, accuracyM: 8, timestamp });

  startSosTracking();
  await jest.advanceTimersByTimeAsync(0);

  expect(server.getRequests(POSITION_ROUTE).map(({ body }) => body)).toEqual([
    { lat: 12.9, lng: 77.6, accuracyM: 8, at: '2027-03-01T16:29:20.000Z' },
  ]);
});

it('does not send a position that arrives after the stop', async () => {
  startSosTracking();

  stopSosTracking();
  await jest.advanceTimersByTimeAsync(10_000);

  expect(server.getRequests(POSITION_ROUTE)).toEqual([]);
});

it('has status interrupted after 25 seconds without a position', async () => {
  startSosTracking();
  await jest.advanceTimersByTimeAsync(0);
  location.getCurrentPosition = () => new Promise(() => {});

  await jest.advanceTimersByTimeAsync(25_000);

  expect(getSosTrackingStatus()).toBe('interrupted');
});

it('resumes once the permission is granted', async () => {
  location.setPermission('denied');
  startSosTracking();
  await jest.advanceTimersByTimeAsync(0);

  location.setPermission('granted');
  await jest.advanceTimersByTimeAsync(10_500);

  expect(getSosTrackingStatus()).toBe('sending');
});
