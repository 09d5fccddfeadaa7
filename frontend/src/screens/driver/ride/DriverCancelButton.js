import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '../../../components/ui';
import { SheetButton } from '../../../components/ui/layout/SheetButton';
import { useCountdown } from '../../../hooks/common/useServerClock';
import { useCancelRide } from '../../../hooks/ride/useCancellation';
import { formatCountdown } from '../../../utils/format';
import { CancellationSheet } from '../../ride/CancellationSheet';

const APPROACH_REASONS = ['felt_unsafe', 'vehicle_problem', 'pickup_unreachable', 'other'];
const REASONS_BY_STATUS = {
  matched: APPROACH_REASONS,
  arriving: APPROACH_REASONS,
  arrived: ['felt_unsafe', 'no_show', 'vehicle_problem', 'other'],
  in_trip: ['felt_unsafe', 'vehicle_problem', 'other'],
};

export function DriverCancelButton({ ride, style }) {
  const { t } = useTranslation();
  return (
    <SheetButton
      isCompact
      variant="text"
      icon="x"
      label={t('cancellation.action')}
      renderSheet={(closeSheet) => <DriverCancellationSheet ride={ride} onClose={closeSheet} />}
      style={style}
    />
  );
}

function getConsequenceKey({ status, reason, isNoShowTooEarly }) {
  if (reason === 'felt_unsafe') {
    return status === 'in_trip' ? 'feltUnsafeInTrip' : 'feltUnsafe';
  }
  if (status === 'in_trip') {
    return 'inTrip';
  }
  if (reason === 'no_show') {
    return isNoShowTooEarly ? 'noShowWait' : 'noShow';
  }
  return 'newSearch';
}

function DriverCancellationSheet({ ride, onClose }) {
  const { t } = useTranslation();
  const { status, noShowAllowedAt, passenger } = ride;
  const [reason, setReason] = useState(null);
  const { cancelRide, isCancelling, errorMessage } = useCancelRide(ride.id);
  const noShowSeconds = useCountdown(noShowAllowedAt);
  const isNoShowTooEarly = reason === 'no_show' && noShowSeconds > 0;
  const consequenceKey = getConsequenceKey({ status, reason, isNoShowTooEarly });

  return (
    <CancellationSheet
      userRole="driver"
      title={t(status === 'in_trip' ? 'cancellation.tripTitle' : 'cancellation.title')}
      reasons={REASONS_BY_STATUS[status]}
      selectedReason={reason}
      onSelectReason={setReason}
      errorMessage={errorMessage}
      confirmation={{
        trailingLabel: isNoShowTooEarly ? formatCountdown(noShowSeconds) : undefined,
        disabled: reason === null || isNoShowTooEarly,
        isLoading: isCancelling,
        onPress: () => cancelRide({ reason }),
      }}
      onClose={onClose}
    >
      <Notice
        icon="info"
        message={t(`cancellation.driver.${consequenceKey}`, { name: passenger.firstName })}
      />
    </CancellationSheet>
  );
}
