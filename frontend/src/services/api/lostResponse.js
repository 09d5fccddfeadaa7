// A write whose response is lost may have been stored. These functions handle such an `error`:
// they resolve to the reloaded resource if it satisfies `isStored`, and otherwise rethrow `error`.
import { requestJson } from './apiClient';

// Short, because the failed write may already have taken its whole timeout.
const RELOAD_TIMEOUT_MS = 3000;

async function recoverResource(url, error, isStored) {
  if (error.isOutcomeUnknown) {
    const resource = await requestJson({ url, timeout: RELOAD_TIMEOUT_MS }).catch(() => null);
    if (resource && isStored(resource)) {
      return resource;
    }
  }
  throw error;
}

export function recoverUser(error, isStored) {
  return recoverResource('/me', error, isStored);
}

export function recoverDriverProfile(error, isStored) {
  return recoverResource('/driver/profile', error, isStored);
}
