import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';

import { queryClient } from '../services/queryClient';
import { answerSafetyChecks } from '../services/sos';
import { SAFETY_STATE_KEY } from '../stores/sosStore';
import { getErrorMessage } from '../utils/errorMessage';
import { useHaptics } from './useHaptics';

const ALERT_INTERVAL_MS = 5000;

function clearCheck() {
  queryClient.setQueryData(SAFETY_STATE_KEY, (state) => state && { ...state, check: null });
  queryClient.invalidateQueries({ queryKey: SAFETY_STATE_KEY });
}

/** Repeats a haptic alert while the caller is mounted. */
export function useSafetyCheck(check) {
  const haptics = useHaptics();
  const answer = useMutation({
    mutationFn: () => answerSafetyChecks(check.rideId),
    onSuccess: clearCheck,
  });

  useEffect(() => {
    haptics.playAlert();
    const timer = setInterval(haptics.playAlert, ALERT_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [haptics]);

  return {
    isAnswering: answer.isPending,
    errorMessage: answer.error && getErrorMessage(answer.error),
    answerOkay: () => answer.mutate(),
  };
}
