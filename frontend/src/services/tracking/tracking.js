import AsyncStorage from '@react-native-async-storage/async-storage';
import { t } from 'i18next';

import { getServerNow, syncServerClock } from '../../utils/serverClock';
import { sendMessage } from '../socket/socket';
import { calculateFixAgeMs } from './fixAge';
import {
  registerLocationConsumer,
  restartLocationUpdates,
  startLocationUpdates,
  stopLocationUpdates,
} from './locationUpdates';
import { enqueuePing, flushPingQueue } from './pingQueue';

/** @typedef {import('../api/apiTypes').components['schemas']['Ping']} Ping */

const CONSUMER_NAME = 'driver';
const SETTINGS_KEY = 'trackingSettings';
// The socket does not acknowledge pings, so those of this period are posted again on request.
const RESEND_PERIOD_MS = 60_000;
const POSITION_TIMEOUT_MS = 90_000;
// Without a socket in the background, fixes also drive the poll for offers, which expire in 20 s.
// Android refuses to shorten the interval once the app is there.
const MAX_FIX_INTERVAL_MS = 5000;

const pingListeners = new Set();
const positionListeners = new Set();
/** @type {number | null} Null while stopped, and in a background launch until it is restored. */
let pingIntervalMs = null;
/** @type {Ping | null} The newest position, whether or not it was due to be sent. */
let newestPing = null;
/** @type {Ping[]} */
let sentPings = [];
/** @type {number | null} Epoch milliseconds on the phone's clock; null while updates are stopped. */
let positionDeadline = null;
let isStalled = false;

export function connectTracking() {
  registerLocationConsumer(CONSUMER_NAME, {
    handlePositions: recordPositions,
    isActive: isTrackingActive,
  });
}

/**
 * Starts location updates unless they run, and restarts them after POSITION_TIMEOUT_MS without a
 * position. Android allows a start only while the app is in the foreground.
 *
 * @returns {Promise<{isStalled: boolean}>} `isStalled` lasts from the timeout to the next position.
 */
export async function ensureLocationUpdates() {
  if (!(await isTrackingActive())) {
    return { isStalled: false };
  }
  if (positionDeadline !== null && Date.now() >= positionDeadline) {
    isStalled = true;
    positionDeadline = null;
    await restartLocationUpdates();
  } else {
    await requestLocationUpdates();
  }
  positionDeadline ??= Date.now() + POSITION_TIMEOUT_MS;
  return { isStalled };
}

/** Sets the time between pings and fixes, and stores what a background launch needs to continue. */
export async function setPingInterval(intervalMs) {
  pingIntervalMs = intervalMs;
  if (positionDeadline !== null) {
    // ensureLocationUpdates() repeats a rejected request and reports the error.
    requestLocationUpdates().catch(() => {});
  }
  const clockOffsetMs = getServerNow() - Date.now();
  await AsyncStorage.setItem(SETTINGS_KEY, JSON.stringify({ intervalMs, clockOffsetMs }));
}

export async function stopTracking() {
  pingIntervalMs = null;
  positionDeadline = null;
  isStalled = false;
  newestPing = null;
  setSentPings([]);
  await Promise.all([AsyncStorage.removeItem(SETTINGS_KEY), stopLocationUpdates(CONSUMER_NAME)]);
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

/** Awaits `listener` after each batch of the driver's positions. Returns the unsubscribe function. */
export function subscribeToTrackedPositions(listener) {
  positionListeners.add(listener);
  return () => positionListeners.delete(listener);
}

function requestLocationUpdates() {
  return startLocationUpdates(CONSUMER_NAME, {
    intervalMs: Math.min(pingIntervalMs, MAX_FIX_INTERVAL_MS),
    notification: {
      title: t('driver.tracking.notificationTitle'),
      body: t('driver.tracking.notificationBody'),
    },
  });
}

async function isTrackingActive() {
  if (pingIntervalMs === null) {
    await restoreSettings();
  }
  return pingIntervalMs !== null;
}

async function recordPositions(positions) {
  if (!(await isTrackingActive())) {
    await stopLocationUpdates(CONSUMER_NAME);
    return;
  }
  if (positions.length === 0) {
    return;
  }

  positionDeadline = Date.now() + POSITION_TIMEOUT_MS;
  isStalled = false;

  const duePings = [];
  for (const ping of convertToPings(positions)) {
    const isDue = isPingDue(ping);
    newestPing = ping;
    if (isDue) {
      recordSentPing(ping);
      duePings.push(ping);
    }
  }
  await Promise.all([
    duePings.length > 0 && sendPings(duePings),
    ...[...positionListeners].map((listener) => listener()),
  ]);
}

async function restoreSettings() {
  const settings = JSON.parse(await AsyncStorage.getItem(SETTINGS_KEY));
  if (settings && pingIntervalMs === null) {
    pingIntervalMs = settings.intervalMs;
    syncServerClock(new Date(Date.now() + settings.clockOffsetMs).toISOString());
  }
}

// The newest fix dates the whole batch, because it identifies the fixes' clock most reliably.
function convertToPings(positions) {
  const newestPosition = positions.at(-1);
  const newestTime = getServerNow() - calculateFixAgeMs(newestPosition);
  let lastHeading = newestPing?.heading ?? 0;
  return positions.map(({ lat, lng, heading, accuracyM, timestamp }) => {
    lastHeading = heading ?? lastHeading;
    const at = new Date(newestTime - (newestPosition.timestamp - timestamp)).toISOString();
    return { lat, lng, heading: lastHeading, accuracyM, at };
  });
}

function calculateGapMs(earlierPing, laterPing) {
  return Date.parse(laterPing.at) - Date.parse(earlierPing.at);
}

// The fix nearest to the due time is sent. On Android fixes are seconds apart, so skipping a
// slightly early one could double the gap.
function isPingDue(ping) {
  const lastPing = getLastSentPing();
  if (!lastPing) {
    return true;
  }
  // A gap is negative after a correction of the clock offset, which must not suspend pings.
  const toleranceMs = Math.abs(calculateGapMs(newestPing, ping)) / 2;
  return Math.abs(calculateGapMs(lastPing, ping)) >= pingIntervalMs - toleranceMs;
}

function recordSentPing(ping) {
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
