import { useQuery } from '@tanstack/react-query';

import { readPhoneFix } from '../services/phonePosition';
import { queryClient } from '../services/queryClient';
import { putPassengerPosition } from '../services/rides';

const SEND_INTERVAL_MS = 10_000;

function buildQueryKey(rideId) {
  return ['passengerPosition', rideId];
}

async function sendPosition(rideId) {
  const position = await readPhoneFix();
  if (position) {
    // A failed position is not retried: the next one replaces it.
    await putPassengerPosition(rideId, position).catch(() => {});
  }
  return position;
}

/** Sends the passenger's position while mounted, if already permitted. Returns the latest one. */
export function usePassengerPosition(rideId) {
  return useQuery({
    queryKey: buildQueryKey(rideId),
    queryFn: () => sendPosition(rideId),
    refetchInterval: SEND_INTERVAL_MS,
    gcTime: 0,
  }).data;
}

/** The latest position of a mounted usePassengerPosition. A request never waits for a new one. */
export function getPassengerPosition(rideId) {
  return queryClient.getQueryData(buildQueryKey(rideId)) ?? undefined;
}
