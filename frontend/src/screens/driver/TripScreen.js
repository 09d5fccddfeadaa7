import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '../../components';
import { TripProgress } from '../../components/ride/TripProgress';
import { useOwnPosition } from '../../hooks/useOwnPosition';
import { useRouteProgress } from '../../hooks/useRouteProgress';
import { useServerNow } from '../../hooks/useServerNow';
import { useTripCompletion } from '../../hooks/useTripCompletion';
import { DrivingLayout } from './ride/DrivingLayout';

const ARRIVAL_TIME_REFRESH_MS = 15_000;

export function TripScreen({ ride }) {
  const { t } = useTranslation();
  const position = useOwnPosition();
  const progress = useRouteProgress(ride, position);
  const now = useServerNow(ARRIVAL_TIME_REFRESH_MS);
  const completion = useTripCompletion(ride);
  const { isConfirming, isEnding, errorMessage } = completion;

  return (
    <>
      <DrivingLayout
        ride={ride}
        position={position}
        progress={progress}
        destination={ride.drop}
        action={{
          label: t('driver.trip.end'),
          isLoading: isEnding,
          onPress: completion.requestTripEnd,
        }}
        errorMessage={isConfirming ? null : errorMessage}
      >
        <TripProgress progress={progress} now={now} destination={ride.drop.label} />
      </DrivingLayout>
      <ConfirmSheet
        isVisible={isConfirming}
        title={t('driver.trip.confirmTitle')}
        message={t('driver.trip.confirmMessage', { destination: ride.drop.label })}
        confirmLabel={t('driver.trip.confirm')}
        cancelLabel={t('driver.trip.continue')}
        isLoading={isEnding}
        errorMessage={errorMessage}
        onConfirm={completion.endTrip}
        onCancel={completion.continueTrip}
      />
    </>
  );
}
