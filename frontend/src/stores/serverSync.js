import { QueryObserver } from '@tanstack/react-query';
import { create } from 'zustand';

import { fetchUser } from '../services/api/account';
import { queryClient } from '../services/api/queryClient';
import { accountKeys, driverKeys, rideKeys, safetyKeys } from '../services/api/queryKeys';
import { subscribeToDataChanges } from '../services/socket/liveData';
import {
  connectSocket,
  disconnectSocket,
  getSocketStatus,
  subscribeToEvent,
  subscribeToSocketStatus,
} from '../services/socket/socket';
import { applyDriverPing, refreshOffer, refreshRide, setOffer, withdrawOffer } from './rideStore';
import { applyUser } from './sessionStore';

const POLL_INTERVAL_MS = 5000;

/** The state of the snapshot, which is the user's current ride and a driver's open offer. */
export const useSnapshotStore = create(() => ({
  hasSnapshot: false,
  /** Whether any request for the snapshot has failed since startRideSync(). */
  hasFailed: false,
  /** @type {Error | null} */
  error: null,
}));

/**
 * Keeps the ride store equal to the server. A ride event only triggers a snapshot, so a missed or
 * late event cannot leave a wrong screen. Returns the stop function.
 */
export function startRideSync({ token, role }) {
  let stopSocket = null;

  const stopObserving = observeSnapshot(role, ({ data, error, errorUpdateCount }) => {
    const hasSnapshot = data !== undefined;
    useSnapshotStore.setState({ hasSnapshot, hasFailed: errorUpdateCount > 0, error });
    // Invalidation does not restart a query's first fetch, so an event during it would be lost.
    if (hasSnapshot && !stopSocket) {
      stopSocket = startSocket(token);
    }
  });

  return function stopRideSync() {
    stopObserving();
    stopSocket?.();
    useSnapshotStore.setState(useSnapshotStore.getInitialState());
  };
}

export function retrySnapshot() {
  queryClient.refetchQueries({ queryKey: rideKeys.snapshot });
}

/**
 * Reloads the session's user when the topic `account` changes or the app returns to the
 * foreground. Returns the stop function.
 */
export function startUserSync() {
  const observer = new QueryObserver(queryClient, {
    queryKey: accountKeys.user,
    queryFn: refreshUser,
    // The session starts with a fresh user.
    initialData: null,
    refetchOnMount: false,
  });
  return observer.subscribe(() => {});
}

// Both refresh functions resolve to null, because a query function must not resolve to undefined.
async function refreshUser() {
  applyUser(await fetchUser());
  return null;
}

async function refreshSnapshot(role) {
  await Promise.all([refreshRide(), role === 'driver' && refreshOffer()]);
  return null;
}

function getPollIntervalMs({ state }) {
  return getSocketStatus() === 'open' && !state.error ? false : POLL_INTERVAL_MS;
}

// The snapshot is a query, so that invalidating the ride queries also reloads the current ride.
function observeSnapshot(role, listener) {
  const options = {
    queryKey: rideKeys.snapshot,
    queryFn: () => refreshSnapshot(role),
    refetchInterval: getPollIntervalMs,
  };
  const observer = new QueryObserver(queryClient, options);
  const unsubscribeFunctions = [
    observer.subscribe(listener),
    // setOptions() evaluates refetchInterval again.
    subscribeToSocketStatus(() => observer.setOptions(options)),
  ];
  return () => unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
}

function refetchRideData() {
  queryClient.invalidateQueries({ queryKey: rideKeys.all });
  queryClient.invalidateQueries({ queryKey: driverKeys.all });
  queryClient.invalidateQueries({ queryKey: safetyKeys.all });
}

function startSocket(token) {
  const unsubscribeFunctions = [
    subscribeToDataChanges(),
    subscribeToSocketStatus((status) => status === 'open' && refetchRideData()),
    subscribeToEvent('ride.update', refetchRideData),
    // A ride includes its fee, whose status changes without a ride.update.
    subscribeToEvent('data.changed', ({ topic }) => topic === 'fees' && refetchRideData()),
    subscribeToEvent('driver.ping', applyDriverPing),
    subscribeToEvent('offer', ({ type, ...offer }) => setOffer(offer)),
    subscribeToEvent('offer.withdrawn', ({ rideId }) => withdrawOffer(rideId)),
  ];
  connectSocket(token);

  return function stopSocket() {
    unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
    disconnectSocket();
  };
}
