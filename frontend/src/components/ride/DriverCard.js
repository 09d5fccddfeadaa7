import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { sizes, spacing } from '../../theme';
import { formatVehicle } from '../../utils/format';
import { Avatar } from '../ui/Avatar';
import { Card } from '../ui/Card';
import { Divider } from '../ui/Divider';
import { Text } from '../ui/Text';
import { DriverVerification } from './DriverVerification';
import { Plate } from './Plate';
import { StarScore } from './StarScore';
import { VehicleIdentity } from './VehicleIdentity';

/**
 * Everything that the passenger checks at the pickup: face, name, plate and vehicle. `isCompact`
 * puts the photo and the plate in the first row, so that both stay visible when the card overflows.
 */
export function DriverCard({ driver, photo, rideType, isCompact }) {
  const { t } = useTranslation();
  const vehicle = formatVehicle(driver.vehicleModel, driver.vehicleColour);
  const description = `${vehicle} · ${t(`common.rideType.${rideType}`)}`;

  if (isCompact) {
    return (
      <Card style={styles.compactCard}>
        <View style={[styles.row, styles.compactRow]}>
          <Avatar name={driver.name} source={photo} size={sizes.avatarMedium} />
          <View style={styles.vehicle}>
            <Plate plate={driver.plate} />
            <Text variant="bodySmall" color="textSecondary">
              {description}
            </Text>
          </View>
        </View>
        <Divider />
        <DriverDetails driver={driver} />
      </Card>
    );
  }
  return (
    <Card style={styles.card}>
      <View style={styles.row}>
        <Avatar name={driver.name} source={photo} size={sizes.avatarMedium} />
        <DriverDetails driver={driver} style={styles.fill} />
      </View>
      <Divider />
      <VehicleIdentity plate={driver.plate} description={description} rideType={rideType} />
    </Card>
  );
}

function DriverDetails({ driver, style }) {
  return (
    <View style={[styles.details, style]}>
      <View style={styles.nameRow}>
        <Text variant="heading" numberOfLines={2} style={styles.fill}>
          {driver.name}
        </Text>
        {driver.ratingAvg !== null && <StarScore score={driver.ratingAvg.toFixed(1)} />}
      </View>
      <DriverVerification driver={driver} />
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  compactCard: { gap: spacing.sm, padding: spacing.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  compactRow: { alignItems: 'flex-start', gap: spacing.sm },
  vehicle: { flex: 1, alignItems: 'flex-start', gap: spacing.xs },
  details: { gap: spacing.xs },
  nameRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  fill: { flex: 1, minWidth: 0 },
});
