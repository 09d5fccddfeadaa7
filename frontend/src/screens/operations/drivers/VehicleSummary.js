import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card, Text, VehicleImage } from '../../../components';
import { Plate } from '../../../components/ride/Plate';
import { sizes, spacing } from '../../../theme';

export function VehicleSummary({ vehicle: { type, model, seats, plate } }) {
  const { t } = useTranslation();
  return (
    <Card style={styles.card}>
      <VehicleImage rideType={type} width={sizes.vehicleThumbnail} />
      <View style={styles.texts}>
        <Text variant="label">{t(`common.rideType.${type}`)}</Text>
        <Text variant="bodySmall" color="textSecondary">
          {t('operations.review.vehicle', { model, seats })}
        </Text>
      </View>
      <Plate isCompact plate={plate} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: spacing.md },
  texts: { flex: 1, gap: spacing.xxs },
});
