import { getDevice } from '../device';

// In the secure store, because the end of a session erases AsyncStorage.
const STORAGE_KEY = 'sosAlert';

// An earlier release stored a single `contact`, whose `phone` is null if it cannot receive SMS.
function migrateAlert({ contact, ...alert }) {
  const contacts = contact ? [{ ...contact, canReceiveSms: contact.phone !== null }] : [];
  return { contacts, ...alert };
}

/** Resolves to null if the alert is missing or unreadable. */
export async function loadSosAlert() {
  try {
    const alert = JSON.parse(await getDevice().secureStorage.getItem(STORAGE_KEY));
    return alert && migrateAlert(alert);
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
