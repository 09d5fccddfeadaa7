import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { DriverStatus } from '../../components/ride/DriverStatus';
import { Card, Divider, Icon, Text, VehicleImage } from '../../components/ui';
import { useTimeZone } from '../../hooks/common/useConfig';
import { useServerNow } from '../../hooks/common/useServerClock';
import { colors, radii, sizes, spacing } from '../../theme';
import { formatRupees } from '../../utils/format';
import { getFirstName } from '../../utils/personName';
import { formatPickupTime, formatWeekdays } from '../../utils/scheduling/serviceTime';

const DAY_REFRESH_INTERVAL_MS = 60_000;

export function UpcomingRideCard({ scheduledRide }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const timeZone = useTimeZone();
  // Renders again, so that "Tomorrow" becomes "Today" at midnight.
  useServerNow(DAY_REFRESH_INTERVAL_MS);
  const { id, pickupAt, rideType, drop, estimatedFare, carriedFee, series, guest } = scheduledRide;
  const destination = guest
    ? t('upcoming.guestDestination', { guest: getFirstName(guest.name), drop: drop.label })
    : t('upcoming.destination', { drop: drop.label });

  return (
    <Card
      onPress={() => navigation.navigate('UpcomingRide', { scheduledRideId: id })}
      style={styles.card}
    >
      <View style={styles.summary}>
        <View style={styles.thumbnail}>
          <VehicleImage rideType={rideType} width={sizes.vehicleThumbnail} />
        </View>
        <View style={styles.texts}>
          <View style={styles.line}>
            <Text variant="label" style={styles.fill}>
              {formatPickupTime(pickupAt, timeZone)}
            </Text>
            <Text variant="heading">{formatRupees(estimatedFare + carriedFee)}</Text>
          </View>
          <View style={styles.line}>
            <Text variant="bodySmall" color="textSecondary" numberOfLines={1} style={styles.fill}>
              {destination}
            </Text>
            {series && (
              <View accessible role="img" aria-label={formatWeekdays(series.weekdays)}>
                <Icon name="repeat" size={sizes.iconSmall} color="textSecondary" />
              </View>
            )}
          </View>
        </View>
      </View>
      <Divider />
      <DriverStatus scheduledRide={scheduledRide} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, padding: spacing.md },
  summary: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  thumbnail: {
    height: sizes.touchTarget,
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radii.compact,
    backgroundColor: colors.surfaceMuted,
  },
  texts: { flex: 1, gap: spacing.xxs },
  line: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  fill: { flex: 1 },
});
