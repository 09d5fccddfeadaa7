import AsyncStorage from '@react-native-async-storage/async-storage';

import { getDevice } from './device';
import { pollOfferInBackground, resetOfferAlerts } from './offerAlerts';
import { enqueuePing, flushPingQueue } from './pingQueue';
import { getServerNow, syncServerClock } from './serverClock';
import { sendMessage } from './socket';

/** @typedef {import('./apiTypes').components['schemas']['Ping']} Ping */

const SETTINGS_KEY = 'trackingSettings';
// Positions arrive about once a second; without a tolerance, jitter would delay a ping by one.
const INTERVAL_TOLERANCE_MS = 500;
// The socket does not acknowledge pings, so those of this period are posted again on request.
const RESEND_PERIOD_MS = 60_000;
const POSITION_TIMEOUT_MS = 90_000;

const pingListeners = new Set();
/** @type {number | null} Null while stopped, and in a background launch until it is restored. */
let pingIntervalMs = null;
/** @type {Ping | null} The newest position, whether or not it was due to be sent. */
let newestPing = null;
/** @type {Ping[]} */
let sentPings = [];
/** @type {number | null} Epoch milliseconds on the phone's clock; null while updates are stopped. */
let positionDeadline = null;
let isStalled = false;

/** An entry point calls this at module scope, because a background launch mounts no view. */
export function connectTracking() {
  getDevice().location.setPositionListener(recordPositions);
}

/**
 * Starts location updates unless they run, and restarts them after POSITION_TIMEOUT_MS without a
 * position. Android allows a start only while the app is in the foreground.
 *
 * @param {{title: string, body: string}} notification Shown by Android while updates run.
 * @returns {Promise<{isStalled: boolean}>} `isStalled` lasts from the timeout to the next position.
 */
export async function ensureLocationUpdates(notification) {
  const { location } = getDevice();
  if (positionDeadline !== null && Date.now() >= positionDeadline) {
    isStalled = true;
    positionDeadline = null;
    await location.stopUpdates();
  }
  if (positionDeadline === null) {
    await location.startUpdates(notification);
    positionDeadline = Date.now() + POSITION_TIMEOUT_MS;
  }
  return { isStalled };
}

/** Sets the time between pings, and stores what a background launch needs to continue. */
export function setPingInterval(intervalMs) {
  pingIntervalMs = intervalMs;
  const clockOffsetMs = getServerNow() - Date.now();
  return AsyncStorage.setItem(SETTINGS_KEY, JSON.stringify({ intervalMs, clockOffsetMs }));
}

export async function stopTracking() {
  pingIntervalMs = null;
  positionDeadline = null;
  isStalled = false;
  newestPing = null;
  setSentPings([]);
  await Promise.all([
    AsyncStorage.removeItem(SETTINGS_KEY),
    getDevice().location.stopUpdates(),
    resetOfferAlerts(),
  ]);
}

/** Resolves once the server has stored the queue, the last minute of pings and the newest position. */
export async function postRecentPings() {
  await Promise.all([...sentPings, newestPing].filter(Boolean).map(enqueuePing));
  await flushPingQueue();
}

/** @returns {Ping | null} */
export function getNewestPing() {
  return newestPing;
}

/** @returns {Ping | null} */
export function getLastSentPing() {
  return sentPings.at(-1) ?? null;
}

/** Calls `listener` when getLastSentPing() changes. Returns the unsubscribe function. */
export function subscribeToSentPings(listener) {
  pingListeners.add(listener);
  return () => pingListeners.delete(listener);
}

async function recordPositions(positions) {
  if (pingIntervalMs === null) {
    await restoreSettings();
  }
  if (pingIntervalMs === null) {
    await stopTracking();
    return;
  }

  positionDeadline = Date.now() + POSITION_TIMEOUT_MS;
  isStalled = false;

  const duePings = [];
  for (const ping of convertToPings(positions)) {
    newestPing = ping;
    if (isPingDue(ping)) {
      rememberSentPing(ping);
      duePings.push(ping);
    }
  }
  await Promise.all([duePings.length > 0 && sendPings(duePings), pollOfferInBackground()]);
}

async function restoreSettings() {
  const settings = JSON.parse(await AsyncStorage.getItem(SETTINGS_KEY));
  if (settings && pingIntervalMs === null) {
    pingIntervalMs = settings.intervalMs;
    syncServerClock(new Date(Date.now() + settings.clockOffsetMs).toISOString());
  }
}

// A position's timestamp can come from the phone's clock or from the satellites', so only its
// difference to the newest one of the batch is used.
function convertToPings(positions) {
  const serverNow = getServerNow();
  const newestTimestamp = positions.at(-1)?.timestamp;
  return positions.map(({ lat, lng, heading, accuracyM, timestamp }) => ({
    lat,
    lng,
    heading: heading ?? newestPing?.heading ?? 0,
    accuracyM,
    at: new Date(serverNow - (newestTimestamp - timestamp)).toISOString(),
  }));
}

function calculateGapMs(earlierPing, laterPing) {
  return Date.parse(laterPing.at) - Date.parse(earlierPing.at);
}

function isPingDue(ping) {
  const lastPing = getLastSentPing();
  // The gap is negative after a correction of the clock offset, which must not suspend pings.
  return (
    !lastPing || Math.abs(calculateGapMs(lastPing, ping)) >= pingIntervalMs - INTERVAL_TOLERANCE_MS
  );
}

function rememberSentPing(ping) {
  const recentPings = sentPings.filter((sent) => calculateGapMs(sent, ping) <= RESEND_PERIOD_MS);
  setSentPings([...recentPings, ping]);
}

function setSentPings(pings) {
  sentPings = pings;
  pingListeners.forEach((listener) => listener());
}

async function sendPings(pings) {
  for (const ping of pings) {
    if (!sendMessage({ type: 'driver.ping', ...ping })) {
      await enqueuePing(ping);
    }
  }
  try {
    await flushPingQueue();
  } catch (error) {
    // After any other failure the queue is kept, and the next ping flushes it again.
    if (error.status === 401) {
      await stopTracking();
    }
  }
}
