import { useEffect, useReducer } from 'react';
import { getServerNow } from '../../utils/serverClock';

const TICK_INTERVAL_MS = 1000;

/**
 * Returns the server's time in epoch milliseconds, and renders again every `intervalMs` unless
 * that is null.
 */
export function useServerNow(intervalMs = TICK_INTERVAL_MS) {
  const [, requestRender] = useReducer((tickCount) => tickCount + 1, 0);

  useEffect(() => {
    if (intervalMs === null) {
      return undefined;
    }
    const timer = setInterval(requestRender, intervalMs);
    return () => clearInterval(timer);
  }, [intervalMs]);

  return getServerNow();
}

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
