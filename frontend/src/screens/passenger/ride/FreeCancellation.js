import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, ConfirmSheet, Text } from '../../../components';
import { useCancelRide } from '../../../hooks/useCancelRide';
import { useCountdown } from '../../../hooks/useCountdown';
import { formatTime, getFirstName } from '../../../utils/format';

/** Offers to cancel until the free period ends. An open confirmation stays, to show a refusal. */
export function FreeCancellation({ ride }) {
  const { t } = useTranslation();
  const isFree = useCountdown(ride.freeCancellationUntil) > 0;
  const { cancelRide, isCancelling, errorMessage, clearError } = useCancelRide(ride.id);
  const [isConfirming, setIsConfirming] = useState(false);

  function closeConfirmation() {
    setIsConfirming(false);
    clearError();
  }

  return (
    <>
      {isFree && (
        <Button
          isCompact
          variant="secondary"
          icon="x"
          label={t('ride.cancellation.action')}
          onPress={() => setIsConfirming(true)}
        />
      )}
      <Text variant="caption" color="textMuted" align="center">
        {isFree
          ? t('ride.cancellation.freeUntil', { time: formatTime(ride.freeCancellationUntil) })
          : t('ride.cancellation.periodEnded')}
      </Text>
      <ConfirmSheet
        isVisible={isConfirming}
        title={t('ride.cancellation.title')}
        message={t('ride.cancellation.message', { name: getFirstName(ride.driver.name) })}
        errorMessage={errorMessage}
        confirmLabel={t('ride.cancellation.confirm')}
        cancelLabel={t('ride.cancellation.keep')}
        isLoading={isCancelling}
        onConfirm={cancelRide}
        onCancel={closeConfirmation}
      />
    </>
  );
}
