import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '../../../components/ui';
import { SheetButton } from '../../../components/ui/layout/SheetButton';
import { useCountdown } from '../../../hooks/common/useServerClock';
import { useCancelRide } from '../../../hooks/ride/useCancellation';

export function NoWomanTravellerButton({ ride }) {
  const { t } = useTranslation();
  return (
    <SheetButton
      variant="secondary"
      icon="user-x"
      label={t('cancellation.noWomanTraveller.action')}
      renderSheet={(closeSheet) => <NoWomanTravellerSheet ride={ride} onClose={closeSheet} />}
    />
  );
}

function NoWomanTravellerSheet({ ride, onClose }) {
  const { t } = useTranslation();
  const { cancelRide, isCancelling, errorMessage } = useCancelRide(ride.id);
  const isBeforeBookedTime = useCountdown(ride.pickupAt) > 0;

  return (
    <ConfirmSheet
      isVisible
      title={t('cancellation.noWomanTraveller.title')}
      message={t('cancellation.noWomanTraveller.message', {
        name: ride.passenger.firstName,
        context: isBeforeBookedTime ? 'early' : undefined,
      })}
      errorMessage={errorMessage}
      confirmLabel={t('cancellation.confirm')}
      cancelLabel={t('cancellation.noWomanTraveller.keep')}
      isLoading={isCancelling}
      onConfirm={() => cancelRide({ reason: 'no_woman_traveller' })}
      onCancel={onClose}
    />
  );
}
