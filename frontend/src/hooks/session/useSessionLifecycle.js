import { focusManager } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AppState } from 'react-native';
import { subscribeToUnauthorized } from '../../services/api/apiClient';
import { retrySessionRevocation } from '../../services/socket/sessionRevocation';
import { SESSION_REVOKED_EVENT, subscribeToEvent } from '../../services/socket/socket';
import {
  endReplacedSession,
  endSession,
  restoreSession,
  useSessionStore,
} from '../../stores/sessionStore';
import { showToast } from '../../stores/toastStore';

/** Restores the stored session at launch, and ends it when the server no longer accepts it. */
export function useSessionLifecycle() {
  const { t } = useTranslation();
  const token = useSessionStore((state) => state.token);

  useEffect(() => {
    restoreSession();
  }, []);

  // Runs at launch and at sign-in: a later revocation of the old session would set a driver offline.
  useEffect(() => {
    retrySessionRevocation();
  }, [token]);

  useEffect(() => {
    function handleRevocation({ reason }) {
      const { status, isSigningOut, isDeletionUnconfirmed } = useSessionStore.getState();
      if (status === 'signedOut' || isSigningOut) {
        return;
      }
      if (reason === 'signed_in_elsewhere') {
        endReplacedSession();
        return;
      }
      if (isDeletionUnconfirmed) {
        showToast({ message: t('profile.deletion.deleted') });
      } else {
        showToast({ message: t('auth.sessionEnded'), tone: 'error' });
      }
      endSession();
    }
    const unsubscribeFromApi = subscribeToUnauthorized(handleRevocation);
    const unsubscribeFromSocket = subscribeToEvent(SESSION_REVOKED_EVENT, handleRevocation);
    return () => {
      unsubscribeFromApi();
      unsubscribeFromSocket();
    };
  }, [t]);
}

/** The system suspends the socket in the background, so queries reload when the app returns. */
export function useRefetchOnForeground() {
  useEffect(() => {
    const subscription = AppState.addEventListener('change', (appState) =>
      focusManager.setFocused(appState === 'active'),
    );
    return () => subscription.remove();
  }, []);
}
