import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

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
    } else if (ride.cancellationFee > 0) {
      const fee = formatRupees(ride.cancellationFee);
      showToast({ message: t('cancellation.passenger.doneWithFee', { fee }) });
    } else {
      showToast({ message: t('cancellation.passenger.done') });
    }
  }, [ride, navigation, t]);
}
