import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { useSessionStore } from '../stores/sessionStore';
import {
  discardSosAlert,
  hasPendingRequest,
  restoreSosAlert,
  sendPendingRequest,
  useSosStore,
} from '../stores/sosStore';
import { showToast } from '../stores/toastStore';
import { useSafetyState } from './useSafetyState';

const RETRY_INTERVAL_MS = 3000;

/** Restores the stored alert, retries it while its owner is signed in, and drops it once resolved. */
export function useSosDelivery() {
  const { t } = useTranslation();
  const userId = useSessionStore((state) => state.user?.id);
  const alert = useSosStore((state) => state.alert);
  const safetyState = useSafetyState();
  const isResolved =
    alert?.delivery === 'delivered' &&
    safetyState !== undefined &&
    safetyState.sos?.rideId !== alert.rideId;

  useEffect(() => {
    restoreSosAlert();
  }, []);

  useEffect(() => {
    if (!hasPendingRequest(alert) || alert.userId !== userId) {
      return undefined;
    }
    sendPendingRequest();
    const timer = setInterval(sendPendingRequest, RETRY_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [alert, userId]);

  useEffect(() => {
    if (alert && userId && alert.userId !== userId) {
      discardSosAlert();
    } else if (isResolved) {
      discardSosAlert();
      showToast({ message: t('safety.sos.resolved') });
    }
  }, [alert, userId, isResolved, t]);
}
