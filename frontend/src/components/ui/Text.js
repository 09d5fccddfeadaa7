import { Children } from 'react';
import { Text as NativeText } from 'react-native';

import { colors, getTextStyle, MAX_FONT_SCALE } from '../../theme';

const HEADING_VARIANTS = ['display', 'title'];

/** `variant` is a key of `typography`; `color` is a key of `colors`. */
export function Text({ variant = 'body', color = 'textPrimary', align, style, ...textProps }) {
  const textStyle = getTextStyle(variant, Children.toArray(textProps.children).join(''));
  return (
    <NativeText
      role={HEADING_VARIANTS.includes(variant) ? 'heading' : undefined}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[textStyle, { color: colors[color], textAlign: align }, style]}
      {...textProps}
    />
  );
}
