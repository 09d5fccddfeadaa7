import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { fetchCurrentRide } from '../services/rides';
import { dismissRide } from '../stores/rideStore';
import { showToast } from '../stores/toastStore';
import { formatRupees } from '../utils/format';
import { useCurrentRide } from './useCurrentRide';

/** Dismisses the passenger's cancelled ride and tells her why it ended, whoever ended it. */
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
