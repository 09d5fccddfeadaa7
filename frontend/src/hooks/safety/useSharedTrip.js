import { useQuery } from '@tanstack/react-query';
import { addEventListener, getInitialURL } from 'expo-linking';
import { useCallback, useEffect, useState } from 'react';
import { appKeys } from '../../services/api/queryKeys';
import { fetchSharedTrip } from '../../services/api/sharing';

function isExpiryError(error) {
  return error?.status === 404;
}

function getRefetchInterval({ state: { data, error } }) {
  return data && !isExpiryError(error) ? data.refreshIntervalS * 1000 : false;
}

/** Polls the trip behind a share link. It needs no session. */
export function useSharedTrip(token) {
  const { data, error, refetch } = useQuery({
    queryKey: appKeys.sharedTrip(token),
    queryFn: () => fetchSharedTrip(token),
    refetchInterval: getRefetchInterval,
    gcTime: 0,
  });
  return { trip: data, isExpired: isExpiryError(error), error, retry: () => refetch() };
}

// Matches /trip?t=<token>, also when a messenger has added parameters of its own.
const QUERY_TOKEN_PATTERN = /\/trip\/?\?(?:[^#]*&)?t=([\w-]+)/;
// Matches vahini://trip/<token>, and the exp://<host>/--/trip/<token> of a development client.
const PATH_TOKEN_PATTERN = /\/trip\/([\w-]+)\/?$/;

/** Returns the token of the share link that opened the app, until `closeTrip()` is called. */
export function useTripLink() {
  const [token, setToken] = useState(null);

  useEffect(() => {
    function openUrl(url) {
      const match = url?.match(QUERY_TOKEN_PATTERN) ?? url?.match(PATH_TOKEN_PATTERN);
      if (match) {
        setToken(match[1]);
      }
    }
    getInitialURL().then(openUrl);
    const subscription = addEventListener('url', ({ url }) => openUrl(url));
    return () => subscription.remove();
  }, []);

  const closeTrip = useCallback(() => setToken(null), []);
  return { token, closeTrip };
}
