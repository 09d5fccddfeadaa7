import { useSyncExternalStore } from 'react';

import { getSosTrackingStatus, subscribeToSosTrackingStatus } from '../services/sosTracking';
import { useSosStore } from '../stores/sosStore';
import { useSafetyState } from './useSafetyState';

/** Returns the key, under `safety.sos.locationStatus`, of what happens to the phone's position. */
export function useSosTrackingStatus() {
  const hasOpenSos = Boolean(useSafetyState()?.sos);
  const locationAccess = useSosStore((state) => state.locationAccess);
  const status = useSyncExternalStore(subscribeToSosTrackingStatus, getSosTrackingStatus);

  if (locationAccess === 'denied' || locationAccess === 'servicesOff') {
    return locationAccess;
  }
  if (!hasOpenSos) {
    return 'stopped';
  }
  return status === 'sending' && locationAccess === 'background' ? 'sendingInBackground' : status;
}
