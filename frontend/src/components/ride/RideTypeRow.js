import { StyleSheet, View } from 'react-native';

import { sizes, spacing } from '../../theme';
import { formatRupees } from '../../utils/format';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { VehicleImage } from '../ui/VehicleImage';

/** A ride type with its fare. */
export function RideTypeRow({ rideType, title, subtitle, fare, hasChevron = false }) {
  return (
    <View style={styles.row}>
      <VehicleImage rideType={rideType} width={sizes.vehicleImageSmall} />
      <View style={styles.texts}>
        <Text variant="label">{title}</Text>
        <Text variant="bodySmall" color="textSecondary">
          {subtitle}
        </Text>
      </View>
      <Text variant="heading">{formatRupees(fare)}</Text>
      {hasChevron && <Icon name="chevron-right" color="textMuted" />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  texts: { flex: 1, marginLeft: spacing.xs },
});
