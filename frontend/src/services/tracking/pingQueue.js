import AsyncStorage from '@react-native-async-storage/async-storage';

import { postPings } from '../api/driver';

// One storage key per ping: an append and a flush never rewrite the same value, so neither needs
// a lock. Two concurrent flushes can post a ping twice, which the server ignores.
const KEY_PREFIX = 'ping:';
const BATCH_SIZE = 500;

export function enqueuePing(ping) {
  return AsyncStorage.setItem(KEY_PREFIX + ping.at, JSON.stringify(ping));
}

/** Posts the queued pings, oldest first. On rejection, the unsent ones stay in the queue. */
export async function flushPingQueue() {
  const keys = (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(KEY_PREFIX)).sort();
  for (let index = 0; index < keys.length; index += BATCH_SIZE) {
    await postBatch(keys.slice(index, index + BATCH_SIZE));
  }
}

async function postBatch(keys) {
  const entries = await AsyncStorage.multiGet(keys);
  // A value is null when a concurrent flush has removed it.
  const pings = entries.map(([, value]) => JSON.parse(value)).filter(Boolean);
  try {
    await postPings(pings);
  } catch (error) {
    // An invalid batch can never succeed, and keeping it would block every later ping.
    if (error.status !== 422) {
      throw error;
    }
  }
  await AsyncStorage.multiRemove(keys);
}
