import { StyleSheet, View } from 'react-native';

import { sizes, spacing } from '../../theme';
import { Text } from '../Text';
import { VehicleImage } from '../VehicleImage';
import { Plate } from './Plate';

export function VehicleIdentity({ plate, description, rideType }) {
  return (
    <View style={styles.row}>
      <View style={styles.vehicle}>
        <Plate plate={plate} />
        <Text variant="bodySmall" color="textSecondary">
          {description}
        </Text>
      </View>
      <View style={styles.image}>
        <VehicleImage rideType={rideType} width="100%" />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  // The image takes what the plate leaves, so that large text never truncates the plate.
  image: { flex: 1, maxWidth: sizes.vehicleImageLarge, marginLeft: 'auto' },
  vehicle: { maxWidth: '80%', alignItems: 'flex-start', gap: spacing.xs },
});
