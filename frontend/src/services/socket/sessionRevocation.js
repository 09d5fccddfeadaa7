import { revokeSession } from '../api/auth';
import { getDevice } from '../device';

// A separate key from the session's token: this token is only revoked, never used to authenticate a session.
const STORAGE_KEY = 'unrevokedToken';

/** Revokes the session of `token` now or, without a connection, at a later retrySessionRevocation(). */
export async function requestSessionRevocation(token) {
  if (!(await tryRevokeSession(token))) {
    await getDevice().secureStorage.setItem(STORAGE_KEY, token);
  }
}

export async function retrySessionRevocation() {
  const { secureStorage } = getDevice();
  const token = await secureStorage.getItem(STORAGE_KEY);
  if (token && (await tryRevokeSession(token))) {
    await secureStorage.removeItem(STORAGE_KEY);
  }
}

/** Resolves to false if the session may still be valid. A refusal means that it has already ended. */
async function tryRevokeSession(token) {
  try {
    await revokeSession(token);
    return true;
  } catch (error) {
    return !error.isTransient;
  }
}
