import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Plate } from '../../components/ride/Plate';
import { Card, VehicleImage } from '../../components/ui';
import { WrappingRow } from '../../components/ui/WrappingRow';
import { sizes, spacing } from '../../theme';
import { formatVehicle } from '../../utils/format';

/** The plate moves below the model when both do not fit on one line. */
export function VehicleCard({ vehicle: { type, model, colour, seats, plate } }) {
  const { t } = useTranslation();
  return (
    <Card accessible style={styles.card}>
      <WrappingRow
        leading={<VehicleImage rideType={type} width={sizes.vehicleThumbnail} />}
        title={formatVehicle(model, colour)}
        subtitle={t('driver.vehicleSummary', { type: t(`common.rideType.${type}`), seats })}
        trailing={<Plate isCompact plate={plate} />}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.md },
});
