import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';

import { queryClient } from '../services/api/queryClient';
import { rideKeys } from '../services/api/queryKeys';
import { completeTrip } from '../services/api/rides';
import {
  getNewestPing,
  postRecentPings,
  subscribeToSentPings,
} from '../services/tracking/tracking';
import { getServerNow } from '../utils/serverClock';
import { applyRide, useRideStore } from './rideStore';
import { showError } from './toastStore';

/**
 * A press of End trip that the server has not confirmed. Every retry sends the same values, so
 * driving on to find a signal is not part of the fare.
 *
 * @typedef {object} PendingEnd
 * @property {string} rideId
 * @property {string} endedAt ISO 8601, on the server's clock.
 * @property {?import('../services/tracking/tracking').Ping} position It can be older than `endedAt`.
 */

const STORAGE_KEY = 'pendingTripEnd';
const RETRY_INTERVAL_MS = 3000;

let retryTimer;

export const useTripEndStore = create(() => ({
  /** @type {PendingEnd | null} */
  pendingEnd: null,
  /** Whether an attempt to send `pendingEnd` has failed. */
  isDelayed: false,
  isSending: false,
}));

const { getState, setState } = useTripEndStore;

/** An entry point calls this at module scope, because a background launch mounts no view. */
export async function connectTripEnd() {
  useRideStore.subscribe(discardObsoleteEnd);
  // Android pauses the retry timer in the background, where pings continue.
  subscribeToSentPings(sendPendingEnd);

  const storedEnd = await loadPendingEnd();
  if (storedEnd && !getState().pendingEnd) {
    setState({ pendingEnd: storedEnd, isDelayed: true });
    await sendPendingEnd();
  }
}

export function enqueueTripEnd(rideId) {
  const endedAt = new Date(getServerNow()).toISOString();
  const pendingEnd = { rideId, endedAt, position: getNewestPing() };
  setState({ pendingEnd, isDelayed: false });
  // A full disk must not prevent the request.
  AsyncStorage.setItem(STORAGE_KEY, JSON.stringify(pendingEnd)).catch(() => {});
  sendPendingEnd();
}

/** A completion request that is already in flight can still end the trip. */
export function discardPendingEnd() {
  clearTimeout(retryTimer);
  setState({ pendingEnd: null, isDelayed: false });
  AsyncStorage.removeItem(STORAGE_KEY).catch(() => {});
}

/** Resolves to null if the entry is missing or unreadable. */
async function loadPendingEnd() {
  try {
    return JSON.parse(await AsyncStorage.getItem(STORAGE_KEY));
  } catch {
    return null;
  }
}

function isEndObsolete({ rideId, endedAt }, ride) {
  const hasNewDestination = Date.parse(ride.destinationChangedAt) > Date.parse(endedAt);
  return ride.id !== rideId || ride.status !== 'in_trip' || hasNewDestination;
}

function discardObsoleteEnd({ ride }) {
  const { pendingEnd } = getState();
  if (pendingEnd && ride && isEndObsolete(pendingEnd, ride)) {
    discardPendingEnd();
  }
}

// The end can be discarded or replaced during a request.
function isStillPending(pendingEnd) {
  return getState().pendingEnd === pendingEnd;
}

async function postEnd(pendingEnd) {
  const { rideId, endedAt, position } = pendingEnd;
  // The fare is final once the trip ends, so the server needs every ping first.
  await postRecentPings();
  if (isStillPending(pendingEnd)) {
    applyRide(await completeTrip(rideId, { endedAt, position }));
    discardPendingEnd();
  }
}

function handleFailure(error) {
  if (error.isRefusal) {
    discardPendingEnd();
    showError(error);
    queryClient.invalidateQueries({ queryKey: rideKeys.all });
  } else {
    setState({ isDelayed: true });
  }
}

async function sendPendingEnd() {
  const { pendingEnd, isSending } = getState();
  if (!pendingEnd || isSending) {
    return;
  }
  clearTimeout(retryTimer);
  setState({ isSending: true });
  try {
    await postEnd(pendingEnd);
  } catch (error) {
    if (isStillPending(pendingEnd)) {
      handleFailure(error);
    }
  }
  setState({ isSending: false });
  if (getState().pendingEnd) {
    retryTimer = setTimeout(sendPendingEnd, RETRY_INTERVAL_MS);
  }
}
