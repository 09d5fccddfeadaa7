import { Text as NativeText } from 'react-native';

import { colors, MAX_FONT_SCALE, typography } from '../theme';

const HEADING_VARIANTS = ['display', 'title'];

/** `variant` is a key of `typography`; `color` is a key of `colors`. */
export function Text({ variant = 'body', color = 'textPrimary', align, style, ...textProps }) {
  return (
    <NativeText
      role={HEADING_VARIANTS.includes(variant) ? 'heading' : undefined}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[typography[variant], { color: colors[color], textAlign: align }, style]}
      {...textProps}
    />
  );
}
