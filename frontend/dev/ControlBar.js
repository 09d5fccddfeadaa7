import { StyleSheet, View } from 'react-native';

import { Text } from '../src/components/ui';
import { colors, sizes, spacing } from '../src/theme';

/** A strip of development controls above the app. */
export function ControlBar({ label, children }) {
  return (
    <View style={styles.bar}>
      {label && (
        <Text variant="caption" color="textInverseMuted" style={styles.label}>
          {label}
        </Text>
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.xs,
    paddingHorizontal: spacing.md,
    backgroundColor: colors.surfaceInverse,
  },
  label: { flex: 1 },
});
