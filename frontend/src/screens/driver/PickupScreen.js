import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Text } from '../../components';
import { useArrival } from '../../hooks/useArrival';
import { useOwnPosition } from '../../hooks/useOwnPosition';
import { useRouteProgress } from '../../hooks/useRouteProgress';
import { spacing } from '../../theme';
import { formatRouteSummary } from '../../utils/format';
import { DrivingLayout } from './ride/DrivingLayout';

export function PickupScreen({ ride }) {
  const { t } = useTranslation();
  const position = useOwnPosition();
  const progress = useRouteProgress(ride, position);
  const { confirmArrival, isSaving, errorMessage } = useArrival(ride.id);

  return (
    <DrivingLayout
      ride={ride}
      position={position}
      progress={progress}
      destination={ride.pickup}
      action={{ label: t('driver.pickup.arrived'), isLoading: isSaving, onPress: confirmArrival }}
      errorMessage={errorMessage}
    >
      <View style={styles.summary}>
        <View style={styles.row}>
          <Text variant="title" style={styles.title}>
            {t('driver.pickup.title', { name: ride.passenger.firstName })}
          </Text>
          <Text variant="bodySmallStrong" color="textSecondary">
            {formatRouteSummary(progress.remainingDistanceM, progress.remainingDurationS)}
          </Text>
        </View>
        <Text color="textSecondary" numberOfLines={2}>
          {ride.pickup.label}
        </Text>
      </View>
    </DrivingLayout>
  );
}

const styles = StyleSheet.create({
  summary: { gap: spacing.xs },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  title: { flex: 1 },
});
