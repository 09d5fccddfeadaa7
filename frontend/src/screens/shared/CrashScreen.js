import { useTranslation } from 'react-i18next';

import { ErrorState, Logo, Screen } from '../../components';
import { RideCode } from '../../components/ride/RideCode';
import { useCurrentRide } from '../../hooks/useCurrentRide';
import { CurrentRideSosButton } from '../safety/SosButton';
import { EmergencyCallButton } from '../support/EmergencyCallButton';

const PICKUP_STATUSES = ['matched', 'arriving', 'arrived'];

/** Replaces a screen that failed to render. It reads little of the ride, which may be the cause. */
export function CrashScreen({ onRetry }) {
  const { t } = useTranslation();
  const ride = useCurrentRide();

  return (
    <Screen
      headerContent={<Logo />}
      headerRight={<CurrentRideSosButton />}
      footer={<EmergencyCallButton />}
    >
      {PICKUP_STATUSES.includes(ride?.status) && ride.code && <RideCode code={ride.code} />}
      <ErrorState
        title={t('common.crash.title')}
        message={t('common.crash.message')}
        onRetry={onRetry}
      />
    </Screen>
  );
}
