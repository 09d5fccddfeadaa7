// One import per weight: the package root would bundle all 18 font files.
import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { Inter_800ExtraBold } from '@expo-google-fonts/inter/800ExtraBold';

export const fontAssets = {
  Inter_400Regular,
  Inter_500Medium,
  Inter_600SemiBold,
  Inter_700Bold,
  Inter_800ExtraBold,
};

// Each weight is its own family, because Android ignores fontWeight for fonts loaded at run time.
export const fonts = {
  regular: 'Inter_400Regular',
  medium: 'Inter_500Medium',
  semiBold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
  extraBold: 'Inter_800ExtraBold',
};

/** Upper bound for the system's text size setting; WCAG 1.4.4 requires 200%. */
export const MAX_FONT_SCALE = 2;

/** Upper bound for text inside a shape of fixed size, such as a code cell or a tab. */
export const MAX_FIXED_FONT_SCALE = 1.3;

const tabularNumerals = { fontVariant: ['tabular-nums'] };

export const typography = {
  amountLarge: { fontFamily: fonts.extraBold, fontSize: 64, lineHeight: 72, letterSpacing: -1.5 },
  amount: { fontFamily: fonts.extraBold, fontSize: 44, lineHeight: 50, letterSpacing: -1 },
  display: { fontFamily: fonts.extraBold, fontSize: 28, lineHeight: 34, letterSpacing: -0.6 },
  title: { fontFamily: fonts.extraBold, fontSize: 22, lineHeight: 28, letterSpacing: -0.4 },
  heading: { fontFamily: fonts.bold, fontSize: 17, lineHeight: 22, letterSpacing: -0.25 },
  button: { fontFamily: fonts.semiBold, fontSize: 16, lineHeight: 20, letterSpacing: -0.1 },
  label: { fontFamily: fonts.semiBold, fontSize: 15, lineHeight: 20, letterSpacing: -0.1 },
  body: { fontFamily: fonts.regular, fontSize: 15, lineHeight: 22 },
  bodySmall: { fontFamily: fonts.regular, fontSize: 13, lineHeight: 18 },
  bodySmallStrong: { fontFamily: fonts.semiBold, fontSize: 13, lineHeight: 18 },
  caption: { fontFamily: fonts.medium, fontSize: 12, lineHeight: 16 },
  captionStrong: { fontFamily: fonts.semiBold, fontSize: 12, lineHeight: 16 },
  fareRow: { fontFamily: fonts.regular, fontSize: 14, lineHeight: 28, ...tabularNumerals },
  fareRowStrong: { fontFamily: fonts.medium, fontSize: 14, lineHeight: 28, ...tabularNumerals },
  plate: { fontFamily: fonts.extraBold, fontSize: 21, lineHeight: 26, letterSpacing: 0 },
  plateCompact: { fontFamily: fonts.extraBold, fontSize: 14, lineHeight: 18, letterSpacing: 0.2 },
  code: { fontFamily: fonts.bold, fontSize: 28, lineHeight: 34, ...tabularNumerals },
  // No lineHeight: it shifts the text of a single-line TextInput on iOS.
  input: { fontFamily: fonts.medium, fontSize: 16 },
};
