import { useServerNow } from './useServerNow';

/**
 * Returns the seconds left on the server's clock, rounded up; 0 when the deadline is past or absent.
 *
 * @param {string | null | undefined} deadline ISO 8601
 */
export function useCountdown(deadline) {
  const now = useServerNow();
  return deadline ? Math.max(0, Math.ceil((Date.parse(deadline) - now) / 1000)) : 0;
}
