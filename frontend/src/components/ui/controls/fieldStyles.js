import { StyleSheet } from 'react-native';

import { colors, radii, sizes, typography } from '../../../theme';

// A thicker state is an inset outline, not a wider border, so that the content does not shift.
function createOutline(color) {
  return {
    borderColor: color,
    outlineColor: color,
    outlineStyle: 'solid',
    outlineWidth: sizes.borderSelected,
    outlineOffset: -sizes.borderSelected,
  };
}

export const fieldStyles = StyleSheet.create({
  frame: {
    borderRadius: radii.control,
    borderWidth: sizes.border,
    borderColor: colors.borderInput,
    backgroundColor: colors.surface,
  },
  text: { ...typography.input, color: colors.textPrimary },
  active: createOutline(colors.textPrimary),
  invalid: createOutline(colors.danger),
});
