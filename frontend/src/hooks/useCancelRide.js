import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { cancelRide } from '../services/rides';
import { applyRide } from '../stores/rideStore';
import { getErrorMessage } from '../utils/errorMessage';

/** A failed cancellation is never queued: it might no longer be free when it arrives. */
export function useCancelRide(rideId) {
  const { t } = useTranslation();
  const { mutate, isPending, error, reset } = useMutation({
    mutationFn: () => cancelRide(rideId),
    onSuccess: applyRide,
  });

  return {
    cancelRide: () => mutate(),
    isCancelling: isPending,
    errorMessage:
      error && (error.isTransient ? t('ride.cancellation.notSent') : getErrorMessage(error)),
    clearError: reset,
  };
}
