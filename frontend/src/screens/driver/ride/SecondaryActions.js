import { StyleSheet, View } from 'react-native';

import { spacing } from '../../../theme';
import { ShareTripButton } from '../../safety/ShareTripButton';
import { DriverCancelButton } from './DriverCancelButton';

export function SecondaryActions({ ride }) {
  return (
    <View style={styles.row}>
      <ShareTripButton isCompact variant="text" rideId={ride.id} style={styles.action} />
      <DriverCancelButton ride={ride} style={styles.action} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  action: { flexGrow: 1, flexShrink: 1, paddingHorizontal: spacing.xs },
});
