import { getDevice } from '../device';

// In the secure store, because the end of a session erases AsyncStorage.
const STORAGE_KEY = 'sosAlert';

/** Resolves to null if the alert is missing or unreadable. */
export async function loadSosAlert() {
  try {
    return JSON.parse(await getDevice().secureStorage.getItem(STORAGE_KEY));
  } catch {
    return null;
  }
}

/** Pass null to delete the alert. Never rejects: a storage failure must not stop an SOS. */
export async function saveSosAlert(alert) {
  const { secureStorage } = getDevice();
  const write = alert
    ? secureStorage.setItem(STORAGE_KEY, JSON.stringify(alert))
    : secureStorage.removeItem(STORAGE_KEY);
  await write.catch(() => {});
}
