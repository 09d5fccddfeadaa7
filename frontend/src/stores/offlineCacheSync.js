import { hashKey } from '@tanstack/react-query';

import { queryClient } from '../services/api/queryClient';
import {
  appKeys,
  driverKeys,
  rideKeys,
  safetyKeys,
  schedulingKeys,
} from '../services/api/queryKeys';
import { loadCacheEntry, saveCacheEntry } from '../services/storage/offlineCache';
import { restoreCachedRide, RIDE_ENTRY, saveCachedRide, useRideStore } from './rideStore';
import { useSnapshotStore } from './serverSync';

// A query's hash names its storage entry, so changing one of these keys discards that entry.
const CACHED_QUERY_KEYS = [
  appKeys.config,
  rideKeys.history('all'),
  schedulingKeys.upcomingRides,
  driverKeys.profile,
  safetyKeys.state,
];
const CACHED_QUERY_HASHES = CACHED_QUERY_KEYS.map(hashKey);

/**
 * Stores the current ride and CACHED_QUERY_KEYS as they change, and restores them until the first
 * snapshot arrives. Calls `onRestored` if there was a cache. Returns the stop function.
 */
export function startOfflineCache(userId, onRestored) {
  const stopFunctions = [
    startSavingRide(userId),
    startSavingQueries(userId),
    scheduleRestoration(userId, onRestored),
  ];
  return () => stopFunctions.forEach((stop) => stop());
}

function hasSnapshot() {
  return useSnapshotStore.getState().hasSnapshot;
}

function startSavingRide(userId) {
  // Before the first snapshot the store is empty, and saving it would overwrite the cached ride.
  const saveRide = () => hasSnapshot() && saveCachedRide(userId, useRideStore.getState().ride);
  const unsubscribeFunctions = [
    useSnapshotStore.subscribe((_state, previousState) => !previousState.hasSnapshot && saveRide()),
    useRideStore.subscribe(({ ride }, previousState) => ride !== previousState.ride && saveRide()),
  ];
  return () => unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
}

function startSavingQueries(userId) {
  return queryClient.getQueryCache().subscribe(({ action, query }) => {
    if (action?.type === 'success' && CACHED_QUERY_HASHES.includes(query.queryHash)) {
      saveCacheEntry(userId, query.queryHash, query.state.data);
    }
  });
}

// A cached ride is restored at once, so that a slow network cannot hide its code and SOS. Without
// one, the cache is restored only when the snapshot fails.
function scheduleRestoration(userId, onRestored) {
  let isScheduled = true;

  async function restoreOnce() {
    if (isScheduled && !hasSnapshot()) {
      isScheduled = false;
      if (await restoreCache(userId)) {
        onRestored();
      }
    }
  }

  loadCacheEntry(userId, RIDE_ENTRY).then((ride) => ride && restoreOnce());
  const unsubscribe = useSnapshotStore.subscribe(({ hasFailed }) => hasFailed && restoreOnce());

  return function cancelRestoration() {
    isScheduled = false;
    unsubscribe();
  };
}

/** Resolves to whether there was a cache. Data that the server has sent meanwhile is kept. */
async function restoreCache(userId) {
  const queryData = await Promise.all(
    CACHED_QUERY_HASHES.map((name) => loadCacheEntry(userId, name)),
  );
  CACHED_QUERY_KEYS.forEach((queryKey, index) =>
    queryClient.setQueryData(queryKey, (loadedData) => loadedData ?? queryData[index]),
  );
  return restoreCachedRide(userId);
}
