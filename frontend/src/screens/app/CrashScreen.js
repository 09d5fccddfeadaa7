import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Plate } from '../../components/ride/Plate';
import { RideCode } from '../../components/ride/RideCode';
import { EmptyState, Logo, Screen } from '../../components/ui';
import { useCurrentRide } from '../../stores/rideStore';
import { CurrentRideSosButton } from '../safety/SosButton';
import { EmergencyCallButton } from '../support/EmergencyCallButton';

const PICKUP_STATUSES = ['matched', 'arriving', 'arrived'];

/**
 * Replaces a screen that failed to render. It reads few ride fields, since the ride data may have
 * caused the error.
 */
export function CrashScreen({ resetErrorBoundary }) {
  const { t } = useTranslation();
  const ride = useCurrentRide();
  const isCodeNeeded = PICKUP_STATUSES.includes(ride?.status) && Boolean(ride.code);

  return (
    <Screen
      headerContent={<Logo />}
      headerRight={<CurrentRideSosButton />}
      footer={<EmergencyCallButton />}
    >
      {isCodeNeeded && <RideCode code={ride.code} />}
      {isCodeNeeded && ride.driver?.plate && (
        <View style={styles.plate}>
          <Plate plate={ride.driver.plate} />
        </View>
      )}
      <EmptyState
        illustration={isCodeNeeded ? undefined : 'support'}
        title={t('common.crash.title')}
        message={t('common.crash.message')}
        actionLabel={t('common.retry')}
        onAction={resetErrorBoundary}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ plate: { alignItems: 'center' } });
