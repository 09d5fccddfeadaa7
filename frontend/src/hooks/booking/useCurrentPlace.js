import { useFocusEffect } from '@react-navigation/native';
import { focusManager, useQuery } from '@tanstack/react-query';
import { queryClient } from '../../services/api/queryClient';
import { deviceKeys } from '../../services/api/queryKeys';
import { getDevice } from '../../services/device';
import { calculateDistanceM } from '../../utils/geo';
import { useOpenSettings } from '../common/useExternalApps';
import { usePlaceAtPoint } from './usePlaces';

const POSITION_STALE_TIME_MS = 30_000;
const MIN_JITTER_RADIUS_M = 30;
const MAX_JITTER_RADIUS_M = 100;

function isJitter(fix, previousPosition) {
  const radiusM = Math.min(Math.max(fix.accuracyM ?? 0, MIN_JITTER_RADIUS_M), MAX_JITTER_RADIUS_M);
  return calculateDistanceM(previousPosition, fix) < radiusM;
}

async function readPosition() {
  const { location } = getDevice();
  const storedPermission = await location.getPermission();
  const permission =
    storedPermission === 'undetermined' ? await location.requestPermission() : storedPermission;
  if (permission !== 'granted') {
    return { position: null, failure: 'permissionDenied' };
  }
  if (!(await location.hasServicesEnabled())) {
    return { position: null, failure: 'servicesOff' };
  }
  const fix = await location.getCurrentPosition();
  const previous = queryClient.getQueryData(deviceKeys.currentPosition);
  // A new position causes an address lookup and a quote.
  if (previous?.position && isJitter(fix, previous.position)) {
    return previous;
  }
  return { position: { lat: fix.lat, lng: fix.lng }, failure: null };
}

function refreshPosition() {
  queryClient.invalidateQueries({ queryKey: deviceKeys.currentPosition });
}

async function enableServices() {
  await getDevice().location.requestServices();
  refreshPosition();
}

function refreshNowAndOnForeground() {
  refreshPosition();
  return focusManager.subscribe((isFocused) => {
    if (isFocused) {
      refreshPosition();
    }
  });
}

/**
 * The phone's position, and the same point with a name. Asks for the permission on first use.
 * Both are null after a `failure`: 'permissionDenied', 'servicesOff' or 'noFix'. When the screen or
 * the app regains focus, `isFresh` is false and the previous position stays until a new fix arrives.
 *
 * @param {{refetchInterval?: number | false}} [options]
 */
export function useCurrentPlace({ refetchInterval } = {}) {
  const query = useQuery({
    queryKey: deviceKeys.currentPosition,
    queryFn: readPosition,
    staleTime: POSITION_STALE_TIME_MS,
    refetchInterval,
    refetchOnWindowFocus: false,
    // After a ride the passenger is somewhere else, so a cached position would be a wrong pickup.
    gcTime: 0,
  });
  useFocusEffect(refreshNowAndOnForeground);
  const position = query.isSuccess ? query.data.position : null;
  const { place, isLoading: isReverseGeocoding } = usePlaceAtPoint(position);

  return {
    position,
    place,
    failure: query.isError ? 'noFix' : (query.data?.failure ?? null),
    isFresh: !query.isStale,
    isLoading: query.isPending || isReverseGeocoding,
    refreshPosition,
    enableServices,
  };
}

/** Returns a function that asks for the foreground permission, and opens Settings if it is denied. */
export function useLocationPermissionRequest() {
  const openSettings = useOpenSettings();
  return async () => {
    if ((await getDevice().location.requestPermission()) !== 'granted') {
      await openSettings();
    }
  };
}
