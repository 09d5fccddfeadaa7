import { hashKey } from '@tanstack/react-query';
import { AppState } from 'react-native';

import { queryClient } from '../services/api/queryClient';
import { safetyKeys } from '../services/api/queryKeys';
import { fetchSafetyState } from '../services/api/sos';
import { getDevice } from '../services/device';
import { loadSessionUser } from '../services/storage/sessionUser';
import {
  sendSosPosition,
  startSosTracking,
  stopSosTracking,
} from '../services/tracking/sosTracking';
import {
  ensureSosUpdates,
  setSosPositionListener,
  stopSosUpdates,
} from '../services/tracking/sosUpdates';
import { useConnectionStore } from './connectionStore';
import { useSessionStore } from './sessionStore';
import {
  discardSosAlert,
  hasPendingRequest,
  restoreSosAlert,
  sendPendingRequest,
  startSosDelivery,
  stopSosDelivery,
  useSosStore,
} from './sosStore';

// Android's quick settings switch Location without a change of AppState.
const ACCESS_CHECK_INTERVAL_MS = 5000;
const SAFETY_STATE_MAX_AGE_MS = 30_000;
const SAFETY_STATE_HASH = hashKey(safetyKeys.state);

let unsubscribeFunctions = [];
let restoration = Promise.resolve();
/** The user of a background launch, which never restores the session. */
let storedUserId = null;
/** The alert for which delivery runs. */
let pendingAlert = null;
/** Outlives the query, which is garbage-collected while no view is mounted. */
let hasOwnSos = false;
let accessTimer = null;

/**
 * Delivers the SOS and sends the phone's position, whether or not a view is mounted. The position
 * is sent until the SOS is resolved, because "I'm safe now" can be coerced.
 */
export function connectSos() {
  disconnectSos();
  setSosPositionListener(handlePositions);
  const appStateSubscription = AppState.addEventListener('change', handleAppStateChange);
  unsubscribeFunctions = [
    () => appStateSubscription.remove(),
    useSosStore.subscribe(synchronizeSos),
    useSessionStore.subscribe(synchronizeSos),
    queryClient
      .getQueryCache()
      .subscribe(({ query }) => query.queryHash === SAFETY_STATE_HASH && synchronizeSos()),
    useConnectionStore.subscribe(({ isOffline }, previousState) => {
      if (previousState.isOffline && !isOffline) {
        sendPendingRequest();
      }
    }),
  ];
  restoration = restoreSos();
}

export function disconnectSos() {
  unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
  unsubscribeFunctions = [];
  stopSosDelivery();
  stopSosTracking();
  clearInterval(accessTimer);
  accessTimer = null;
  storedUserId = null;
  pendingAlert = null;
  hasOwnSos = false;
}

/** Starts the location updates that an SOS needs, if it can, and stores the outcome. */
export async function refreshSosLocationAccess() {
  const startedTimer = accessTimer;
  if (startedTimer === null) {
    return;
  }
  const locationAccess = await ensureSosUpdates();
  if (accessTimer === startedTimer) {
    useSosStore.setState({ locationAccess });
  }
}

/** Opens the system's dialog or Settings, so only a button may call it. */
export async function requestSosLocationServices() {
  await getDevice().location.requestServices();
  await refreshSosLocationAccess();
}

async function restoreSos() {
  const [user] = await Promise.all([loadSessionUser().catch(() => null), restoreSosAlert()]);
  storedUserId = user?.id ?? null;
  synchronizeSos();
}

function getUserId() {
  const { status, user } = useSessionStore.getState();
  return status === 'restoring' ? storedUserId : (user?.id ?? null);
}

function synchronizeSos() {
  const userId = getUserId();
  const { alert } = useSosStore.getState();
  if (alert && userId && alert.userId !== userId) {
    discardSosAlert();
    return;
  }
  const hasToken = Boolean(userId || alert?.replacedToken);
  synchronizeDelivery(hasToken && hasPendingRequest(alert) ? alert : null);
  synchronizeTracking(userId);
  synchronizeUpdates(userId);
}

function synchronizeDelivery(alert) {
  if (alert === pendingAlert) {
    return;
  }
  pendingAlert = alert;
  if (alert) {
    startSosDelivery();
  } else {
    stopSosDelivery();
  }
}

// The booker's phone does not locate a guest.
function isOwnSos(sos) {
  return Boolean(sos) && !sos.guestName;
}

function synchronizeTracking(userId) {
  const safetyState = queryClient.getQueryData(safetyKeys.state);
  hasOwnSos = userId !== null && (safetyState ? isOwnSos(safetyState.sos) : hasOwnSos);
  if (hasOwnSos) {
    startSosTracking();
  } else {
    stopSosTracking();
  }
}

// Android refuses to start a foreground service behind the dialler, so updates start with the
// control that can raise SOS. No position is sent before the SOS is delivered.
function synchronizeUpdates(userId) {
  const { triggerCount } = useSosStore.getState();
  const areUpdatesNeeded = userId !== null && (triggerCount > 0 || !!pendingAlert || hasOwnSos);
  if (areUpdatesNeeded && accessTimer === null) {
    accessTimer = setInterval(refreshSosLocationAccess, ACCESS_CHECK_INTERVAL_MS);
    refreshSosLocationAccess();
  } else if (!areUpdatesNeeded && accessTimer !== null) {
    clearInterval(accessTimer);
    accessTimer = null;
    stopSosUpdates();
    useSosStore.setState({ locationAccess: null });
  }
}

function handleAppStateChange(appState) {
  if (appState === 'active') {
    refreshSosLocationAccess();
    sendPendingRequest();
  }
}

// In the background Android pauses timers, so each batch of positions triggers the retry.
async function handlePositions(positions) {
  await restoration;
  if (AppState.currentState !== 'active') {
    await sendPendingRequest();
  }
  await Promise.all([sendSosPosition(positions.at(-1)), detectResolution()]);
}

// Without a view no socket announces the resolution. Updates can also outlive the process that
// started them, and then only the server knows whether they are still needed.
async function detectResolution() {
  const isSignedIn = getUserId() !== null;
  if (isSignedIn && (accessTimer === null || AppState.currentState !== 'active')) {
    await queryClient.prefetchQuery({
      queryKey: safetyKeys.state,
      queryFn: fetchSafetyState,
      staleTime: SAFETY_STATE_MAX_AGE_MS,
      retry: false,
    });
  }
  const isStateKnown = !isSignedIn || queryClient.getQueryData(safetyKeys.state) !== undefined;
  if (isStateKnown && accessTimer === null) {
    await stopSosUpdates();
  }
}
