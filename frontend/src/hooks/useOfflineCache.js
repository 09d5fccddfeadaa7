import { hashKey } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import { loadCacheEntry, saveCacheEntry } from '../services/offlineCache';
import { queryClient } from '../services/queryClient';
import { saveSessionUser } from '../services/sessionUser';
import { applyRide, useRideStore } from '../stores/rideStore';
import { CONFIG_KEY, useConfig } from './useConfig';
import { DRIVER_PROFILE_KEY } from './useDriverProfile';
import { FULL_HISTORY_KEY, useHistoryPreload } from './useRideHistory';

const RIDE_ENTRY = 'ride';
const CACHED_QUERY_KEYS = [CONFIG_KEY, FULL_HISTORY_KEY, DRIVER_PROFILE_KEY];
const CACHED_QUERY_HASHES = CACHED_QUERY_KEYS.map(hashKey);

function saveRide(userId, ride) {
  const isFinished = ride?.status === 'cancelled' || ride?.payment?.status === 'paid';
  saveCacheEntry(userId, RIDE_ENTRY, isFinished ? null : ride);
}

function saveRideChanges(userId) {
  saveRide(userId, useRideStore.getState().ride);
  return useRideStore.subscribe(
    ({ ride }, previousState) => ride !== previousState.ride && saveRide(userId, ride),
  );
}

function saveQueryChanges(userId) {
  return queryClient.getQueryCache().subscribe(({ action, query }) => {
    if (action?.type === 'success' && CACHED_QUERY_HASHES.includes(query.queryHash)) {
      saveCacheEntry(userId, query.queryHash, query.state.data);
    }
  });
}

function loadCache(userId) {
  return Promise.all(
    [RIDE_ENTRY, ...CACHED_QUERY_HASHES].map((name) => loadCacheEntry(userId, name)),
  );
}

function applyCache(ride, queryData) {
  CACHED_QUERY_KEYS.forEach((queryKey, index) =>
    queryClient.setQueryData(queryKey, (loadedData) => loadedData ?? queryData[index]),
  );
  if (ride) {
    applyRide(ride);
  }
}

/**
 * Stores the user, the current ride and CACHED_QUERY_KEYS as they change, and restores them when
 * the first snapshot fails. Returns whether they were restored.
 */
export function useOfflineCache(user, { hasSnapshot, hasFailed }) {
  const [isRestored, setIsRestored] = useState(false);
  const isFallbackNeeded = hasFailed && !hasSnapshot;
  useConfig();
  useHistoryPreload({ enabled: hasSnapshot && user.role !== 'ops' });

  useEffect(() => {
    saveSessionUser(user);
  }, [user]);
  useEffect(() => saveQueryChanges(user.id), [user.id]);
  // Before the first snapshot the store is empty, and saving it would overwrite the cached ride.
  useEffect(() => (hasSnapshot ? saveRideChanges(user.id) : undefined), [hasSnapshot, user.id]);

  useEffect(() => {
    if (!isFallbackNeeded) {
      return undefined;
    }
    let isCurrent = true;
    loadCache(user.id).then(([ride, ...queryData]) => {
      // `ride` is null when she had none, and undefined when no snapshot was ever stored.
      if (isCurrent && ride !== undefined) {
        applyCache(ride, queryData);
        setIsRestored(true);
      }
    });
    return () => {
      isCurrent = false;
    };
  }, [isFallbackNeeded, user.id]);

  return isRestored;
}
