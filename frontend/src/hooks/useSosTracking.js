import { useEffect, useSyncExternalStore } from 'react';

import {
  getSosTrackingStatus,
  startSosTracking,
  stopSosTracking,
  subscribeToSosTrackingStatus,
} from '../services/sosTracking';
import { useSafetyState } from './useSafetyState';

/** Sends the phone's position until the SOS is resolved: "I'm safe now" can be coerced. */
export function useSosTracking() {
  const hasOpenSos = Boolean(useSafetyState()?.sos);

  useEffect(() => {
    if (!hasOpenSos) {
      return undefined;
    }
    startSosTracking();
    return stopSosTracking;
  }, [hasOpenSos]);
}

/** @returns {import('../services/sosTracking').SosTrackingStatus | 'stopped'} */
export function useSosTrackingStatus() {
  const hasOpenSos = Boolean(useSafetyState()?.sos);
  const status = useSyncExternalStore(subscribeToSosTrackingStatus, getSosTrackingStatus);
  return hasOpenSos ? status : 'stopped';
}
