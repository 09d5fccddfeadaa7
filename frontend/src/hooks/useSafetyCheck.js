import { useMutation } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import { queryClient } from '../services/queryClient';
import { answerSafetyChecks } from '../services/sos';
import { SAFETY_STATE_KEY } from '../stores/sosStore';
import { getErrorMessage } from '../utils/errorMessage';
import { useHaptics } from './useHaptics';

const ALERT_INTERVAL_MS = 5000;
const DISMISSAL_DURATION_MS = 30_000;

function clearCheck() {
  queryClient.setQueryData(SAFETY_STATE_KEY, (state) => state && { ...state, check: null });
  queryClient.invalidateQueries({ queryKey: SAFETY_STATE_KEY });
}

/** Dismissing a check does not answer it: it returns after DISMISSAL_DURATION_MS. */
export function useSafetyCheck(check) {
  const haptics = useHaptics();
  const [isVisible, setIsVisible] = useState(true);
  const answer = useMutation({
    mutationFn: () => answerSafetyChecks(check.rideId),
    onSuccess: clearCheck,
  });

  useEffect(() => {
    if (!isVisible) {
      const timer = setTimeout(() => setIsVisible(true), DISMISSAL_DURATION_MS);
      return () => clearTimeout(timer);
    }
    haptics.playAlert();
    const timer = setInterval(haptics.playAlert, ALERT_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [isVisible, haptics]);

  return {
    isVisible,
    isAnswering: answer.isPending,
    errorMessage: answer.error && getErrorMessage(answer.error),
    answerOkay: () => answer.mutate(),
    dismissCheck: () => setIsVisible(false),
  };
}
