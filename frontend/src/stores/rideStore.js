import { replaceEqualDeep } from '@tanstack/react-query';
import { create } from 'zustand';
import { fetchOffer } from '../services/api/driver';
import { fetchCurrentRide, fetchRide } from '../services/api/rides';
import { loadCacheEntry, saveCacheEntry } from '../services/storage/offlineCache';

/** @typedef {import('../services/api/apiTypes').components['schemas']} Schemas */

export const RIDE_ENTRY = 'ride';
const CHAT_STATUSES = ['matched', 'arriving', 'arrived', 'in_trip'];
const ENDED_STATUSES = ['completed', 'cancelled'];

export const useRideStore = create(() => ({
  /** @type {Schemas['RideView'] | null} Kept after it ends, until dismissRide(). */
  ride: null,
  /** @type {Schemas['PositionView'] | null} */
  driverPosition: null,
  /** @type {Schemas['OfferView'] | null} */
  offer: null,
  /** A late response or event must not restore these rides. */
  dismissedRideIds: [],
}));

const { getState, setState } = useRideStore;

export function hasEnded(ride) {
  return ENDED_STATUSES.includes(ride.status);
}

export function isRideActive(ride) {
  return Boolean(ride) && !hasEnded(ride);
}

export function isChatOpen(ride) {
  return CHAT_STATUSES.includes(ride?.status);
}

function isOutdated(ride) {
  const { ride: shownRide, dismissedRideIds } = getState();
  if (ride.id === shownRide?.id) {
    return ride.version < shownRide.version;
  }
  return dismissedRideIds.includes(ride.id) || (shownRide !== null && hasEnded(ride));
}

/**
 * Shows a ride from the server. Responses arrive in any order, so outdated ones are ignored.
 *
 * @param {Schemas['RideView']} ride
 */
export function applyRide(ride) {
  if (isOutdated(ride)) {
    return;
  }
  if (ride.id !== getState().ride?.id) {
    dismissRide();
  }
  // Unchanged parts keep their identity, so a repeated snapshot renders nothing.
  setState({ ride: replaceEqualDeep(getState().ride, ride) });
  withdrawOffer(ride.id);
  if (hasEnded(ride)) {
    setState({ driverPosition: null });
  } else if (ride.driverPosition) {
    applyDriverPing({ rideId: ride.id, ...ride.driverPosition });
  }
}

export function dismissRide() {
  const { ride, dismissedRideIds } = getState();
  if (ride) {
    setState({
      ride: null,
      driverPosition: null,
      dismissedRideIds: [...dismissedRideIds, ride.id],
    });
  }
}

/** Shows a dismissed `ride` again, so that its passenger can pay for it. */
export function reopenRide(ride) {
  setState({ dismissedRideIds: getState().dismissedRideIds.filter((id) => id !== ride.id) });
  applyRide(ride);
}

export function applyDriverPing({ rideId, lat, lng, heading, at }) {
  const { ride, driverPosition } = getState();
  const isNewest = !driverPosition || Date.parse(at) > Date.parse(driverPosition.at);
  if (rideId === ride?.id && !hasEnded(ride) && isNewest) {
    setState({ driverPosition: { lat, lng, heading, at } });
  }
}

/** @param {Schemas['OfferView'] | null} offer */
export function setOffer(offer) {
  setState({ offer });
}

export function withdrawOffer(rideId) {
  if (getState().offer?.rideId === rideId) {
    setOffer(null);
  }
}

/** Loads the server's current ride and, if the shown ride is no longer that one, how it ended. */
export async function refreshRide() {
  const currentRide = await fetchCurrentRide();
  if (currentRide) {
    applyRide(currentRide);
  }
  const shownRide = getState().ride;
  if (shownRide && shownRide.id !== currentRide?.id) {
    applyRide(await fetchRide(shownRide.id));
  }
}

export async function refreshOffer() {
  const offerBeforeRequest = getState().offer;
  const offer = await fetchOffer();
  // An event that arrived during the request is newer than the response.
  if (getState().offer === offerBeforeRequest) {
    setOffer(offer);
  }
}

export function saveCachedRide(userId, ride) {
  const isFinished = ride?.status === 'cancelled' || ride?.payment?.status === 'paid';
  return saveCacheEntry(userId, RIDE_ENTRY, isFinished ? null : ride);
}

/** Fills an empty store from the offline cache. Resolves to whether a snapshot was ever cached. */
export async function restoreCachedRide(userId) {
  const ride = await loadCacheEntry(userId, RIDE_ENTRY);
  if (ride && getState().ride === null) {
    applyRide(ride);
  }
  // `ride` is null for a snapshot without a ride.
  return ride !== undefined;
}

export function resetRideStore() {
  setState(useRideStore.getInitialState());
}

/** Returns the ride to show, or null. An ended ride stays until dismissRide() is called. */
export function useCurrentRide() {
  return useRideStore((state) => state.ride);
}

/** Renders on every ping, so call it in the smallest component that shows the result. */
export function useDriverPosition() {
  return useRideStore((state) => state.driverPosition);
}

export function useOpenOffer() {
  return useRideStore((state) => state.offer);
}
