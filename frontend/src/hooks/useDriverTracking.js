import { useQuery } from '@tanstack/react-query';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { ensureLocationUpdates, setPingInterval, stopTracking } from '../services/tracking';
import { hasEnded } from '../stores/rideStore';
import { useConfig } from './useConfig';
import { useCurrentRide } from './useCurrentRide';
import { useDriverPermissions } from './useDriverPermissions';
import { useDriverProfile } from './useDriverProfile';

const UPDATES_CHECK_INTERVAL_MS = 5000;

function isRideActive(ride) {
  return Boolean(ride) && !hasEnded(ride);
}

/** Returns the seconds between pings: null when she must not be tracked, undefined while unknown. */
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

// A query, because it repeats only in the foreground and again on each return to it.
function buildLocationUpdatesQuery(t) {
  return {
    queryKey: ['locationUpdates'],
    queryFn: () =>
      ensureLocationUpdates({
        title: t('driver.tracking.notificationTitle'),
        body: t('driver.tracking.notificationBody'),
      }),
    refetchInterval: UPDATES_CHECK_INTERVAL_MS,
  };
}

// A request shows only on a screen that is on. A refusal by the system leaves its usual timeout.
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
  const { t } = useTranslation();
  const intervalS = usePingIntervalS();

  useEffect(() => {
    if (intervalS === null) {
      stopTracking();
    } else if (intervalS !== undefined) {
      setPingInterval(intervalS * 1000);
    }
  }, [intervalS]);

  // By default, a query whose result is never read renders its caller on every refetch.
  useQuery({
    ...buildLocationUpdatesQuery(t),
    enabled: Boolean(intervalS),
    notifyOnChangeProps: [],
  });
  useScreenAwake(Boolean(intervalS));
}

/**
 * Why a driver who should be tracked is not, or would miss offers; null when nothing is wrong.
 *
 * @returns {'locationRevoked' | 'locationInterrupted' | 'notificationsDenied' | null}
 */
export function useTrackingProblem() {
  const { t } = useTranslation();
  const isTracked = Boolean(usePingIntervalS());
  const ride = useCurrentRide();
  const { isLocationMissing, areNotificationsDenied } = useDriverPermissions();
  // Only useDriverTracking runs the query, after it has set the ping interval.
  const { data, isError } = useQuery({ ...buildLocationUpdatesQuery(t), enabled: false });

  if (!isTracked) {
    return null;
  }
  if (isLocationMissing) {
    return 'locationRevoked';
  }
  if (isError || data?.isStalled) {
    return 'locationInterrupted';
  }
  return areNotificationsDenied && !isRideActive(ride) ? 'notificationsDenied' : null;
}
