import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';

import { queryClient } from '../../services/api/queryClient';
import { deviceKeys } from '../../services/api/queryKeys';
import { putPassengerPosition } from '../../services/api/rides';
import { readPhoneFix } from '../../services/tracking/phonePosition';

const SEND_INTERVAL_MS = 10_000;

/** Sends the passenger's position while mounted, if already permitted. Returns the latest one. */
export function usePassengerPosition(rideId) {
  const { data: position, dataUpdatedAt } = useQuery({
    queryKey: deviceKeys.passengerPosition(rideId),
    queryFn: () => readPhoneFix(),
    refetchInterval: SEND_INTERVAL_MS,
    gcTime: 0,
  });

  useEffect(() => {
    if (position) {
      // A failed position is not retried: the next one replaces it.
      putPassengerPosition(rideId, position).catch(() => {});
    }
  }, [rideId, position, dataUpdatedAt]);

  return position;
}

/** The latest position of a mounted usePassengerPosition. A request never waits for a new one. */
export function getPassengerPosition(rideId) {
  return queryClient.getQueryData(deviceKeys.passengerPosition(rideId)) ?? undefined;
}
