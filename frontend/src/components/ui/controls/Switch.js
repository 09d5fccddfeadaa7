import { StyleSheet, View } from 'react-native';
import Animated, { LinearTransition } from 'react-native-reanimated';

import { colors, motion, radii, sizes, spacing } from '../../../theme';
import { Touchable } from './Touchable';

/** `label` is read by screen readers only. */
export function Switch({ label, value, onValueChange, disabled = false }) {
  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={value}
      disabled={disabled}
      onPress={() => onValueChange(!value)}
      style={styles.target}
    >
      <View style={[styles.track, value && styles.checkedTrack, disabled && styles.disabledTrack]}>
        <Animated.View layout={LinearTransition.duration(motion.pressMs)} style={styles.thumb} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: sizes.touchTarget, justifyContent: 'center' },
  track: {
    width: sizes.switchWidth,
    padding: spacing.xxs,
    borderRadius: radii.pill,
    backgroundColor: colors.borderInput,
  },
  checkedTrack: { alignItems: 'flex-end', backgroundColor: colors.success },
  disabledTrack: { backgroundColor: colors.borderStrong },
  thumb: {
    width: sizes.switchThumb,
    height: sizes.switchThumb,
    borderRadius: radii.pill,
    backgroundColor: colors.surface,
  },
});
