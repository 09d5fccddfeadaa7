import { useEffect } from 'react';

import { getDevice } from '../services/device';

const VIBRATION_INTERVAL_MS = 2000;

/** Sounds and vibrates for as long as `isActive` is true. */
export function useIncidentAlarm(isActive) {
  useEffect(() => {
    if (!isActive) {
      return undefined;
    }
    const { alarm, haptics } = getDevice();
    alarm.startSound();
    haptics.playAlert();
    const timer = setInterval(haptics.playAlert, VIBRATION_INTERVAL_MS);
    return () => {
      clearInterval(timer);
      alarm.stopSound();
    };
  }, [isActive]);
}
