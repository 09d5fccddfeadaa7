import { StyleSheet, View } from 'react-native';

import { sizes, spacing } from '../../theme';
import { Text } from '../ui/Text';
import { VehicleImage } from '../ui/VehicleImage';
import { Plate } from './Plate';

export function VehicleIdentity({ plate, description, rideType }) {
  return (
    <View style={styles.identity}>
      <View style={styles.row}>
        <Plate plate={plate} />
        <View style={styles.image}>
          <VehicleImage rideType={rideType} width="100%" />
        </View>
      </View>
      <Text variant="bodySmall" color="textSecondary">
        {description}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  identity: { gap: spacing.xs },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  // The image shrinks to the remaining width, so that large text never truncates the plate.
  image: { flex: 1, maxWidth: sizes.vehicleImage, marginLeft: 'auto', marginVertical: -spacing.xs },
});
