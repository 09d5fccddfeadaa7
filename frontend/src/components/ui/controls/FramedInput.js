import { Platform, TextInput } from 'react-native';

import { colors, getInputStyle, MAX_FONT_SCALE } from '../../../theme';
import { fieldStyles } from './fieldStyles';

// Android paints the selection in exactly this colour, so an opaque one would hide the text.
const SELECTION_COLOR = Platform.OS === 'android' ? colors.accentRing : colors.accent;

/** Base of every visible input: the frame, the colours and the font for the script that it shows. */
export function FramedInput({ style, ...inputProps }) {
  const { value, placeholder, multiline } = inputProps;
  const textStyle = getInputStyle(value || placeholder, { multiline });

  return (
    <TextInput
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      placeholderTextColor={colors.textDisabled}
      selectionColor={SELECTION_COLOR}
      selectionHandleColor={colors.accent}
      cursorColor={colors.accent}
      style={[fieldStyles.frame, fieldStyles.text, textStyle, style]}
      {...inputProps}
    />
  );
}
