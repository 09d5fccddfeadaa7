import { useEffect } from 'react';

import { getDevice } from '../../services/device';

const DEFAULT_INTERVAL_MS = 2000;

/** Plays the alert haptic at once and then every `intervalMs`, while `isActive` is true. */
export function useRepeatingAlert({ isActive = true, intervalMs = DEFAULT_INTERVAL_MS } = {}) {
  const { haptics } = getDevice();

  useEffect(() => {
    if (!isActive) {
      return undefined;
    }
    haptics.playAlert();
    const timer = setInterval(haptics.playAlert, intervalMs);
    return () => clearInterval(timer);
  }, [isActive, intervalMs, haptics]);
}
