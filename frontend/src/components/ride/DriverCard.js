import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { sizes, spacing } from '../../theme';
import { Avatar } from '../ui/Avatar';
import { Badge } from '../ui/Badge';
import { Card } from '../ui/Card';
import { Divider } from '../ui/Divider';
import { Text } from '../ui/Text';
import { StarScore } from './StarScore';
import { VehicleIdentity } from './VehicleIdentity';

/**
 * Everything that the passenger checks at the pickup: face, name, plate and vehicle. `isCompact`
 * puts the plate first, so that it stays visible when the card does not fit.
 */
export function DriverCard({ driver, photo, rideType, isCompact }) {
  const { t } = useTranslation();
  return (
    <Card style={[styles.card, isCompact && styles.compactCard]}>
      <View style={styles.row}>
        <Avatar
          name={driver.name}
          source={photo}
          size={isCompact ? sizes.avatarSmall : sizes.avatarMedium}
        />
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
      <VehicleIdentity
        plate={driver.plate}
        description={`${driver.vehicleModel} · ${t(`common.rideType.${rideType}`)}`}
        rideType={rideType}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  compactCard: { flexDirection: 'column-reverse', gap: spacing.sm, padding: spacing.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  details: { flex: 1, alignItems: 'flex-start', gap: spacing.xs },
  nameRow: { alignSelf: 'stretch', flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  name: { flex: 1, minWidth: 0 },
});
