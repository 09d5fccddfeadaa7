import { getServerNow } from '../../utils/serverClock';
import { getDevice } from '../device';
import { calculateFixAgeMs } from './fixAge';

/** @typedef {{lat: number, lng: number, accuracyM: ?number, at: string}} PhoneFix */

/** @returns {Promise<PhoneFix | null>} Null without permission. `at` is on the server's clock. */
export async function readPhoneFix() {
  const { location } = getDevice();
  if ((await location.getPermission()) !== 'granted') {
    return null;
  }
  return convertToPhoneFix(await location.getCurrentPosition());
}

/** @returns {Promise<PhoneFix | null>} Null unless the system holds a fix within `maxAgeMs`. */
export async function readLastKnownFix(maxAgeMs) {
  const position = await getDevice().location.getLastKnownPosition();
  const isRecent = position !== null && calculateFixAgeMs(position) <= maxAgeMs;
  return isRecent ? convertToPhoneFix(position) : null;
}

/** @returns {PhoneFix} */
export function convertToPhoneFix(position) {
  const { lat, lng, accuracyM } = position;
  const ageMs = calculateFixAgeMs(position);
  return { lat, lng, accuracyM, at: new Date(getServerNow() - ageMs).toISOString() };
}
