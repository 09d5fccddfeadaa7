import { StyleSheet, View } from 'react-native';

import { ShareTripButton } from '../../../screens/shared/ShareTripButton';
import { DriverCancelButton } from './DriverCancelButton';

export function SecondaryActions({ ride }) {
  return (
    <View style={styles.row}>
      <ShareTripButton isCompact variant="text" rideId={ride.id} />
      <DriverCancelButton ride={ride} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-evenly' },
});
