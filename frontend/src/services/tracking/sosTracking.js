import { putSosPosition } from '../api/sos';
import { convertToPhoneFix, readPhoneFix } from './phonePosition';

/** @typedef {'starting' | 'sending' | 'interrupted'} SosTrackingStatus */

export const SOS_POSITION_INTERVAL_MS = 10_000;
// Without a tolerance, jitter would delay a position by a whole interval of the updates.
const INTERVAL_TOLERANCE_MS = 500;
// A position request has no timeout of its own, and indoors it can stay pending.
const INTERRUPTION_TIMEOUT_MS = 25_000;

const statusListeners = new Set();
/** @type {SosTrackingStatus} */
let status = 'starting';
let sendTimer = null;
let interruptionTimer = null;
let lastSentAt = -Infinity;

/** Sends the phone's position now and every SOS_POSITION_INTERVAL_MS. A second call does nothing. */
export function startSosTracking() {
  if (sendTimer === null) {
    sendTimer = setInterval(sendCurrentPosition, SOS_POSITION_INTERVAL_MS);
    setStatus('starting');
    sendCurrentPosition();
  }
}

export function stopSosTracking() {
  if (sendTimer !== null) {
    clearInterval(sendTimer);
    sendTimer = null;
    lastSentAt = -Infinity;
    setStatus('starting');
  }
}

/**
 * Sends a position of the location updates, if tracking runs and one is due. Never rejects.
 *
 * @param {import('../device').Position | undefined} position
 */
export function sendSosPosition(position) {
  return sendFixIfDue(() => position && convertToPhoneFix(position));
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

function sendCurrentPosition() {
  return sendFixIfDue(readPhoneFix);
}

function isPositionDue() {
  // The difference is negative after a correction of the phone's clock.
  return Math.abs(Date.now() - lastSentAt) >= SOS_POSITION_INTERVAL_MS - INTERVAL_TOLERANCE_MS;
}

// A failed position is not retried: the next one replaces it.
async function sendFixIfDue(readFix) {
  const startedTimer = sendTimer;
  const isStillRunning = () => sendTimer === startedTimer;
  if (startedTimer === null || !isPositionDue()) {
    return;
  }
  let nextStatus = 'sending';
  try {
    const fix = await readFix();
    if (!fix || !isStillRunning() || !isPositionDue()) {
      return;
    }
    lastSentAt = Date.now();
    await putSosPosition(fix);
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
