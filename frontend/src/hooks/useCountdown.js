import { getServerNow } from '../services/serverClock';
import { useServerNow } from './useServerNow';

const TICK_INTERVAL_MS = 1000;

/**
 * Returns the seconds left on the server's clock, rounded up; 0 when the deadline is past or absent.
 *
 * @param {string | null | undefined} deadline ISO 8601
 */
export function useCountdown(deadline) {
  const deadlineMs = deadline ? Date.parse(deadline) : 0;
  const now = useServerNow(deadlineMs > getServerNow() ? TICK_INTERVAL_MS : null);
  return Math.max(0, Math.ceil((deadlineMs - now) / 1000));
}
