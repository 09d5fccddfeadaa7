import { useQuery, useQueryClient } from '@tanstack/react-query';

import { fetchRide } from '../services/rides';
import { useCancelRide } from './useCancelRide';
import { useCountdown } from './useCountdown';
import { getPassengerPosition } from './usePassengerPosition';

const FEE_REFRESH_INTERVAL_MS = 10_000;

/**
 * Cancels `ride` for at most `fee`. The fee changes with time and distance, without a ride event,
 * so it is fetched on mount, at intervals and when the free period ends. Reporting a different
 * driver is always free.
 */
export function usePassengerCancellation(ride, reason) {
  const queryClient = useQueryClient();
  const { cancelRide, isCancelling, errorMessage } = useCancelRide(ride.id);
  const freeSeconds = useCountdown(ride.freeCancellationUntil);
  const hasFreePeriodEnded = ride.freeCancellationUntil !== null && freeSeconds === 0;
  const lastKnownFee = hasFreePeriodEnded ? ride.lateCancellationFee : ride.cancellationFee;

  const queryKey = ['rides', 'cancellationFee', ride.id, hasFreePeriodEnded];
  const { data: currentRide } = useQuery({
    queryKey,
    queryFn: () => fetchRide(ride.id),
    refetchInterval: FEE_REFRESH_INTERVAL_MS,
    gcTime: 0,
  });

  const fee = reason === 'different_driver' ? 0 : (currentRide?.cancellationFee ?? lastKnownFee);

  function applyChangedFee(error) {
    if (error.code === 'fee_changed') {
      queryClient.setQueryData(queryKey, {
        ...(currentRide ?? ride),
        cancellationFee: error.details.fee,
      });
    }
  }

  return {
    fee,
    isFeeEstimated: (currentRide ?? ride).isDistanceEstimated,
    cancelRide: () =>
      cancelRide(
        { reason, acceptedFee: fee, position: getPassengerPosition(ride.id) },
        { onError: applyChangedFee },
      ),
    isCancelling,
    errorMessage,
  };
}
