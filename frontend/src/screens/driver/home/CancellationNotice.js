import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, ModalSheet, Text } from '../../../components';
import { useCurrentRide } from '../../../hooks/useCurrentRide';
import { useHaptics } from '../../../hooks/useHaptics';
import { dismissRide } from '../../../stores/rideStore';

/** Stays until it is dismissed: a driver in her navigation app would miss a toast. */
export function CancellationNotice() {
  const ride = useCurrentRide();
  return ride?.status === 'cancelled' && <CancellationSheet ride={ride} />;
}

function CancellationSheet({ ride }) {
  const { t } = useTranslation();
  const haptics = useHaptics();
  const title =
    ride.cancelledBy === 'passenger'
      ? t('driver.cancelled.byPassenger', { name: ride.passenger.firstName })
      : t('driver.cancelled.title');

  useEffect(() => {
    haptics.playAlert();
  }, [haptics]);

  return (
    <ModalSheet isVisible title={title} onClose={dismissRide}>
      <Text color="textSecondary">{t('driver.cancelled.message', { area: ride.pickup.area })}</Text>
      <Button label={t('driver.cancelled.dismiss')} onPress={dismissRide} />
    </ModalSheet>
  );
}
