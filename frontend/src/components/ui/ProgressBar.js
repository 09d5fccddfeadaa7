import { StyleSheet, View } from 'react-native';

import { colors, radii, sizes } from '../../theme';

/** `progress` is clamped to the range 0 to 1. `label` is read by screen readers. */
export function ProgressBar({ progress, label, style }) {
  const percentage = Math.round(Math.min(1, Math.max(0, progress)) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percentage}
      style={[styles.track, style]}
    >
      <View style={[styles.fill, { width: `${percentage}%` }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: sizes.progressBar, borderRadius: radii.pill, backgroundColor: colors.border },
  fill: { height: sizes.progressBar, borderRadius: radii.pill, backgroundColor: colors.accent },
});
