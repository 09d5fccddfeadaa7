import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { sizes, spacing } from '../../theme';
import { Avatar } from '../Avatar';
import { Badge } from '../Badge';
import { Card } from '../Card';
import { Divider } from '../Divider';
import { Text } from '../Text';
import { VehicleImage } from '../VehicleImage';
import { Plate } from './Plate';
import { StarScore } from './StarScore';

/** Everything that the passenger checks at the pickup: face, name, plate and vehicle. */
export function DriverCard({ driver, photo, rideType }) {
  const { t } = useTranslation();
  return (
    <Card style={styles.card}>
      <View style={styles.row}>
        <Avatar name={driver.name} source={photo} size={sizes.avatarMedium} />
        <View style={styles.details}>
          <View style={styles.nameRow}>
            <Text variant="heading" numberOfLines={2} style={styles.name}>
              {driver.name}
            </Text>
            {driver.ratingAvg !== null && <StarScore score={driver.ratingAvg.toFixed(1)} />}
          </View>
          <Badge tone="accent" icon="check-decagram" label={t('ride.driver.verified')} />
        </View>
      </View>
      <Divider />
      <View style={styles.row}>
        <View style={styles.vehicle}>
          <Plate plate={driver.plate} />
          <Text variant="bodySmall" color="textSecondary">
            {`${driver.vehicleModel} · ${t(`common.rideType.${rideType}`)}`}
          </Text>
        </View>
        <View style={styles.image}>
          <VehicleImage rideType={rideType} width="100%" />
        </View>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  details: { flex: 1, alignItems: 'flex-start', gap: spacing.xs },
  nameRow: { alignSelf: 'stretch', flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  name: { flex: 1 },
  // The image takes what the plate leaves, so that large text never truncates the plate.
  image: { flex: 1, maxWidth: sizes.vehicleImageLarge, marginLeft: 'auto' },
  vehicle: { flexShrink: 1, alignItems: 'flex-start', gap: spacing.xs },
});
