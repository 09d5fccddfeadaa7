import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { dismissRide } from '../stores/rideStore';
import { showToast } from '../stores/toastStore';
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
    } else {
      showToast({ message: t('ride.cancellation.done') });
    }
  }, [ride, navigation, t]);
}
