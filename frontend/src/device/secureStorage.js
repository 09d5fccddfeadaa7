import * as SecureStore from 'expo-secure-store';

// Background pings read the session token while the iPhone is locked. THIS_DEVICE_ONLY keeps the
// token out of backups.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

/** @type {import('../services/device').SecureStorage} */
export const phoneSecureStorage = {
  getItem: (key) => SecureStore.getItemAsync(key, OPTIONS),
  setItem: (key, value) => SecureStore.setItemAsync(key, value, OPTIONS),
  removeItem: (key) => SecureStore.deleteItemAsync(key, OPTIONS),
};
