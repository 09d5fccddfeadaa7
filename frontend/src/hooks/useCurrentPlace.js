import { useQuery } from '@tanstack/react-query';

import { getDevice } from '../services/device';
import { usePlaceAtPoint } from './usePlaceAtPoint';

const POSITION_STALE_TIME_MS = 15_000;

async function readPermittedPosition() {
  const { location } = getDevice();
  const storedPermission = await location.getPermission();
  const permission =
    storedPermission === 'undetermined' ? await location.requestPermission() : storedPermission;
  if (permission !== 'granted') {
    return null;
  }
  const { lat, lng } = await location.getCurrentPosition();
  return { lat, lng };
}

/**
 * The phone's position, and the same point with a name. Asks for the permission on first use.
 * Both are null when the permission is denied or the phone cannot determine its position.
 */
export function useCurrentPlace() {
  const positionQuery = useQuery({
    queryKey: ['currentPosition'],
    queryFn: readPermittedPosition,
    staleTime: POSITION_STALE_TIME_MS,
    // After a ride she is somewhere else, so a cached position would be a wrong pickup.
    gcTime: 0,
  });
  const position = positionQuery.isSuccess ? positionQuery.data : null;
  const { place, isLoading: isNaming } = usePlaceAtPoint(position);

  return {
    position,
    place,
    isPermissionDenied: positionQuery.isSuccess && position === null,
    isLoading: positionQuery.isPending || isNaming,
    refreshPosition: positionQuery.refetch,
  };
}
