import NetInfo from '@react-native-community/netinfo';
import { useEffect } from 'react';

import { subscribeToRequestOutcome } from '../../services/api/apiClient';
import { HEALTH_PATH } from '../../services/api/health';
import { queryClient } from '../../services/api/queryClient';
import { getDevice } from '../../services/device';
import { retrySessionRevocation } from '../../services/socket/sessionRevocation';
import { skipReconnectDelay, subscribeToSocketStatus } from '../../services/socket/socket';
import {
  checkConnection,
  recordResponse,
  useConnectionStore,
  useIsOffline,
} from '../../stores/connectionStore';

const OFFLINE_CHECK_INTERVAL_MS = 15_000;

function checkConnectionUnlessOffline() {
  if (!useConnectionStore.getState().isOffline) {
    checkConnection();
  }
}

function resumeAfterOutage() {
  skipReconnectDelay();
  retrySessionRevocation();
  queryClient.refetchQueries({ type: 'active', predicate: ({ state }) => state.error !== null });
}

function subscribeToNetInfo() {
  // The default URL is a third party's.
  NetInfo.configure({
    reachabilityUrl: getDevice().apiUrl + HEALTH_PATH,
    reachabilityMethod: 'GET',
    reachabilityTest: async (response) => response.ok,
  });
  // NetInfo can report offline on a working connection, so its state only triggers a check.
  return NetInfo.addEventListener(() => checkConnection());
}

/** Keeps the connection store current, and repeats the loads that failed during an outage. */
export function useConnectionMonitor() {
  const isOffline = useIsOffline();

  useEffect(() => {
    const unsubscribeFunctions = [
      subscribeToNetInfo(),
      subscribeToRequestOutcome(({ isAnswered }) =>
        isAnswered ? recordResponse() : checkConnectionUnlessOffline(),
      ),
      subscribeToSocketStatus((status) => status === 'closed' && checkConnectionUnlessOffline()),
      useConnectionStore.subscribe(
        (state, previousState) =>
          previousState.isOffline && !state.isOffline && resumeAfterOutage(),
      ),
    ];
    return () => unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
  }, []);

  useEffect(() => {
    if (!isOffline) {
      return undefined;
    }
    const timer = setInterval(checkConnection, OFFLINE_CHECK_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [isOffline]);
}
