import { fetchDriverProfile } from '../services/api/driver';
import { isInBackground } from '../services/notifications/notifications';
import { pollOffer } from '../services/notifications/offerAlerts';
import { getSocketStatus } from '../services/socket/socket';
import { subscribeToTrackedPositions } from '../services/tracking/tracking';
import { stopDriverTracking } from './driverTracking';
import { pollChatMessages } from './rideAlerts';
import {
  isRideActive,
  refreshRide,
  restoreCachedRide,
  saveCachedRide,
  useRideStore,
} from './rideStore';
import { restoreSession, useSessionStore } from './sessionStore';

// Below the interval of location updates, so that their jitter does not skip a poll.
const MIN_POLL_INTERVAL_MS = 3500;

/** Epoch milliseconds on the phone's clock; Infinity during a poll. */
let nextPollTime = 0;

/**
 * Replaces the socket while a tracked driver's app is in the background without one: swiped away,
 * launched without a view, or disconnected. Location updates drive the polls, because Android
 * pauses timers there.
 */
export function connectDriverPolling() {
  nextPollTime = 0;
  subscribeToTrackedPositions(pollIfDue);
}

async function pollIfDue() {
  const startTime = Date.now();
  if (!isInBackground() || getSocketStatus() === 'open' || startTime < nextPollTime) {
    return;
  }
  nextPollTime = Infinity;
  try {
    await pollServer();
  } catch {
    // A later location update repeats the requests.
  }
  nextPollTime = startTime + MIN_POLL_INTERVAL_MS;
}

// A background launch starts with empty stores, and needs the previous ride to detect a change.
async function restoreStores() {
  await restoreSession();
  await restoreCachedRide(getUserId());
}

function getUserId() {
  return useSessionStore.getState().user?.id;
}

async function pollServer() {
  if (!getUserId()) {
    await restoreStores();
  }
  await refreshRide();
  const { ride } = useRideStore.getState();
  await saveCachedRide(getUserId(), ride);
  if (isRideActive(ride)) {
    await pollChatMessages(ride);
  } else {
    await Promise.all([pollOffer(), pollAvailability()]);
  }
}

async function pollAvailability() {
  const profile = await fetchDriverProfile();
  // The driver can return to the app and go online during the request.
  if (!profile.online && isInBackground()) {
    await stopDriverTracking(profile);
  }
}
