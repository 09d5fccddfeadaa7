import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { colors, radii, sizes, spacing } from '../../theme';
import { formatDistance, formatRupees, preventWrapping } from '../../utils/format';
import { Badge } from '../ui/Badge';
import { Card } from '../ui/Card';
import { Text } from '../ui/Text';
import { VehicleImage } from '../ui/VehicleImage';
import { RidePaymentBadge } from './RidePaymentBadge';

function describeRide({ status, fee, drivenDistanceM, rideType }, t) {
  if (status === 'completed') {
    return formatDistance(drivenDistanceM);
  }
  return t(fee ? `history.fee.status.${fee.status}` : `common.rideType.${rideType}`);
}

/**
 * `timeLabel` is the ride's date or time, whichever its group's heading does not state. With
 * `isDriver`, the amount excludes a carried fee, which belongs to another ride's driver.
 */
export function HistoryItem({ ride, timeLabel, isDriver, onPress }) {
  const { t } = useTranslation();
  const isCompleted = ride.status === 'completed';
  const completedAmount = isDriver ? ride.finalFare : ride.totalAmount;
  const amount = isCompleted ? completedAmount : ride.fee?.amount;
  const isWaived = ride.fee?.status === 'waived';
  return (
    <Card onPress={onPress} style={styles.card}>
      <View style={styles.thumbnail}>
        <VehicleImage rideType={ride.rideType} width={sizes.vehicleThumbnail} />
      </View>
      <View style={styles.texts}>
        <View style={styles.line}>
          <Text variant="label" numberOfLines={1} style={styles.fill}>
            {ride.drop.label}
          </Text>
          {amount !== undefined && (
            <Text variant="heading" style={isWaived && styles.waivedAmount}>
              {formatRupees(amount)}
            </Text>
          )}
        </View>
        <View style={styles.line}>
          <Text variant="bodySmall" color="textSecondary" style={styles.fill}>
            {`${timeLabel} · ${preventWrapping(describeRide(ride, t))}`}
          </Text>
          {isCompleted && <RidePaymentBadge ride={ride} />}
          {ride.status === 'cancelled' && <Badge label={t('history.cancelled')} />}
        </View>
        {isDriver && isCompleted && ride.carriedFee > 0 && (
          <Text variant="caption" color="textSecondary">
            {t('history.carriedFee', { amount: formatRupees(ride.carriedFee) })}
          </Text>
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: spacing.md },
  thumbnail: {
    height: sizes.control,
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radii.compact,
    backgroundColor: colors.surfaceMuted,
  },
  texts: { flex: 1, gap: spacing.xxs },
  waivedAmount: { textDecorationLine: 'line-through' },
  line: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  fill: { flex: 1 },
});
