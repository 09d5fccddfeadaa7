import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { queryClient } from '../services/queryClient';
import { postInVehicleAnswer, postOkayAnswer } from '../services/sos';
import { showVehicleReport } from '../stores/safetyCheckStore';
import { SAFETY_STATE_KEY } from '../stores/sosStore';
import { showToast } from '../stores/toastStore';
import { getErrorMessage } from '../utils/errorMessage';

// The next check can arrive before the response to the answer.
function removeCheck({ id }) {
  queryClient.setQueryData(SAFETY_STATE_KEY, (state) =>
    state?.check?.id === id ? { ...state, check: null } : state,
  );
  queryClient.invalidateQueries({ queryKey: SAFETY_STATE_KEY });
}

export function useOkayAnswer(check) {
  const answer = useMutation({
    mutationFn: () => postOkayAnswer(check),
    onSuccess: () => removeCheck(check),
  });

  return {
    isAnswering: answer.isPending,
    errorMessage: answer.error && getErrorMessage(answer.error),
    answerOkay: () => answer.mutate(),
  };
}

/** `pendingAnswer` is the `isInVehicle` of the request in flight, or null. */
export function useInVehicleAnswer(check) {
  const { t } = useTranslation();
  const answer = useMutation({
    mutationFn: (isInVehicle) => postInVehicleAnswer(check, isInVehicle),
    onSuccess(_response, isInVehicle) {
      if (isInVehicle) {
        showVehicleReport(check);
      } else {
        showToast({ message: t('safety.check.vehicle.notInVehicleSaved') });
        // This answer can start a replacement search.
        queryClient.invalidateQueries({ queryKey: ['rides'] });
      }
      removeCheck(check);
    },
  });

  return {
    pendingAnswer: answer.isPending ? answer.variables : null,
    errorMessage: answer.error && getErrorMessage(answer.error),
    sendAnswer: answer.mutate,
  };
}
