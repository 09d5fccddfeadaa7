import { StyleSheet } from 'react-native';

import { colors, radii, shadows, sizes } from '../../../theme';
import { CountBadge } from '../CountBadge';
import { Icon } from '../Icon';
import { Touchable } from './Touchable';

/** `label` is read by screen readers. `isFloating` is the raised style for use over a map. */
export function IconButton({
  icon,
  label,
  badgeCount = 0,
  isFloating = false,
  style,
  ...touchableProps
}) {
  return (
    <Touchable
      aria-label={label}
      style={[styles.button, isFloating && styles.floating, style]}
      {...touchableProps}
    >
      <Icon name={icon} />
      <CountBadge count={badgeCount} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.surfaceMuted,
  },
  floating: { backgroundColor: colors.surface, ...shadows.floating },
});
