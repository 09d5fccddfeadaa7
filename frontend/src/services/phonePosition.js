import { getDevice } from './device';
import { getServerNow } from './serverClock';

/** @typedef {{lat: number, lng: number, accuracyM: ?number, at: string}} PhoneFix */

/** @returns {Promise<PhoneFix | null>} Null without permission. `at` is on the server's clock. */
export async function readPhoneFix() {
  const { location } = getDevice();
  if ((await location.getPermission()) !== 'granted') {
    return null;
  }
  const { lat, lng, accuracyM, timestamp } = await location.getCurrentPosition();
  const ageMs = Math.max(0, Date.now() - timestamp);
  return { lat, lng, accuracyM, at: new Date(getServerNow() - ageMs).toISOString() };
}
