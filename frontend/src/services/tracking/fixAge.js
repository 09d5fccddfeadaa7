import { getServerNow } from '../../utils/serverClock';

// Covers the delivery of a current fix and the error of the server clock's offset.
const CLOCK_TOLERANCE_MS = 3000;

/** @type {'phone' | 'satellite' | null} The clock that stamped the last current fix. */
let lastClock = null;

/**
 * Android stamps a fix with the phone's clock or with the satellites', which agrees with the
 * server's, and does not report which. A current fix identifies the clock; a late one is read on
 * that clock unless this would put it in the future.
 *
 * @param {{timestamp: number}} position
 */
export function calculateFixAgeMs({ timestamp }) {
  const readings = [
    { clock: 'phone', ageMs: Date.now() - timestamp },
    { clock: 'satellite', ageMs: getServerNow() - timestamp },
  ]
    .filter(({ ageMs }) => ageMs >= -CLOCK_TOLERANCE_MS)
    .sort((first, second) => Math.abs(first.ageMs) - Math.abs(second.ageMs));
  if (readings.length === 0) {
    return 0;
  }
  if (readings[0].ageMs <= CLOCK_TOLERANCE_MS) {
    lastClock = readings[0].clock;
  }
  const { ageMs } = readings.find(({ clock }) => clock === lastClock) ?? readings[0];
  return Math.max(0, ageMs);
}
