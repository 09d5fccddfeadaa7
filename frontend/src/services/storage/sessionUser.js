import { getDevice } from '../device';

const STORAGE_KEY = 'sessionUser';

/** @returns {Promise<import('../api/apiTypes').components['schemas']['UserView'] | null>} */
export async function loadSessionUser() {
  return JSON.parse(await getDevice().secureStorage.getItem(STORAGE_KEY));
}

export function saveSessionUser(user) {
  return getDevice().secureStorage.setItem(STORAGE_KEY, JSON.stringify(user));
}

export function deleteSessionUser() {
  return getDevice().secureStorage.removeItem(STORAGE_KEY);
}
