import { addEventListener, getInitialURL } from 'expo-linking';
import { useCallback, useEffect, useState } from 'react';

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
