import { useEffect } from 'react';

import { getDevice } from '../services/device';
import { useRepeatingAlert } from './useRepeatingAlert';

/** Sounds and vibrates for as long as `isActive` is true. */
export function useIncidentAlarm(isActive) {
  useRepeatingAlert({ isActive });

  useEffect(() => {
    if (!isActive) {
      return undefined;
    }
    const { alarm } = getDevice();
    alarm.startSound();
    return () => {
      alarm.stopSound();
    };
  }, [isActive]);
}
