import AsyncStorage from '@react-native-async-storage/async-storage';
import { Image } from 'expo-image';

import { queryClient } from '../api/queryClient';
import { getDevice } from '../device';

/** Erases what the app has cached or queued, so that the phone's next user cannot read it. */
export async function clearLocalData() {
  queryClient.clear();
  await Promise.all([clearStorage(), Image.clearMemoryCache(), Image.clearDiskCache()]);
  getDevice().fileSharing.deleteAllFiles();
}

// AsyncStorage.clear() rejects on iOS when nothing has been stored yet.
async function clearStorage() {
  const keys = await AsyncStorage.getAllKeys();
  await Promise.all(keys.map((key) => AsyncStorage.removeItem(key)));
}
