import { useSessionStore } from '../stores/sessionStore';
import { useSosStore } from '../stores/sosStore';
import { getActiveSosAlert } from '../utils/sos';
import { useSafetyState } from './useSafetyState';

/** Returns the user's active SOS, whichever ride or phone it was raised on, or null. */
export function useActiveSosAlert() {
  const storedAlert = useSosStore((state) => state.alert);
  const user = useSessionStore((state) => state.user);
  const safetyState = useSafetyState();
  return getActiveSosAlert({ storedAlert, safetyState, user });
}
