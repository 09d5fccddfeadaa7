import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { colors, radii, sizes, spacing } from '../../theme';
import { Touchable } from '../ui/controls/Touchable';
import { CountBadge } from '../ui/CountBadge';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';

/** Divides its width equally among its RowAction children. */
export function ActionRow({ children }) {
  return <View style={styles.row}>{children}</View>;
}

export function RowAction({ icon, label, badgeCount = 0, isLoading = false, ...touchableProps }) {
  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      disabled={isLoading}
      {...touchableProps}
      style={styles.action}
    >
      <View style={styles.circle}>
        {isLoading ? (
          <ActivityIndicator aria-hidden color={colors.textPrimary} />
        ) : (
          <Icon name={icon} />
        )}
        <CountBadge count={badgeCount} />
      </View>
      <Text variant="captionStrong" align="center">
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  action: { flex: 1, alignItems: 'center', gap: spacing.xs },
  circle: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.surfaceMuted,
  },
});
