import { StyleSheet, View } from 'react-native';

import { colors, radii, sizes, spacing } from '../theme';
import { Text } from './Text';

/** A count on its parent's top right corner. The parent's label must include it. */
export function CountBadge({ count }) {
  if (count === 0) {
    return null;
  }
  return (
    <View aria-hidden style={styles.badge}>
      <Text variant="captionStrong" color="textInverse">
        {count}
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
