import { create } from 'zustand';

import { queryClient } from '../services/api/queryClient';
import { safetyKeys } from '../services/api/queryKeys';
import { postSafeStatus, postSos } from '../services/api/sos';
import { loadSosAlert, saveSosAlert } from '../services/storage/sosStorage';
import { getServerNow } from '../utils/serverClock';

/**
 * A press of SOS. It holds all that the SOS screen needs, so that the screen works without a server
 * or a session.
 *
 * @typedef {object} SosAlert
 * @property {string} userId
 * @property {?string} rideId Null for a driver without a ride.
 * @property {?string} [guestName] Set if the SOS is for a guest, whom this phone cannot locate.
 * @property {string} raisedAt ISO 8601
 * @property {?{lat: number, lng: number}} position The phone's own.
 * @property {string} [positionAt] ISO 8601
 * @property {import('../utils/safety/sos').SosContact[]} contacts
 * @property {?import('../utils/safety/sos').SosVehicle} vehicle
 * @property {'queued' | 'delivered' | 'refused'} delivery
 * @property {boolean} isMarkedSafe
 * @property {string} [markedSafeAt] ISO 8601
 * @property {string} [replacedToken] Set only while the alert is queued: the token of a session
 *   that another phone's sign-in ended. The server accepts it for an SOS for 24 hours.
 */

const RETRY_INTERVAL_MS = 3000;

let retryTimer = null;

export const useSosStore = create(() => ({
  /** @type {SosAlert | null} The stored alert; useActiveSosAlert adds the server's state. */
  alert: null,
  /** @type {?{rideId: ?string}} The SOS that awaits confirmation. */
  unconfirmedSos: null,
  isScreenOpen: false,
  isSending: false,
  /** @type {?import('../services/tracking/sosUpdates').SosLocationAccess} Null while updates are not needed. */
  locationAccess: null,
  /** The number of mounted controls that raise SOS with one press. */
  triggerCount: 0,
}));

const { getState, setState } = useSosStore;

function setAlert(alert) {
  setState({ alert });
  return saveSosAlert(alert);
}

function settleDelivery(delivery) {
  setAlert({ ...getState().alert, delivery, replacedToken: undefined });
}

/**
 * Does nothing unless an alert is queued. Resolves once the alert is stored.
 *
 * @param {string | undefined} replacedToken Undefined removes the token.
 */
export async function setSosReplacedToken(replacedToken) {
  const { alert } = getState();
  if (alert?.delivery === 'queued' && alert.replacedToken !== replacedToken) {
    await setAlert({ ...alert, replacedToken });
  }
}

export function requestSosConfirmation(rideId) {
  setState({ unconfirmedSos: { rideId } });
}

export function cancelSosConfirmation() {
  setState({ unconfirmedSos: null });
}

/** Declares that the next press can raise SOS. Returns the function that withdraws it. */
export function registerSosTrigger() {
  setState(({ triggerCount }) => ({ triggerCount: triggerCount + 1 }));
  return () => setState(({ triggerCount }) => ({ triggerCount: Math.max(0, triggerCount - 1) }));
}

export function openSosScreen() {
  setState({ isScreenOpen: true });
}

export function closeSosScreen() {
  setState({ isScreenOpen: false });
}

/** @param {Omit<SosAlert, 'raisedAt' | 'delivery' | 'isMarkedSafe'>} details */
export function enqueueSosAlert(details) {
  const raisedAt = new Date(getServerNow()).toISOString();
  setAlert({ ...details, raisedAt, delivery: 'queued', isMarkedSafe: false });
  setState({ unconfirmedSos: null, isScreenOpen: true });
}

/**
 * A queued alert is still sent first, because this press can be coerced.
 *
 * @param {SosAlert} activeAlert It is not in the store if another phone raised it.
 */
export function markSafe(activeAlert) {
  setAlert({
    ...activeAlert,
    isMarkedSafe: true,
    markedSafeAt: new Date(getServerNow()).toISOString(),
  });
  closeSosScreen();
}

export function discardSosAlert() {
  setAlert(null);
  closeSosScreen();
}

export async function restoreSosAlert() {
  const alert = await loadSosAlert();
  if (alert && !getState().alert) {
    setState({ alert, isScreenOpen: alert.delivery === 'queued' && !alert.isMarkedSafe });
  }
}

/** @param {SosAlert | null} alert */
export function hasPendingRequest(alert) {
  return alert !== null && (alert.delivery === 'queued' || alert.isMarkedSafe);
}

// The alert can be replaced or discarded while its request is in flight.
function isCurrentAlert({ raisedAt }) {
  return getState().alert?.raisedAt === raisedAt;
}

async function sendAlert(alert) {
  const sos = await postSos(alert);
  // An older response has no `sos`, which would read as a resolved incident.
  await queryClient.cancelQueries({ queryKey: safetyKeys.state });
  if (isCurrentAlert(alert)) {
    // Without a session the cache stays empty, so that the phone's next user cannot read it.
    if (!getState().alert.replacedToken) {
      queryClient.setQueryData(safetyKeys.state, (state) => ({ ...state, sos, check: null }));
    }
    settleDelivery('delivered');
  }
  queryClient.invalidateQueries({ queryKey: safetyKeys.state });
}

async function sendSafeStatus(alert) {
  if (alert.delivery === 'delivered') {
    await postSafeStatus(alert.markedSafeAt);
    // An older response has no `markedSafeAt`, which would read as an active SOS.
    await queryClient.cancelQueries({ queryKey: safetyKeys.state });
    const markedSafeAt = new Date(getServerNow()).toISOString();
    queryClient.setQueryData(safetyKeys.state, (state) =>
      state?.sos ? { ...state, sos: { ...state.sos, markedSafeAt } } : state,
    );
  }
  if (isCurrentAlert(alert)) {
    discardSosAlert();
  }
  queryClient.invalidateQueries({ queryKey: safetyKeys.state });
}

/**
 * Sends the alert or, after it, "I'm safe now". Unless refused, a failed request stays pending.
 * Does nothing while delivery is stopped.
 */
export async function sendPendingRequest() {
  const { alert, isSending } = getState();
  if (retryTimer === null || isSending || !hasPendingRequest(alert)) {
    return;
  }
  const startedAt = Date.now();
  setState({ isSending: true });
  try {
    await (alert.delivery === 'queued' ? sendAlert(alert) : sendSafeStatus(alert));
  } catch (error) {
    if (error.isRefusal && isCurrentAlert(alert)) {
      settleDelivery('refused');
    } else if (error.status === 401 && alert.replacedToken) {
      setSosReplacedToken(undefined);
    }
  } finally {
    setState({ isSending: false });
  }
  // The dialler pauses `retryTimer` but not a request's timeout, which is native. So neither an
  // overdue retry nor a request that was queued meanwhile waits for the timer.
  const isRetryOverdue = Date.now() - startedAt >= RETRY_INTERVAL_MS;
  if (isRetryOverdue || getState().alert !== alert) {
    await sendPendingRequest();
  }
}

/** Sends the pending request now, and again every RETRY_INTERVAL_MS until stopSosDelivery(). */
export function startSosDelivery() {
  stopSosDelivery();
  retryTimer = setInterval(sendPendingRequest, RETRY_INTERVAL_MS);
  sendPendingRequest();
}

export function stopSosDelivery() {
  clearInterval(retryTimer);
  retryTimer = null;
}
