import { StyleSheet, View } from 'react-native';

import { colors, radii, sizes } from '../../theme';

/** @param {{type: 'pickup' | 'drop'}} props */
export function StopMarker({ type }) {
  return <View style={[styles.marker, styles[type]]} />;
}

const styles = StyleSheet.create({
  marker: {
    width: sizes.stopMarker,
    height: sizes.stopMarker,
    borderWidth: sizes.stopMarkerStroke,
    backgroundColor: colors.surface,
  },
  pickup: { borderRadius: radii.pill, borderColor: colors.accent },
  drop: { borderRadius: sizes.stopMarkerStroke, borderColor: colors.textPrimary },
});
