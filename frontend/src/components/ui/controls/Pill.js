import { StyleSheet } from 'react-native';

import { colors, radii, sizes, spacing } from '../../../theme';
import { Icon } from '../Icon';
import { Text } from '../Text';
import { Touchable } from './Touchable';

const HIT_SLOP = (sizes.touchTarget - sizes.pill) / 2;

export function Pill({ label, icon, isSelected, style, ...touchableProps }) {
  const foreground = isSelected ? 'textInverse' : 'textPrimary';
  return (
    <Touchable
      aria-selected={isSelected}
      hitSlop={HIT_SLOP}
      style={[styles.pill, isSelected && styles.selected, style]}
      {...touchableProps}
    >
      {icon && <Icon name={icon} size={sizes.iconSmall} color={foreground} />}
      <Text variant="bodySmallStrong" color={foreground}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  pill: {
    minHeight: sizes.pill,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.pill,
    backgroundColor: colors.surfaceMuted,
  },
  selected: { backgroundColor: colors.surfaceInverse },
});
