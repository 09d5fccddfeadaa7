import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Divider, Text } from '../../components/ui';
import { useOwnProgress } from '../../hooks/driver/useOwnPosition';
import { useArrival } from '../../hooks/driver/useTripSteps';
import { spacing } from '../../theme';
import { formatDistance, formatRouteSummary } from '../../utils/format';
import { isPickupNearby } from '../../utils/ride/pickup';
import { BookedTimeNotice } from './ride/BookedTimeNotice';
import { DrivingLayout } from './ride/DrivingLayout';

export function PickupScreen({ ride }) {
  const { t } = useTranslation();
  const arrival = useArrival(ride.id);
  const name = ride.passenger.firstName;

  return (
    <DrivingLayout
      ride={ride}
      destination={ride.pickup}
      action={{
        label: t('driver.pickup.arrived'),
        isLoading: arrival.isSaving,
        errorMessage: arrival.errorMessage,
        onPress: arrival.reportArrival,
      }}
      confirmation={
        arrival.unconfirmedDistanceM !== null && {
          title: t('driver.pickup.distantTitle'),
          message: t('driver.pickup.distantMessage', {
            distance: formatDistance(arrival.unconfirmedDistanceM),
            name,
          }),
          confirmLabel: t('driver.pickup.distantConfirm'),
          onConfirm: arrival.confirmDistantArrival,
          onCancel: arrival.continueDriving,
        }
      }
    >
      <View style={styles.summary}>
        <View style={styles.row}>
          <Text variant="title" style={styles.title}>
            {t('driver.pickup.title', { name })}
          </Text>
          <RemainingRoute ride={ride} />
        </View>
        <Text color="textSecondary" numberOfLines={2}>
          {ride.pickup.label}
        </Text>
        {ride.pickupAt && <BookedTimeNotice pickupAt={ride.pickupAt} />}
      </View>
      <Divider />
    </DrivingLayout>
  );
}

function RemainingRoute({ ride }) {
  const { t } = useTranslation();
  const { remainingDistanceM, remainingDurationS } = useOwnProgress(ride).progress;
  return (
    <Text variant="label" color="accent">
      {isPickupNearby(remainingDistanceM)
        ? t('driver.pickup.nearby')
        : formatRouteSummary(remainingDistanceM, remainingDurationS)}
    </Text>
  );
}

const styles = StyleSheet.create({
  summary: { gap: spacing.xs },
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.md },
  title: { flexGrow: 1, flexShrink: 1 },
});
