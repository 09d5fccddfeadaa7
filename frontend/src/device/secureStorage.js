import AsyncStorage from '@react-native-async-storage/async-storage';
import { File, Paths } from 'expo-file-system';
import * as SecureStore from 'expo-secure-store';
import { Platform } from 'react-native';

// Background pings read the session token while the iPhone is locked. THIS_DEVICE_ONLY keeps the
// token out of backups.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };
// The language and a token that awaits revocation are still useful after a reinstall.
const SESSION_KEYS = ['sessionToken', 'sessionUser', 'sosAlert'];
// A file, because signing out clears AsyncStorage.
const INSTALL_MARKER_NAME = 'installed';

let installCheck;

// Version 1.0.0 wrote no marker, but it always kept an offline cache for a signed-in user.
async function hasOfflineCache() {
  const keys = await AsyncStorage.getAllKeys();
  return keys.some((key) => key.startsWith('offlineCache:'));
}

function createMarker(marker) {
  try {
    marker.create();
  } catch {
    // A full disk must not block the session. The next launch tries again.
  }
}

/** iOS keeps the Keychain when the app is deleted, but not the app's files. */
async function deletePreviousInstallSession() {
  const marker = new File(Paths.document, INSTALL_MARKER_NAME);
  if (marker.exists) {
    return;
  }
  if (!(await hasOfflineCache())) {
    await Promise.all(SESSION_KEYS.map((key) => SecureStore.deleteItemAsync(key, OPTIONS)));
  }
  createMarker(marker);
}

async function waitForInstallCheck() {
  if (Platform.OS !== 'ios') {
    return;
  }
  installCheck ??= deletePreviousInstallSession().catch((error) => {
    installCheck = undefined;
    throw error;
  });
  await installCheck;
}

/** @type {import('../services/device').SecureStorage} */
export const phoneSecureStorage = {
  async getItem(key) {
    await waitForInstallCheck();
    return SecureStore.getItemAsync(key, OPTIONS);
  },
  async setItem(key, value) {
    await waitForInstallCheck();
    await SecureStore.setItemAsync(key, value, OPTIONS);
  },
  removeItem: (key) => SecureStore.deleteItemAsync(key, OPTIONS),
};
