import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { sizes, spacing } from '../../theme';
import { formatVehicle } from '../../utils/format';
import { getFirstName } from '../../utils/personName';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { StarScore } from './StarScore';

/** Returns "Looking for a driver", or names the driver who has reserved a scheduled ride. */
export function formatDriverStatus({ driver, guest }, t) {
  if (!driver) {
    return t('upcoming.status.open.title');
  }
  return guest
    ? t('upcoming.status.reserved.guestTitle', {
        name: driver.name,
        guest: getFirstName(guest.name),
      })
    : t('upcoming.status.reserved.title', { name: driver.name });
}

/** The status line of a card, with the driver's vehicle model and rating once there is a driver. */
export function DriverStatus({ scheduledRide }) {
  const { t } = useTranslation();
  const { driver } = scheduledRide;
  const color = driver ? 'accent' : 'textSecondary';
  return (
    <View style={styles.status}>
      <View style={styles.group}>
        <Icon name={driver ? 'check-decagram' : 'search'} size={sizes.iconSmall} color={color} />
        <Text variant="bodySmallStrong" color={color} style={styles.title}>
          {formatDriverStatus(scheduledRide, t)}
        </Text>
      </View>
      {driver && <DriverSummary driver={driver} />}
    </View>
  );
}

/** The vehicle model and the rating, which a driver without rated rides lacks. */
export function DriverSummary({ driver: { vehicleModel, vehicleColour, ratingAvg } }) {
  return (
    <View style={styles.group}>
      <Text variant="bodySmall" color="textSecondary" numberOfLines={1} style={styles.title}>
        {formatVehicle(vehicleModel, vehicleColour)}
      </Text>
      {ratingAvg !== null && <StarScore score={ratingAvg.toFixed(1)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  status: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
    rowGap: spacing.xxs,
  },
  group: { maxWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  title: { flexShrink: 1 },
});
