import { hashKey, useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';

import { queryClient } from '../../services/api/queryClient';
import { loadCacheEntry, saveCacheEntry } from '../../services/storage/offlineCache';
import { saveSessionUser } from '../../services/storage/sessionUser';
import {
  restoreCachedRide,
  RIDE_ENTRY,
  saveCachedRide,
  useRideStore,
} from '../../stores/rideStore';
import { SAFETY_STATE_KEY } from '../../stores/sosStore';
import { CONFIG_KEY, useConfig } from '../common/useConfig';
import { DRIVER_PROFILE_KEY } from '../driver/useDriverProfile';
import { FULL_HISTORY_KEY, useHistoryPreload } from '../ride/useRide';

const CACHED_QUERY_KEYS = [CONFIG_KEY, FULL_HISTORY_KEY, DRIVER_PROFILE_KEY, SAFETY_STATE_KEY];
const CACHED_QUERY_HASHES = CACHED_QUERY_KEYS.map(hashKey);

function saveRideChanges(userId) {
  saveCachedRide(userId, useRideStore.getState().ride);
  return useRideStore.subscribe(
    ({ ride }, previousState) => ride !== previousState.ride && saveCachedRide(userId, ride),
  );
}

function saveQueryChanges(userId) {
  return queryClient.getQueryCache().subscribe(({ action, query }) => {
    if (action?.type === 'success' && CACHED_QUERY_HASHES.includes(query.queryHash)) {
      saveCacheEntry(userId, query.queryHash, query.state.data);
    }
  });
}

/** Resolves to whether there was a cache. What the server has sent meanwhile is kept. */
async function restoreCache(userId) {
  const queryData = await Promise.all(
    CACHED_QUERY_HASHES.map((name) => loadCacheEntry(userId, name)),
  );
  CACHED_QUERY_KEYS.forEach((queryKey, index) =>
    queryClient.setQueryData(queryKey, (loadedData) => loadedData ?? queryData[index]),
  );
  return restoreCachedRide(userId);
}

/**
 * Stores the user, the current ride and CACHED_QUERY_KEYS as they change,. Until the first
 * snapshot arrives it restores them: at once if she had a ride, so that a slow network cannot hide
 * its code and SOS, and otherwise when the snapshot fails. Returns whether they were restored.
 */
export function useOfflineCache(user, { hasSnapshot, hasFailed }) {
  useConfig();
  useHistoryPreload({ enabled: hasSnapshot && user.role !== 'ops' });

  useEffect(() => {
    saveSessionUser(user);
  }, [user]);
  useEffect(() => saveQueryChanges(user.id), [user.id]);
  // Before the first snapshot the store is empty, and saving it would overwrite the cached ride.
  useEffect(() => (hasSnapshot ? saveRideChanges(user.id) : undefined), [hasSnapshot, user.id]);

  const { data: hasCachedRide = false } = useQuery({
    queryKey: ['offlineCache', user.id, 'hasRide'],
    queryFn: async () => Boolean(await loadCacheEntry(user.id, RIDE_ENTRY)),
    staleTime: Infinity,
  });
  const { data: isRestored = false } = useQuery({
    queryKey: ['offlineCache', user.id, 'isRestored'],
    queryFn: () => restoreCache(user.id),
    enabled: !hasSnapshot && (hasCachedRide || hasFailed),
    staleTime: Infinity,
  });
  return isRestored;
}
