import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { closeSosScreen, discardSosAlert, useSosStore } from '../stores/sosStore';
import { showToast } from '../stores/toastStore';
import { useActiveSosAlert } from './useActiveSosAlert';
import { useSafetyState } from './useSafetyState';

/** Ends the SOS on this phone when operations resolves it or another phone marks it safe. */
export function useSosResolution() {
  const { t } = useTranslation();
  const safetyState = useSafetyState();
  const isDelivered = useSosStore(({ alert }) => alert?.delivery === 'delivered');
  const isMarkedSafe = useSosStore(({ alert }) => Boolean(alert?.isMarkedSafe));
  const isActive = useActiveSosAlert() !== null;
  const hadSos = useRef(false);

  useEffect(() => {
    const isResolved = safetyState?.sos === null && (hadSos.current || isDelivered);
    hadSos.current = Boolean(safetyState?.sos);
    if (isResolved) {
      showToast({ message: t('safety.sos.resolved') });
    }
  }, [safetyState, isDelivered, t]);

  useEffect(() => {
    if (isActive) {
      return;
    }
    closeSosScreen();
    // An alert that is marked safe stays until that status is delivered.
    if (isDelivered && !isMarkedSafe) {
      discardSosAlert();
    }
  }, [isActive, isDelivered, isMarkedSafe]);
}
