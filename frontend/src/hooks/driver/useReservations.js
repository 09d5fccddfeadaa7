import { useIsFocused } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';

import { queryClient, shouldRetryRequest } from '../../services/api/queryClient';
import { schedulingKeys } from '../../services/api/queryKeys';
import { fetchDriverScheduledRides } from '../../services/api/reservations';
import { showError, showToast } from '../../stores/toastStore';
import { getErrorMessage } from '../../utils/errorMessage';
import { usePagedQuery } from '../common/usePagedQuery';

const POLL_INTERVAL_MS = 30_000;

/** The server sends no event for a new open ride, so a list is polled while it is focused. */
export function useDriverScheduledRides({ isReserved }) {
  const isFocused = useIsFocused();
  return usePagedQuery(
    schedulingKeys.driverRides(isReserved ? 'reserved' : 'open'),
    (cursor) => fetchDriverScheduledRides({ isReserved, cursor }),
    { subscribed: isFocused, refetchInterval: POLL_INTERVAL_MS },
  );
}

/** Calls `onDone` after a success or a refusal. A transient error sets `errorMessage` instead. */
export function useReservationChange({ mutationFn, successMessage, onDone }) {
  const { mutate, isPending, error } = useMutation({
    mutationFn,
    // Both requests are idempotent, so a retry also recovers a lost response.
    retry: shouldRetryRequest,
    onSuccess: () => {
      showToast({ message: successMessage, tone: 'success' });
      onDone();
    },
    onError: (requestError) => {
      if (!requestError.isTransient) {
        showError(requestError);
        onDone();
      }
    },
    onSettled: () => {
      queryClient.invalidateQueries({ queryKey: schedulingKeys.all });
    },
  });

  return {
    submitChange: () => mutate(),
    isSubmitting: isPending,
    errorMessage: error?.isTransient ? getErrorMessage(error) : null,
  };
}
