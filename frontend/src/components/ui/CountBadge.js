import { StyleSheet, View } from 'react-native';

import { colors, radii, sizes, spacing } from '../../theme';
import { Text } from './Text';

const MAX_COUNT = 99;

/** A count on its parent's top right corner. The parent's label must include it. */
export function CountBadge({ count, style }) {
  if (!count) {
    return null;
  }
  return (
    <View aria-hidden style={[styles.badge, style]}>
      <Text variant="captionStrong" color="textInverse" allowFontScaling={false}>
        {count > MAX_COUNT ? `${MAX_COUNT}+` : count}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    position: 'absolute',
    top: -spacing.xs,
    right: -spacing.xs,
    minWidth: sizes.icon,
    minHeight: sizes.icon,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: colors.accent,
    pointerEvents: 'none',
  },
});
