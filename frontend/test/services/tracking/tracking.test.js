import AsyncStorage from '@react-native-async-storage/async-storage';

import { createFakeLocation } from '../../../dev/fakes/location';
import { connectSocket, disconnectSocket } from '../../../src/services/socket/socket';
import { connectLocationUpdates } from '../../../src/services/tracking/locationUpdates';
import {
  connectTracking,
  ensureLocationUpdates,
  postRecentPings,
  setPingInterval,
  stopTracking,
} from '../../../src/services/tracking/tracking';
import { endSession } from '../../../src/stores/sessionStore';
import { syncServerClock } from '../../../src/utils/serverClock';
import { createAndroidLocation, installFakeDevice } from '../../support/fakeDevice';
import { createFakeServer, ErrorReply, failConnection } from '../../support/fakeServer';

const START_TIME = '2027-01-10T10:00:00.000Z';
const PINGS_ROUTE = 'POST /driver/pings';

let server;
let location;

function advanceSeconds(seconds) {
  return jest.advanceTimersByTimeAsync(seconds * 1000);
}

async function openSocket() {
  connectSocket('session-token');
  await advanceSeconds(0);
}

async function startTracking(intervalS) {
  await setPingInterval(intervalS * 1000);
  await ensureLocationUpdates();
  await advanceSeconds(0);
}

function listSeconds(pings) {
  return pings.map(({ at }) => (Date.parse(at) - Date.parse(START_TIME)) / 1000);
}

function getLastBatch() {
  return server.getRequests(PINGS_ROUTE).at(-1).body;
}

/** Resets the module's memory but keeps the storage, as when the system ends the process. */
async function simulateProcessRestart() {
  const entries = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  await stopTracking();
  syncServerClock(new Date().toISOString());
  await AsyncStorage.multiSet(entries);
}

function installLocation(fakeLocation) {
  location = fakeLocation;
  installFakeDevice(server, { location });
  connectLocationUpdates();
}

beforeEach(() => {
  jest.useFakeTimers({ now: new Date(START_TIME) });
  syncServerClock(START_TIME);
  server = createFakeServer();
  installLocation(createFakeLocation());
  connectTracking();
});

afterEach(async () => {
  disconnectSocket();
  await stopTracking();
});

describe('tracking on Android', () => {
  beforeEach(() => installLocation(createAndroidLocation()));

  it.each([
    [3, 3000],
    [5, 5000],
    [15, 5000],
  ])('with a ping every %i s, requests a fix every %i ms', async (intervalS, intervalMs) => {
    await startTracking(intervalS);

    expect(location.getUpdateRequest().intervalMs).toBe(intervalMs);
  });

  it('changes the fix interval with the ping interval', async () => {
    await startTracking(5);

    await setPingInterval(3000);
    await advanceSeconds(0);

    expect(location.getUpdateRequest().intervalMs).toBe(3000);
  });

  it('sends a fix that arrives a second early', async () => {
    await openSocket();
    await setPingInterval(5000);
    await location.startUpdates({ intervalMs: 4000 });

    await advanceSeconds(8);

    expect(listSeconds(server.getSocketMessages('driver.ping'))).toEqual([0, 4, 8]);
  });

  it.each([
    ['correct', START_TIME, [0, 5, 10]],
    ['a minute slow', '2027-01-10T10:01:00.000Z', [60, 65, 70]],
    ['a minute fast', '2027-01-10T09:59:00.000Z', [-60, -55, -50]],
  ])(
    'keeps each fix’s time after a 120 s backlog when the phone’s clock is %s',
    async (_description, serverTime, expectedSeconds) => {
      syncServerClock(serverTime);
      server.setReply(PINGS_ROUTE, failConnection);
      await startTracking(5);
      location.pauseDelivery();
      await advanceSeconds(10);
      location.setServicesEnabled(false);
      await advanceSeconds(120);

      await location.resumeDelivery();

      expect(listSeconds(getLastBatch())).toEqual(expectedSeconds);
    },
  );

  it('keeps the last heading while fixes have none', async () => {
    location.setPosition({ lat: 12.9, lng: 77.6, heading: 135 });
    await startTracking(5);
    location.setPosition({ lat: 12.9, lng: 77.6, heading: null });

    await advanceSeconds(5);

    expect(getLastBatch()).toMatchObject([{ heading: 135 }]);
  });

  it('continues from the settings that the first release stored', async () => {
    await AsyncStorage.setItem('trackingSettings', '{"intervalMs":15000,"clockOffsetMs":60000}');

    await location.startUpdates({ intervalMs: 1000 });
    await advanceSeconds(0);

    expect(listSeconds(getLastBatch())).toEqual([60]);
  });
});

describe('tracking', () => {
  it.each([
    [15, [0, 15]],
    [5, [0, 5, 10, 15]],
  ])('pings every %i s over the socket while parked', async (intervalS, expectedSeconds) => {
    await openSocket();
    await startTracking(intervalS);

    await advanceSeconds(16);

    expect(listSeconds(server.getSocketMessages('driver.ping'))).toEqual(expectedSeconds);
  });

  it('dates a ping by the server’s clock', async () => {
    syncServerClock('2027-01-10T12:30:00.000Z');

    await startTracking(5);

    expect(getLastBatch()).toMatchObject([{ at: '2027-01-10T12:30:00.000Z' }]);
  });

  it('keeps pinging after the server’s clock is corrected backwards', async () => {
    await startTracking(5);
    syncServerClock('2027-01-10T09:00:00.000Z');

    await advanceSeconds(1);

    expect(getLastBatch()).toMatchObject([{ at: '2027-01-10T09:00:01.000Z' }]);
  });

  it('posts the pings of an outage as one batch, oldest first', async () => {
    server.setReply(PINGS_ROUTE, failConnection);
    await startTracking(5);
    await advanceSeconds(10);
    server.setReply(PINGS_ROUTE, null);

    await advanceSeconds(5);

    expect(listSeconds(getLastBatch())).toEqual([0, 5, 10, 15]);
  });

  it('drops a batch that the server rejects as invalid', async () => {
    server.setReply(PINGS_ROUTE, new ErrorReply(422, 'invalid_input'));
    await startTracking(5);

    await advanceSeconds(5);

    expect(listSeconds(getLastBatch())).toEqual([5]);
  });

  it('posts the last minute of socket pings and the newest position on request', async () => {
    await openSocket();
    await startTracking(15);
    await advanceSeconds(92);

    await postRecentPings();

    expect(listSeconds(getLastBatch())).toEqual([30, 45, 60, 75, 90, 92]);
  });

  it('continues in a background launch, with its queue and its clock offset', async () => {
    syncServerClock('2027-01-10T10:01:00.000Z');
    server.setReply(PINGS_ROUTE, failConnection);
    await startTracking(5);
    await simulateProcessRestart();
    server.setReply(PINGS_ROUTE, null);
    await advanceSeconds(20);

    await location.startUpdates();
    await advanceSeconds(0);

    expect(listSeconds(getLastBatch())).toEqual([60, 80]);
  });

  it('sends nothing in a background launch after the driver went offline', async () => {
    await location.startUpdates();

    await advanceSeconds(20);

    expect(server.getRequests(PINGS_ROUTE)).toEqual([]);
  });

  it('stops at sign-out', async () => {
    await startTracking(5);

    await endSession();
    await advanceSeconds(20);

    expect(server.getRequests(PINGS_ROUTE)).toHaveLength(1);
  });

  it('stops when the server rejects the session', async () => {
    server.setReply(PINGS_ROUTE, new ErrorReply(401, 'unauthenticated'));
    await startTracking(5);

    await advanceSeconds(20);

    expect(server.getRequests(PINGS_ROUTE)).toHaveLength(1);
  });

  it.each([
    [89, false, 1],
    [90, true, 2],
  ])(
    'after %i s without a position, isStalled is %s and updates have started %i times',
    async (silenceS, isStalled, startCount) => {
      const startUpdates = jest.spyOn(location, 'startUpdates').mockResolvedValue();
      await startTracking(5);
      await advanceSeconds(silenceS);

      expect(await ensureLocationUpdates()).toEqual({ isStalled });
      expect(startUpdates).toHaveBeenCalledTimes(startCount);
    },
  );
});
