import { useQuery, useQueryClient } from '@tanstack/react-query';

import { fetchRide } from '../services/rides';
import { useCancelRide } from './useCancelRide';
import { useCountdown } from './useCountdown';

/**
 * Cancels `ride` for at most `fee`. The fee changes with time and distance, without a ride event,
 * so it is fetched on mount and again when the free period ends. Reporting a different driver is
 * always free.
 */
export function usePassengerCancellation(ride, reason) {
  const queryClient = useQueryClient();
  const { cancelRide, isCancelling, errorMessage } = useCancelRide(ride.id);
  const freeSeconds = useCountdown(ride.freeCancellationUntil);
  const hasFreePeriodEnded = ride.freeCancellationUntil !== null && freeSeconds === 0;
  const lastKnownFee = hasFreePeriodEnded ? ride.lateCancellationFee : ride.cancellationFee;

  const queryKey = ['rides', 'cancellationFee', ride.id, hasFreePeriodEnded];
  const { data: currentFee = lastKnownFee } = useQuery({
    queryKey,
    queryFn: async () => (await fetchRide(ride.id)).cancellationFee,
    gcTime: 0,
  });

  const fee = reason === 'different_driver' ? 0 : currentFee;

  function applyChangedFee(error) {
    if (error.code === 'fee_changed') {
      queryClient.setQueryData(queryKey, error.details.fee);
    }
  }

  return {
    fee,
    cancelRide: () => cancelRide({ reason, acceptedFee: fee }, { onError: applyChangedFee }),
    isCancelling,
    errorMessage,
  };
}
