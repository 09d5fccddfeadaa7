import { useEffect } from 'react';

import { useSessionStore } from '../stores/sessionStore';
import {
  discardSosAlert,
  hasPendingRequest,
  restoreSosAlert,
  startSosDelivery,
  stopSosDelivery,
  useSosStore,
} from '../stores/sosStore';

/** Restores the stored alert, and delivers it while its owner is signed in. */
export function useSosDelivery() {
  const userId = useSessionStore((state) => state.user?.id);
  const alert = useSosStore((state) => state.alert);

  useEffect(() => {
    restoreSosAlert();
  }, []);

  useEffect(() => {
    if (!hasPendingRequest(alert) || alert.userId !== userId) {
      return undefined;
    }
    startSosDelivery();
    return stopSosDelivery;
  }, [alert, userId]);

  useEffect(() => {
    if (alert && userId && alert.userId !== userId) {
      discardSosAlert();
    }
  }, [alert, userId]);
}
