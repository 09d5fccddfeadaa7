import { syncServerClock } from '../../utils/serverClock';
import { getDevice } from '../device';

const HEARTBEAT_INTERVAL_MS = 10_000;
const MIN_RECONNECT_DELAY_MS = 1000;
const MAX_RECONNECT_DELAY_MS = 15_000;
const SESSION_REVOKED_CLOSE_CODE = 4401;

/** Not sent by the server: dispatched when it closes the socket because the session has ended. */
export const SESSION_REVOKED_EVENT = 'session.revoked';
const STATUS_EVENT = 'socket.status';

const listenersByType = new Map();

let status = 'closed';
let socket = null;
let heartbeatTimer;
let reconnectTimer;
/** @type {(() => void) | null} Set while `reconnectTimer` runs. */
let pendingReconnect = null;

/** Keeps a socket open for `token` until disconnectSocket() is called. */
export function connectSocket(token) {
  releaseSocket();
  setStatus('connecting');
  openSocket(token, 0);
}

export function disconnectSocket() {
  releaseSocket();
  setStatus('closed');
}

/** Makes the next attempt now, if one is scheduled. */
export function skipReconnectDelay() {
  pendingReconnect?.();
}

/** Returns false, and drops `message`, while the socket is not open. */
export function sendMessage(message) {
  if (status !== 'open') {
    return false;
  }
  socket.send(JSON.stringify(message));
  return true;
}

/** Calls `listener` with each event of `type`, across reconnects. Returns the unsubscribe function. */
export function subscribeToEvent(type, listener) {
  const listeners = listenersByType.get(type) ?? new Set();
  listenersByType.set(type, listeners.add(listener));
  return () => listeners.delete(listener);
}

export function getSocketStatus() {
  return status;
}

export function subscribeToSocketStatus(listener) {
  return subscribeToEvent(STATUS_EVENT, (event) => listener(event.status));
}

function openSocket(token, failedAttemptCount) {
  const { apiUrl, createSocket } = getDevice();
  let isAwaitingServer = true;
  let hasReceivedMessage = false;

  function scheduleReconnect() {
    const failureCount = hasReceivedMessage ? 0 : failedAttemptCount;
    disconnectSocket();
    pendingReconnect = () => {
      releaseSocket();
      openSocket(token, failureCount + 1);
    };
    reconnectTimer = setTimeout(pendingReconnect, calculateReconnectDelayMs(failureCount));
  }

  socket = createSocket(`${apiUrl.replace(/^http/, 'ws')}/ws`, token);
  socket.onopen = () => {
    isAwaitingServer = false;
    setStatus('open');
  };
  socket.onmessage = ({ data }) => {
    const event = JSON.parse(data);
    isAwaitingServer = false;
    hasReceivedMessage = true;
    syncServerClock(event.serverTime);
    dispatchEvent(event);
  };
  socket.onclose = ({ code, reason }) => {
    if (code === SESSION_REVOKED_CLOSE_CODE) {
      disconnectSocket();
      dispatchEvent({ type: SESSION_REVOKED_EVENT, reason });
    } else {
      scheduleReconnect();
    }
  };

  // A mobile connection often drops without a close event. The same timer ends a stalled handshake.
  heartbeatTimer = setInterval(() => {
    if (isAwaitingServer) {
      scheduleReconnect();
    } else {
      isAwaitingServer = true;
      sendMessage({ type: 'heartbeat' });
    }
  }, HEARTBEAT_INTERVAL_MS);
}

// The jitter spreads out the reconnects that follow a server restart.
function calculateReconnectDelayMs(failureCount) {
  const maxDelayMs = Math.min(MIN_RECONNECT_DELAY_MS * 2 ** failureCount, MAX_RECONNECT_DELAY_MS);
  return maxDelayMs * (0.5 + Math.random() / 2);
}

function releaseSocket() {
  clearInterval(heartbeatTimer);
  clearTimeout(reconnectTimer);
  pendingReconnect = null;
  if (socket) {
    socket.onopen = null;
    socket.onmessage = null;
    socket.onclose = null;
    socket.close();
    socket = null;
  }
}

function setStatus(nextStatus) {
  if (nextStatus !== status) {
    status = nextStatus;
    dispatchEvent({ type: STATUS_EVENT, status });
  }
}

function dispatchEvent(event) {
  listenersByType.get(event.type)?.forEach((listener) => listener(event));
}
