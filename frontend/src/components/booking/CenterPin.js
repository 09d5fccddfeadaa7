import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';

import pinImage from '../../../assets/images/pickup-pin.png';
import { colors, radii, sizes, spacing } from '../../theme';
import { MapLabel } from '../map/MapLabel';

/** A fixed pin whose tip marks the centre of the map area above `bottomInset`. */
export function CenterPin({ label, bottomInset }) {
  return (
    <View style={[StyleSheet.absoluteFill, styles.overlay, { bottom: bottomInset }]}>
      <View style={styles.halo} />
      <View style={styles.pin}>
        <MapLabel isDark text={label} />
        <Image alt="" source={pinImage} style={styles.image} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: { alignItems: 'center', justifyContent: 'center', pointerEvents: 'none' },
  halo: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    borderRadius: radii.pill,
    borderWidth: sizes.border,
    borderColor: colors.accentRing,
    backgroundColor: colors.accentHalo,
  },
  pin: { position: 'absolute', bottom: '50%', alignItems: 'center', gap: spacing.sm },
  image: { width: sizes.pinWidth, height: sizes.pinHeight },
});
