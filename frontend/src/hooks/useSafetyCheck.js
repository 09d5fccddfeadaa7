import { useMutation } from '@tanstack/react-query';

import { queryClient } from '../services/queryClient';
import { answerSafetyChecks } from '../services/sos';
import { SAFETY_STATE_KEY } from '../stores/sosStore';
import { getErrorMessage } from '../utils/errorMessage';
import { useRepeatingAlert } from './useRepeatingAlert';

const ALERT_INTERVAL_MS = 5000;

function clearCheck() {
  queryClient.setQueryData(SAFETY_STATE_KEY, (state) => state && { ...state, check: null });
  queryClient.invalidateQueries({ queryKey: SAFETY_STATE_KEY });
}

/** Repeats a haptic alert while the caller is mounted. */
export function useSafetyCheck(check) {
  const answer = useMutation({
    mutationFn: () => answerSafetyChecks(check.rideId),
    onSuccess: clearCheck,
  });
  useRepeatingAlert({ intervalMs: ALERT_INTERVAL_MS });

  return {
    isAnswering: answer.isPending,
    errorMessage: answer.error && getErrorMessage(answer.error),
    answerOkay: () => answer.mutate(),
  };
}
