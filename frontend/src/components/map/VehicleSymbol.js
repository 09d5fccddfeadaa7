import { StyleSheet, View } from 'react-native';

import { colors, mapColors, mapSizes } from '../../theme';

/** A car from above. Views, not an image: Android captures a marker before an image has loaded. */
export function VehicleSymbol() {
  return (
    <View style={styles.frame}>
      <View style={styles.mirrors} />
      <View style={styles.body} />
      <View style={styles.windows} />
      <View style={styles.roof} />
      <View style={[styles.headlight, styles.leftHeadlight]} />
      <View style={[styles.headlight, styles.rightHeadlight]} />
    </View>
  );
}

function buildShape({ top, width, height, radius, color }) {
  return { position: 'absolute', top, width, height, borderRadius: radius, backgroundColor: color };
}

const styles = StyleSheet.create({
  frame: { width: mapSizes.vehicleWidth, height: mapSizes.vehicleHeight, alignItems: 'center' },
  mirrors: buildShape({ top: 13, width: 22, height: 3, radius: 1.5, color: colors.accent }),
  body: {
    ...buildShape({ top: 1, width: 18, height: 40, radius: 7, color: colors.accent }),
    borderTopLeftRadius: 9,
    borderTopRightRadius: 9,
    borderWidth: 1,
    borderColor: colors.surface,
  },
  windows: buildShape({ top: 11, width: 12, height: 26, radius: 4, color: colors.textPrimary }),
  roof: buildShape({ top: 19, width: 8, height: 12, radius: 2, color: mapColors.vehicleRoof }),
  headlight: buildShape({ top: 4, width: 4, height: 1.5, radius: 1, color: colors.surface }),
  leftHeadlight: { left: 5.5, transform: [{ rotate: '-40deg' }] },
  rightHeadlight: { right: 5.5, transform: [{ rotate: '40deg' }] },
});
