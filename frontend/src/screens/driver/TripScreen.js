import { useTranslation } from 'react-i18next';

import { TripProgress } from '../../components/ride/TripProgress';
import { useOwnProgress } from '../../hooks/useOwnProgress';
import { useServerNow } from '../../hooks/useServerNow';
import { useTripCompletion } from '../../hooks/useTripCompletion';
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
        label: t('driver.trip.end'),
        isLoading: completion.isEnding,
        errorMessage: completion.errorMessage,
        onPress: completion.requestTripEnd,
      }}
      confirmation={
        completion.isConfirming && {
          title: t('driver.trip.confirmTitle'),
          message: t('driver.trip.confirmMessage', { destination: ride.drop.label }),
          confirmLabel: t('driver.trip.confirm'),
          onConfirm: completion.endTrip,
          onCancel: completion.continueTrip,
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
