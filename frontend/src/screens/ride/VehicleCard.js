import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Plate } from '../../components/ride/Plate';
import { Card, Text, VehicleImage } from '../../components/ui';
import { sizes, spacing } from '../../theme';
import { formatVehicle } from '../../utils/format';

/** The plate moves below the model when both do not fit on one line. */
export function VehicleCard({ vehicle: { type, model, colour, seats, plate } }) {
  const { t } = useTranslation();
  return (
    <Card accessible style={styles.card}>
      <VehicleImage rideType={type} width={sizes.vehicleThumbnail} />
      <View style={styles.details}>
        <View style={styles.texts}>
          <Text variant="label">{formatVehicle(model, colour)}</Text>
          <Text variant="bodySmall" color="textSecondary">
            {t('driver.vehicleSummary', { type: t(`common.rideType.${type}`), seats })}
          </Text>
        </View>
        <Plate isCompact plate={plate} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: spacing.md },
  details: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.xs,
  },
  texts: { flexGrow: 1, flexShrink: 1, gap: spacing.xxs },
});
