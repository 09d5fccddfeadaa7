import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { useEffect } from 'react';

import {
  startDriverTracking,
  stopDriverTracking,
  stopTrackingChecks,
  useTrackingStore,
} from '../../stores/driverTracking';
import { isRideActive, useCurrentRide } from '../../stores/rideStore';
import { useConfig } from '../common/useConfig';
import { useDriverPermissions } from './useAvailability';
import { useDriverProfile } from './useDriverProfile';

/** Returns the seconds between pings: null when the driver must not be tracked, undefined while unknown. */
function usePingIntervalS() {
  const config = useConfig();
  const ride = useCurrentRide();
  const profile = useDriverProfile().data;

  if (isRideActive(ride)) {
    return config?.ridePingIntervalS;
  }
  if (profile) {
    return profile.online ? config?.idlePingIntervalS : null;
  }
  return undefined;
}

// An offer is visible only while the display is on. After a rejection the display timeout applies.
function useScreenAwake(isEnabled) {
  useEffect(() => {
    if (!isEnabled) {
      return undefined;
    }
    activateKeepAwakeAsync().catch(() => {});
    return () => {
      deactivateKeepAwake().catch(() => {});
    };
  }, [isEnabled]);
}

/**
 * Sends pings while the driver is online or on a ride. Unmounting does not stop them, because
 * Android unmounts the app when it is swiped away and the location service keeps running.
 */
export function useDriverTracking() {
  const intervalS = usePingIntervalS();
  const profile = useDriverProfile().data;

  useEffect(() => {
    if (intervalS) {
      startDriverTracking(intervalS * 1000);
    }
    return stopTrackingChecks;
  }, [intervalS]);

  useEffect(() => {
    if (intervalS === null) {
      stopDriverTracking(profile);
    }
  }, [intervalS, profile]);

  useScreenAwake(Boolean(intervalS));
}

/**
 * Why a driver who should be tracked is not, or would miss offers; null when nothing is wrong.
 *
 * @returns {'locationRevoked' | 'locationOff' | 'locationInterrupted' | 'notificationsDenied' | null}
 */
export function useTrackingProblem() {
  const isTracked = Boolean(usePingIntervalS());
  const ride = useCurrentRide();
  const { isLocationMissing, areNotificationsDenied } = useDriverPermissions();
  const locationProblem = useTrackingStore((state) => state.problem);

  if (!isTracked) {
    return null;
  }
  if (isLocationMissing) {
    return 'locationRevoked';
  }
  if (locationProblem) {
    return locationProblem;
  }
  return areNotificationsDenied && !isRideActive(ride) ? 'notificationsDenied' : null;
}
