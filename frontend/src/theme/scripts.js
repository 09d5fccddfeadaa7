import { NotoSansDevanagari_400Regular } from '@expo-google-fonts/noto-sans-devanagari/400Regular';
import { NotoSansDevanagari_600SemiBold } from '@expo-google-fonts/noto-sans-devanagari/600SemiBold';
import { NotoSansKannada_400Regular } from '@expo-google-fonts/noto-sans-kannada/400Regular';
import { NotoSansKannada_600SemiBold } from '@expo-google-fonts/noto-sans-kannada/600SemiBold';
import { NotoSansKannada_800ExtraBold } from '@expo-google-fonts/noto-sans-kannada/800ExtraBold';

import { fonts, typography } from './typography';

export const scriptFontAssets = {
  NotoSansDevanagari_400Regular,
  NotoSansDevanagari_600SemiBold,
  NotoSansKannada_400Regular,
  NotoSansKannada_600SemiBold,
  NotoSansKannada_800ExtraBold,
};

// A line centres the font's ascent and descent. These fonts have a deep descent, which lifts their
// letters above Inter's by `baselineShiftEm`.
const SCRIPTS = [
  {
    pattern: /[\u0900-\u097F]/,
    regularFont: 'NotoSansDevanagari_400Regular',
    semiBoldFont: 'NotoSansDevanagari_600SemiBold',
    boldFont: 'NotoSansDevanagari_600SemiBold',
    baselineShiftEm: 0.08,
  },
  {
    pattern: /[\u0C80-\u0CFF]/,
    regularFont: 'NotoSansKannada_400Regular',
    semiBoldFont: 'NotoSansKannada_600SemiBold',
    // The lighter weights of this font have only regular Latin letters, as in a driver's name.
    boldFont: 'NotoSansKannada_800ExtraBold',
    baselineShiftEm: 0.2,
  },
];

// Vowel signs and conjuncts extend above and below the Latin line box.
const MIN_LINE_HEIGHT_RATIO = 1.55;
// Words are wider than in English, so titles at their Latin size would take an extra line.
const SCRIPT_FONT_SIZES = { display: 24, title: 20, heading: 16, button: 15, label: 14, body: 14 };

function findScript(text = '') {
  return SCRIPTS.find(({ pattern }) => pattern.test(text));
}

function selectFont(script, latinFont) {
  if (latinFont === fonts.regular || latinFont === fonts.medium) {
    return script.regularFont;
  }
  return latinFont === fonts.semiBold ? script.semiBoldFont : script.boldFont;
}

/**
 * Returns the style of `variant` for the script of `text`. The text selects the font, not the app's
 * language, because a name or a message can be in any script. Other scripts use the system's font.
 */
export function getTextStyle(variant, text) {
  const latinStyle = typography[variant];
  const script = findScript(text);
  if (!script) {
    return latinStyle;
  }
  const fontSize = SCRIPT_FONT_SIZES[variant] ?? latinStyle.fontSize;
  return {
    fontFamily: selectFont(script, latinStyle.fontFamily),
    fontSize,
    lineHeight: Math.max(latinStyle.lineHeight, Math.ceil(fontSize * MIN_LINE_HEIGHT_RATIO)),
    transform: [{ translateY: Math.round(fontSize * script.baselineShiftEm) }],
  };
}

/** Returns the style of an input that shows `text`. */
export function getInputStyle(text, { multiline }) {
  const script = findScript(text);
  if (!script) {
    return typography.input;
  }
  const style = { ...typography.input, fontFamily: script.regularFont };
  // A single line is centred between the paddings, so it moves by half of their difference.
  const paddingTop = 2 * Math.round(style.fontSize * script.baselineShiftEm);
  return multiline ? style : { ...style, paddingTop, paddingBottom: 0 };
}
