import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { RowAction } from '../../../components/ride/ActionRow';
import { Notice } from '../../../components/ui';
import { SheetButton } from '../../../components/ui/layout/SheetButton';
import { usePassengerCancellation } from '../../../hooks/ride/useCancellation';
import { formatRupees } from '../../../utils/format';
import { getFirstName } from '../../../utils/personName';
import { CancellationSheet } from '../../ride/CancellationSheet';
import { CancellationFeeCard } from './CancellationFeeCard';

const PICKUP_REASONS = ['different_driver', 'changed_plans', 'long_wait', 'wrong_pickup', 'other'];
const TRIP_REASONS = ['changed_plans', 'other'];

export function CancelRideButton({ ride }) {
  const { t } = useTranslation();
  return (
    <SheetButton
      ButtonComponent={RowAction}
      icon="x"
      label={t('cancellation.shortAction')}
      aria-label={t('cancellation.action')}
      renderSheet={(closeSheet) => <PassengerCancellationSheet ride={ride} onClose={closeSheet} />}
    />
  );
}

/** The reason is optional, so that it never delays a cancellation. */
function PassengerCancellationSheet({ ride, onClose }) {
  const { t } = useTranslation();
  const [reason, setReason] = useState(null);
  const { fee, isFeeEstimated, cancelRide, isCancelling, errorMessage } = usePassengerCancellation(
    ride,
    reason,
  );
  const isInTrip = ride.status === 'in_trip';
  const name = getFirstName(ride.driver.name);
  const confirmLabel =
    fee > 0
      ? t('cancellation.passenger.confirmWithFee', { fee: formatRupees(fee) })
      : t('cancellation.confirm');

  return (
    <CancellationSheet
      userRole="passenger"
      title={t(isInTrip ? 'cancellation.tripTitle' : 'cancellation.title')}
      reasons={isInTrip ? TRIP_REASONS : PICKUP_REASONS}
      selectedReason={reason}
      onSelectReason={setReason}
      errorMessage={errorMessage}
      confirmation={{
        label: confirmLabel,
        isLoading: isCancelling,
        onPress: cancelRide,
      }}
      onClose={onClose}
    >
      {fee > 0 ? (
        <CancellationFeeCard
          fee={fee}
          isEstimated={isFeeEstimated}
          message={t(`cancellation.passenger.feeMessage.${ride.status}`, { name })}
        />
      ) : (
        <Notice tone="success" icon="check-circle" message={t('cancellation.passenger.free')} />
      )}
      {reason === 'different_driver' && (
        <Notice tone="accent" icon="shield" message={t('cancellation.passenger.differentDriver')} />
      )}
      {isInTrip && <Notice icon="shield" message={t('cancellation.passenger.stopSafely')} />}
    </CancellationSheet>
  );
}
