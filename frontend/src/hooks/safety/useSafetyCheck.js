import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { queryClient } from '../../services/api/queryClient';
import { rideKeys, safetyKeys } from '../../services/api/queryKeys';
import { postInVehicleAnswer, postOkayAnswer } from '../../services/api/sos';
import { announceSafetyCheck } from '../../stores/rideAlerts';
import {
  reopenSafetyCheck,
  showVehicleReport,
  useSafetyCheckStore,
} from '../../stores/safetyCheckStore';
import { showToast } from '../../stores/toastStore';
import { getErrorMessage } from '../../utils/errorMessage';
import { buildGuestOptions } from '../../utils/ride/guest';
import { useSafetyState } from './useSafetyState';

// The next check can arrive before the response to the answer.
function removeCheck({ id }) {
  queryClient.setQueryData(safetyKeys.state, (state) =>
    state?.check?.id === id ? { ...state, check: null } : state,
  );
  queryClient.invalidateQueries({ queryKey: safetyKeys.state });
}

export function useOkayAnswer(check) {
  const answer = useMutation({
    mutationFn: () => postOkayAnswer(check),
    onSuccess: () => removeCheck(check),
  });

  return {
    isAnswering: answer.isPending,
    errorMessage: getErrorMessage(answer.error),
    answerOkay: () => answer.mutate(),
  };
}

/** `pendingAnswer` is the `isInVehicle` of the request in flight, or null. */
export function useInVehicleAnswer(check) {
  const { t } = useTranslation();
  const answer = useMutation({
    mutationFn: (isInVehicle) => postInVehicleAnswer(check, isInVehicle),
    // A stored answer closes the sheet, so the passenger cannot repeat it after a lost response.
    retry: (retryCount, error) => retryCount === 0 && error.isOutcomeUnknown,
    retryDelay: 0,
    onSuccess(_response, isInVehicle) {
      if (isInVehicle) {
        showVehicleReport(check);
      } else {
        showToast({
          message: t('safety.check.vehicle.notInVehicleSaved', buildGuestOptions(check.guestName)),
        });
        // This answer can start a replacement search.
        queryClient.invalidateQueries({ queryKey: rideKeys.all });
      }
      removeCheck(check);
    },
  });

  return {
    pendingAnswer: answer.isPending ? answer.variables : null,
    errorMessage: getErrorMessage(answer.error),
    sendAnswer: answer.mutate,
  };
}

/** Announces a safety check that opens while the app is in the background. */
export function useSafetyCheckAlert() {
  const check = useSafetyState()?.check;
  const isOpen = Boolean(check);
  const trigger = check?.trigger;
  const guestName = check?.guestName;

  useEffect(() => {
    if (isOpen) {
      announceSafetyCheck(trigger, guestName);
    }
  }, [isOpen, trigger, guestName]);
}

const DISMISSAL_DURATION_MS = 30_000;

/** Dismissing a check does not answer it: it returns after DISMISSAL_DURATION_MS. */
export function useVisibleSafetyCheck() {
  const check = useSafetyState()?.check;
  const dismissedCheckId = useSafetyCheckStore((state) => state.dismissedCheckId);

  useEffect(() => {
    const timer = dismissedCheckId && setTimeout(reopenSafetyCheck, DISMISSAL_DURATION_MS);
    return () => clearTimeout(timer);
  }, [dismissedCheckId]);

  return check && check.id !== dismissedCheckId ? check : null;
}
