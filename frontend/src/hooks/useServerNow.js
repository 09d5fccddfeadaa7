import { useEffect, useReducer } from 'react';

import { getServerNow } from '../services/serverClock';

/**
 * Returns the server's time in epoch milliseconds, and renders again every `intervalMs` unless
 * that is null.
 */
export function useServerNow(intervalMs = 1000) {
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
