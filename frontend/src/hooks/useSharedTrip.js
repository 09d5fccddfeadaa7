import { useQuery } from '@tanstack/react-query';

import { fetchSharedTrip } from '../services/sharing';

function isExpiryError(error) {
  return error?.status === 404;
}

function getRefetchInterval({ state: { data, error } }) {
  return data && !isExpiryError(error) ? data.refreshIntervalS * 1000 : false;
}

/** Polls the trip behind a share link. It needs no session. */
export function useSharedTrip(token) {
  const { data, error, refetch } = useQuery({
    queryKey: ['sharedTrip', token],
    queryFn: () => fetchSharedTrip(token),
    refetchInterval: getRefetchInterval,
    gcTime: 0,
  });
  return { trip: data, isExpired: isExpiryError(error), error, retry: () => refetch() };
}
