import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, ModalSheet, Notice, Text } from '../../../components/ui';
import { getDevice } from '../../../services/device';
import { dismissRide, useCurrentRide } from '../../../stores/rideStore';
import { showToast } from '../../../stores/toastStore';
import { formatRupees } from '../../../utils/format';
import { getCancellationExplanation } from '../../../utils/ride/cancellationText';

export function CancellationNotice() {
  const ride = useCurrentRide();
  const isCancelled = ride?.status === 'cancelled';
  const isOwnCancellation = isCancelled && ride.cancelledBy === 'driver';

  useEffect(() => {
    if (isOwnCancellation) {
      dismissRide();
      showToast({ message: getCancellationExplanation(ride, 'driver') });
    }
  }, [isOwnCancellation, ride]);

  return isCancelled && !isOwnCancellation && <CancelledRideSheet ride={ride} />;
}

/** Persists until dismissed: a driver using a navigation app would miss a toast. */
function CancelledRideSheet({ ride }) {
  const { t } = useTranslation();
  const { haptics } = getDevice();
  const isByPassenger = ride.cancelledBy === 'passenger';
  const title = isByPassenger
    ? t('cancellation.driver.byPassenger', { name: ride.passenger.firstName })
    : t('cancellation.driver.title');

  useEffect(() => {
    haptics.playAlert();
  }, [haptics]);

  return (
    <ModalSheet isVisible title={title} onClose={dismissRide}>
      {!isByPassenger && (
        <Text color="textSecondary">{getCancellationExplanation(ride, 'driver')}</Text>
      )}
      <Text color="textSecondary">
        {ride.statusTimes.in_trip
          ? t('cancellation.driver.stopSafely')
          : t('cancellation.driver.skipPickup', { area: ride.pickup.area })}
      </Text>
      {ride.cancellationFee > 0 && (
        <Notice
          tone="success"
          icon="cash"
          message={t('cancellation.driver.fee', { fee: formatRupees(ride.cancellationFee) })}
        />
      )}
      <Button label={t('cancellation.driver.dismiss')} onPress={dismissRide} />
    </ModalSheet>
  );
}
