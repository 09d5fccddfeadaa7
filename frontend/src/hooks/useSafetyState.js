import { useQuery } from '@tanstack/react-query';

import { fetchSafetyState } from '../services/sos';
import { useSessionStore } from '../stores/sessionStore';
import { SAFETY_STATE_KEY } from '../stores/sosStore';

/** Returns her SOS window, incident and safety check, or undefined until they have loaded. */
export function useSafetyState() {
  const enabled = useSessionStore(({ user }) => user !== null && user.role !== 'ops');
  const { data } = useQuery({ queryKey: SAFETY_STATE_KEY, queryFn: fetchSafetyState, enabled });
  return enabled ? data : undefined;
}
