import { StyleSheet, View } from 'react-native';

import { colors, radii, sizes, spacing } from '../../theme';
import { fieldStyles } from './controls/fieldStyles';
import { Touchable } from './controls/Touchable';

export function Card({ isSelected = false, isMuted = false, style, ...containerProps }) {
  const Container = containerProps.onPress ? Touchable : View;
  return (
    <Container
      style={[styles.card, isMuted && styles.muted, style, isSelected && fieldStyles.active]}
      {...containerProps}
    />
  );
}

const styles = StyleSheet.create({
  card: {
    padding: spacing.lg,
    borderRadius: radii.control,
    borderWidth: sizes.border,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  muted: { borderColor: colors.surfaceMuted, backgroundColor: colors.surfaceMuted },
});
