import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { rideKeys } from '../../services/api/queryKeys';
import { cancelRide, fetchCurrentRide, fetchRide } from '../../services/api/rides';
import { dismissRide, useCurrentRide } from '../../stores/rideStore';
import { showToast } from '../../stores/toastStore';
import { getErrorMessage } from '../../utils/errorMessage';
import { formatRupees } from '../../utils/format';
import { useCountdown } from '../common/useServerClock';
import { getPassengerPosition } from './usePassengerPosition';
import { useRideAction } from './useRide';

const FEE_REFRESH_INTERVAL_MS = 10_000;

/** A failed cancellation is never queued: it might no longer be free when it arrives. */
export function useCancelRide(rideId) {
  const { mutate, isPending, error } = useRideAction((cancellation) =>
    cancelRide(rideId, cancellation),
  );

  return {
    cancelRide: mutate,
    isCancelling: isPending,
    errorMessage: getErrorMessage(error),
  };
}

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

  const queryKey = rideKeys.cancellationFee(ride.id, hasFreePeriodEnded);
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

/** Dismisses the passenger's cancelled ride and shows the reason, for any `cancelledBy`. */
export function useCancellationOutcome(navigation) {
  const { t } = useTranslation();
  const ride = useCurrentRide();

  useEffect(() => {
    if (ride?.status !== 'cancelled') {
      return;
    }
    dismissRide();
    if (ride.cancelReason === 'no_driver') {
      navigation.navigate('NoDrivers', { ride });
    } else if (ride.cancelledBy !== 'passenger') {
      navigation.navigate('RideCancelled', { ride });
    } else if (ride.cancelCause === 'different_driver') {
      // The cancelled ride does not say whether a replacement search has started.
      fetchCurrentRide().then(
        (currentRide) => {
          if (currentRide?.previousRideId !== ride.id) {
            navigation.navigate('RideCancelled', { ride });
          }
        },
        () => showToast({ message: t('cancellation.passenger.done') }),
      );
    } else if (ride.cancellationFee > 0) {
      const fee = formatRupees(ride.cancellationFee);
      showToast({ message: t('cancellation.passenger.doneWithFee', { fee }) });
    } else {
      showToast({ message: t('cancellation.passenger.done') });
    }
  }, [ride, navigation, t]);
}
