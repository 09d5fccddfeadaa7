import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ConfirmSheet, Text } from '../../components';
import { useArrival } from '../../hooks/useArrival';
import { useOwnPosition } from '../../hooks/useOwnPosition';
import { useRouteProgress } from '../../hooks/useRouteProgress';
import { spacing } from '../../theme';
import { formatDistance, formatRouteSummary } from '../../utils/format';
import { DrivingLayout } from './ride/DrivingLayout';

export function PickupScreen({ ride }) {
  const { t } = useTranslation();
  const position = useOwnPosition();
  const progress = useRouteProgress(ride, position);
  const arrival = useArrival(ride.id);
  const { unconfirmedDistanceM, isSaving, errorMessage } = arrival;
  const isConfirming = unconfirmedDistanceM !== null;

  return (
    <>
      <DrivingLayout
        ride={ride}
        position={position}
        progress={progress}
        destination={ride.pickup}
        action={{
          label: t('driver.pickup.arrived'),
          isLoading: isSaving,
          onPress: arrival.reportArrival,
        }}
        errorMessage={isConfirming ? null : errorMessage}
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
      {isConfirming && (
        <ConfirmSheet
          isVisible
          title={t('driver.pickup.distantTitle')}
          message={t('driver.pickup.distantMessage', {
            distance: formatDistance(unconfirmedDistanceM),
            name: ride.passenger.firstName,
          })}
          confirmLabel={t('driver.pickup.distantConfirm')}
          cancelLabel={t('driver.pickup.continue')}
          isLoading={isSaving}
          errorMessage={errorMessage}
          onConfirm={arrival.confirmDistantArrival}
          onCancel={arrival.continueDriving}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  summary: { gap: spacing.xs },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  title: { flex: 1 },
});
