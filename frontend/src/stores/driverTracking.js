import { AppState } from 'react-native';
import { create } from 'zustand';

import { getDevice } from '../services/device';
import { isInBackground } from '../services/notifications/notifications';
import { dismissOfferAlert } from '../services/notifications/offerAlerts';
import {
  ensureLocationUpdates,
  getLastSentPing,
  setPingInterval,
  stopTracking,
} from '../services/tracking/tracking';
import { announceDriverOffline } from './rideAlerts';

const CHECK_INTERVAL_MS = 5000;

let checkTimer;
/** @type {{remove: () => void} | null} Null while the checks are stopped. */
let appStateSubscription = null;

export const useTrackingStore = create(() => ({
  /** @type {'locationOff' | 'locationInterrupted' | null} The result of the last check. */
  problem: null,
}));

/** Sends a ping every `intervalMs`, and checks location updates while the app is in the foreground. */
export function startDriverTracking(intervalMs) {
  stopTrackingChecks();
  setPingInterval(intervalMs);
  // Switching Location off in the quick settings does not change the app state.
  checkTimer = setInterval(checkLocationUpdates, CHECK_INTERVAL_MS);
  appStateSubscription = AppState.addEventListener('change', checkLocationUpdates);
  checkLocationUpdates();
}

/** Stops GPS because `profile` is offline. A driver who was tracked in the background is notified. */
export async function stopDriverTracking(profile) {
  if (getLastSentPing()) {
    announceDriverOffline(profile);
  }
  stopTrackingChecks();
  await Promise.all([stopTracking(), dismissOfferAlert()]);
}

/** Location updates and pings continue. */
export function stopTrackingChecks() {
  clearInterval(checkTimer);
  appStateSubscription?.remove();
  appStateSubscription = null;
  useTrackingStore.setState({ problem: null });
}

/** Opens the system's dialog or Settings, so only a button may call this. */
export async function requestLocationServices() {
  await getDevice().location.requestServices();
  await checkLocationUpdates();
}

// Android refuses to start a location service from the background.
async function checkLocationUpdates() {
  if (!appStateSubscription || isInBackground()) {
    return;
  }
  const problem = await findProblem();
  if (appStateSubscription) {
    useTrackingStore.setState({ problem });
  }
}

async function findProblem() {
  const { isStalled } = await ensureLocationUpdates().catch(() => ({ isStalled: true }));
  if (!(await getDevice().location.hasServicesEnabled())) {
    return 'locationOff';
  }
  return isStalled ? 'locationInterrupted' : null;
}
