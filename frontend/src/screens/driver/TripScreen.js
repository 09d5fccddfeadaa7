import { useTranslation } from 'react-i18next';

import { TripProgress } from '../../components/ride/TripProgress';
import { ActionNotice } from '../../components/ui/ActionNotice';
import { useServerNow } from '../../hooks/common/useServerClock';
import { useOwnProgress } from '../../hooks/driver/useOwnPosition';
import { useTripCompletion } from '../../hooks/driver/useTripSteps';
import { formatTime } from '../../utils/format';
import { DrivingLayout } from './ride/DrivingLayout';

const ARRIVAL_TIME_REFRESH_MS = 15_000;

export function TripScreen({ ride }) {
  const { t } = useTranslation();
  const completion = useTripCompletion(ride);

  return (
    <DrivingLayout
      ride={ride}
      destination={ride.drop}
      action={{
        label: t(completion.delayedEnd ? 'driver.trip.ending' : 'driver.trip.end'),
        isLoading: completion.isEnding,
        onPress: completion.requestTripEnd,
      }}
      notice={
        completion.delayedEnd && (
          <ActionNotice
            icon="wifi-off"
            tone="accent"
            message={t('driver.trip.pendingEnd', {
              time: formatTime(completion.delayedEnd.endedAt),
            })}
            actionLabel={t('driver.trip.withdrawEnd')}
            onAction={completion.withdrawEnd}
          />
        )
      }
      confirmation={
        completion.isConfirming && {
          title: t('driver.trip.confirmTitle'),
          message: t('driver.trip.confirmMessage', { destination: ride.drop.label }),
          confirmLabel: t('driver.trip.confirm'),
          onConfirm: completion.endTrip,
          onCancel: completion.closeConfirmation,
        }
      }
    >
      <OwnTripProgress ride={ride} />
    </DrivingLayout>
  );
}

function OwnTripProgress({ ride }) {
  const { progress } = useOwnProgress(ride);
  const now = useServerNow(ARRIVAL_TIME_REFRESH_MS);
  return <TripProgress progress={progress} now={now} destination={ride.drop.label} />;
}
