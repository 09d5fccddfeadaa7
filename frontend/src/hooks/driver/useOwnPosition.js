import { useQuery } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';
import { deviceKeys } from '../../services/api/queryKeys';
import { getDevice } from '../../services/device';
import { getLastSentPing, subscribeToSentPings } from '../../services/tracking/tracking';
import { useRouteProgress } from '../ride/useRouteProgress';

export async function readPositionIfPermitted() {
  const { location } = getDevice();
  return (await location.getPermission()) === 'granted' ? location.getCurrentPosition() : null;
}

/** The driver's last ping or, before the first one, the phone's position. Null when unknown. */
export function useOwnPosition() {
  const lastPing = useSyncExternalStore(subscribeToSentPings, getLastSentPing);
  const phonePosition = useQuery({
    queryKey: deviceKeys.ownPosition,
    queryFn: readPositionIfPermitted,
    enabled: lastPing === null,
  });
  return lastPing ?? phonePosition.data ?? null;
}

/** Renders on every ping, so call it in the smallest component that shows the result. */
export function useOwnProgress(ride) {
  const position = useOwnPosition();
  return { position, progress: useRouteProgress(ride, position) };
}
