import { getDevice } from './device';
import { getServerNow } from './serverClock';
import { putSosPosition } from './sos';

/**
 * @typedef {{lat: number, lng: number, accuracyM: ?number, at: string}} SosFix
 * @typedef {'starting' | 'sending' | 'denied' | 'interrupted'} SosTrackingStatus
 */

export const SOS_POSITION_INTERVAL_MS = 10_000;
// A position request has no timeout of its own, and indoors it can stay pending.
const INTERRUPTION_TIMEOUT_MS = 25_000;

const statusListeners = new Set();
/** @type {SosTrackingStatus} */
let status = 'starting';
let sendTimer = null;
let interruptionTimer = null;

/** @returns {Promise<SosFix | null>} Null without permission. `at` is on the server's clock. */
export async function readSosFix() {
  const { location } = getDevice();
  if ((await location.getPermission()) !== 'granted') {
    return null;
  }
  const { lat, lng, accuracyM, timestamp } = await location.getCurrentPosition();
  const ageMs = Math.max(0, Date.now() - timestamp);
  return { lat, lng, accuracyM, at: new Date(getServerNow() - ageMs).toISOString() };
}

/** Sends the phone's position now and every SOS_POSITION_INTERVAL_MS. A second call does nothing. */
export function startSosTracking() {
  if (sendTimer === null) {
    sendTimer = setInterval(sendPosition, SOS_POSITION_INTERVAL_MS);
    setStatus('starting');
    sendPosition();
  }
}

export function stopSosTracking() {
  clearInterval(sendTimer);
  sendTimer = null;
  setStatus('starting');
}

/** @returns {SosTrackingStatus} */
export function getSosTrackingStatus() {
  return status;
}

/** Calls `listener` when getSosTrackingStatus() may have changed. Returns the unsubscribe function. */
export function subscribeToSosTrackingStatus(listener) {
  statusListeners.add(listener);
  return () => statusListeners.delete(listener);
}

// A failed position is not retried: the next one replaces it.
async function sendPosition() {
  const startedTimer = sendTimer;
  const isStillRunning = () => sendTimer === startedTimer;
  let nextStatus;
  try {
    const fix = await readSosFix();
    if (fix && isStillRunning()) {
      await putSosPosition(fix);
    }
    nextStatus = fix ? 'sending' : 'denied';
  } catch {
    nextStatus = 'interrupted';
  }
  if (isStillRunning()) {
    setStatus(nextStatus);
  }
}

function setStatus(nextStatus) {
  status = nextStatus;
  clearTimeout(interruptionTimer);
  if (sendTimer !== null && status !== 'interrupted') {
    interruptionTimer = setTimeout(() => setStatus('interrupted'), INTERRUPTION_TIMEOUT_MS);
  }
  statusListeners.forEach((listener) => listener());
}
