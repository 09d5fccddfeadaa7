import { getDevice } from '../device';

// In the secure store, because the end of a session erases AsyncStorage.
const STORAGE_KEY = 'signedInElsewhere';

export async function loadSignedInElsewhere() {
  return (await getDevice().secureStorage.getItem(STORAGE_KEY)) !== null;
}

/** Never rejects: a storage failure must not stop a sign-out or a sign-in. */
export async function saveSignedInElsewhere(isSignedInElsewhere) {
  const { secureStorage } = getDevice();
  const write = isSignedInElsewhere
    ? secureStorage.setItem(STORAGE_KEY, 'true')
    : secureStorage.removeItem(STORAGE_KEY);
  await write.catch(() => {});
}
