import { readPhoneFix } from './phonePosition';
import { putSosPosition } from './sos';

/** @typedef {'starting' | 'sending' | 'denied' | 'interrupted'} SosTrackingStatus */

export const SOS_POSITION_INTERVAL_MS = 10_000;
// A position request has no timeout of its own, and indoors it can stay pending.
const INTERRUPTION_TIMEOUT_MS = 25_000;

const statusListeners = new Set();
/** @type {SosTrackingStatus} */
let status = 'starting';
let sendTimer = null;
let interruptionTimer = null;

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
    const fix = await readPhoneFix();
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
