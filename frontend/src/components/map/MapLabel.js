import { StyleSheet, View } from 'react-native';

import {
  colors,
  mapSizes,
  MAX_FIXED_FONT_SCALE,
  radii,
  shadows,
  sizes,
  spacing,
} from '../../theme';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';

function Segment({ text, icon, isDark, style }) {
  const color = isDark ? 'textInverse' : 'textPrimary';
  return (
    <View style={[styles.segment, isDark && styles.darkSegment, style]}>
      {icon && <Icon name={icon} size={sizes.iconTiny} color={color} />}
      <Text
        variant="bodySmallStrong"
        color={color}
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_FIXED_FONT_SCALE}
        style={styles.shrinkable}
      >
        {text}
      </Text>
    </View>
  );
}

/** A caption on the map. `badge` is a dark prefix, such as a duration, and is never truncated. */
export function MapLabel({ text, badge, icon, isDark = false }) {
  return (
    <View style={[styles.label, !badge && !icon && !isDark && styles.addressLabel]}>
      {badge ? <Segment text={badge} isDark /> : null}
      <Segment text={text} icon={icon} isDark={isDark} style={styles.shrinkable} />
    </View>
  );
}

const styles = StyleSheet.create({
  label: {
    flexDirection: 'row',
    maxWidth: mapSizes.markerFrameWidth - spacing.lg,
    borderRadius: radii.plate,
    backgroundColor: colors.surface,
    overflow: 'hidden',
    ...shadows.floating,
  },
  addressLabel: { maxWidth: mapSizes.labelMaxWidth },
  segment: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    height: mapSizes.labelHeight,
    paddingHorizontal: spacing.sm + spacing.xxs,
  },
  darkSegment: { backgroundColor: colors.surfaceInverse },
  shrinkable: { flexShrink: 1 },
});
