import { getDevice } from '../device';

const STORAGE_KEY = 'sessionToken';

export function loadSessionToken() {
  return getDevice().secureStorage.getItem(STORAGE_KEY);
}

export function saveSessionToken(token) {
  return getDevice().secureStorage.setItem(STORAGE_KEY, token);
}

export function deleteSessionToken() {
  return getDevice().secureStorage.removeItem(STORAGE_KEY);
}
