import AsyncStorage from '@react-native-async-storage/async-storage';

// Increment when the screens can no longer render what an earlier release has stored.
const CACHE_VERSION = 1;

function buildStorageKey(userId, name) {
  return `offlineCache:${CACHE_VERSION}:${userId}:${name}`;
}

/** Never rejects: a full disk must not interrupt a ride. */
export async function saveCacheEntry(userId, name, value) {
  await AsyncStorage.setItem(buildStorageKey(userId, name), JSON.stringify(value)).catch(() => {});
}

/** Resolves to undefined if the entry is missing or unreadable. */
export async function loadCacheEntry(userId, name) {
  try {
    const json = await AsyncStorage.getItem(buildStorageKey(userId, name));
    return json === null ? undefined : JSON.parse(json);
  } catch {
    return undefined;
  }
}
