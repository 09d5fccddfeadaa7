import { useEffect, useState } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { colors, motion, radii, sizes, spacing } from '../../../theme';
import { Icon } from '../Icon';
import { Text } from '../Text';
import { startDoubleTapGuard } from './DoubleTapGuard';
import { Touchable } from './Touchable';

const PALETTES = {
  primary: { background: 'surfaceInverse', border: 'transparent', foreground: 'textInverse' },
  secondary: { background: 'surface', border: 'borderStrong', foreground: 'textPrimary' },
  danger: { background: 'danger', border: 'transparent', foreground: 'textInverse' },
  text: { background: 'transparent', border: 'transparent', foreground: 'textPrimary' },
};
const DISABLED_PALETTE = {
  background: 'border',
  border: 'transparent',
  foreground: 'textDisabled',
};

/** Returns true for `motion.pressGuardMs` after mounting and after each change of `name`. */
function useIsNewName(name) {
  const [enabledName, setEnabledName] = useState(null);

  useEffect(() => {
    const timer = setTimeout(() => setEnabledName(name), motion.pressGuardMs);
    return () => clearTimeout(timer);
  }, [name]);

  return name !== enabledName;
}

/**
 * A button that has just appeared or changed its label is disabled without looking so, because the
 * second tap of a double tap would land on it. `isEmergency` removes that guard.
 * While `isLoading` is true, the button keeps its label and ignores presses.
 */
export function Button({
  label,
  trailingLabel,
  icon,
  variant = 'primary',
  isCompact = false,
  isLoading = false,
  isEmergency = false,
  disabled = false,
  onPress,
  style,
  ...touchableProps
}) {
  const { background, border, foreground } = disabled ? DISABLED_PALETTE : PALETTES[variant];
  const textVariant = isCompact ? 'label' : 'button';
  const name = trailingLabel ? `${label}, ${trailingLabel}` : label;
  const isGuarded = useIsNewName(name) && !isEmergency;

  function handlePress(event) {
    startDoubleTapGuard();
    onPress?.(event);
  }

  return (
    <Touchable
      aria-label={name}
      aria-busy={isLoading}
      disabled={disabled || isLoading || isGuarded}
      // `disabled` does not cancel a touch that began before the label changed.
      onPress={isGuarded ? undefined : handlePress}
      style={[
        styles.button,
        isCompact && styles.compact,
        { backgroundColor: colors[background], borderColor: colors[border] },
        style,
      ]}
      {...touchableProps}
    >
      {isLoading && <ActivityIndicator aria-hidden color={colors[foreground]} />}
      {icon && !isLoading && <Icon name={icon} color={foreground} />}
      <Text
        variant={textVariant}
        color={foreground}
        style={trailingLabel ? styles.leadingLabel : styles.centeredLabel}
      >
        {label}
      </Text>
      {trailingLabel && (
        <Text variant={textVariant} color={foreground}>
          {trailingLabel}
        </Text>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.sm,
    borderRadius: radii.control,
    borderWidth: sizes.border,
  },
  compact: {
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.compact,
  },
  centeredLabel: { flexShrink: 1, textAlign: 'center' },
  leadingLabel: { flex: 1 },
});
