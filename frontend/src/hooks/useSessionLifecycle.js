import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { subscribeToUnauthorized } from '../services/apiClient';
import { retrySessionRevocation } from '../services/sessionRevocation';
import { SESSION_REVOKED_EVENT, subscribeToEvent } from '../services/socket';
import { endSession, restoreSession, useSessionStore } from '../stores/sessionStore';
import { showToast } from '../stores/toastStore';

/** Restores the stored session at launch, and ends it when the server no longer accepts it. */
export function useSessionLifecycle() {
  const { t } = useTranslation();
  const token = useSessionStore((state) => state.token);

  useEffect(() => {
    restoreSession();
  }, []);

  // Runs at launch and at sign-in, so that an old session's revocation cannot take her offline later.
  useEffect(() => {
    retrySessionRevocation();
  }, [token]);

  useEffect(() => {
    function handleRevocation() {
      const { status, isSigningOut, isDeletionUnconfirmed } = useSessionStore.getState();
      if (status !== 'signedOut' && !isSigningOut) {
        showToast(
          isDeletionUnconfirmed
            ? { message: t('profile.deletion.deleted') }
            : { message: t('auth.sessionEnded'), tone: 'error' },
        );
        endSession();
      }
    }
    const unsubscribeFromApi = subscribeToUnauthorized(handleRevocation);
    const unsubscribeFromSocket = subscribeToEvent(SESSION_REVOKED_EVENT, handleRevocation);
    return () => {
      unsubscribeFromApi();
      unsubscribeFromSocket();
    };
  }, [t]);
}
