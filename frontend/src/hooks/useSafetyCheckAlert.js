import { useEffect } from 'react';

import { announceSafetyCheck } from '../stores/rideAlerts';
import { useSafetyState } from './useSafetyState';

/** Announces a safety check that opens while the app is in the background. */
export function useSafetyCheckAlert() {
  const check = useSafetyState()?.check;
  const isOpen = Boolean(check);
  const trigger = check?.trigger;

  useEffect(() => {
    if (isOpen) {
      announceSafetyCheck(trigger);
    }
  }, [isOpen, trigger]);
}
