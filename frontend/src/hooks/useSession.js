import { restoreSession, signOut, useSessionStore } from '../stores/sessionStore';

export function useSession() {
  const { status, user, restoreError, isSigningOut } = useSessionStore();
  return { status, user, restoreError, isSigningOut, restoreSession, signOut };
}
