import { useQuery } from '@tanstack/react-query';

import { safetyKeys } from '../../services/api/queryKeys';
import { fetchSafetyState } from '../../services/api/sos';
import { useSocketStatus } from '../../stores/connectionStore';
import { useSessionStore } from '../../stores/sessionStore';

const POLL_INTERVAL_MS = 10_000;

/** Returns the user's SOS window, incident and safety check, or undefined until they have loaded. */
export function useSafetyState() {
  const enabled = useSessionStore(({ user }) => user !== null && user.role !== 'ops');
  const isSocketOpen = useSocketStatus() === 'open';
  const { data } = useQuery({
    queryKey: safetyKeys.state,
    queryFn: fetchSafetyState,
    enabled,
    // SafetyLayer is always mounted and keeps the data current.
    refetchOnMount: false,
    refetchInterval: isSocketOpen ? false : POLL_INTERVAL_MS,
  });
  return enabled ? data : undefined;
}
