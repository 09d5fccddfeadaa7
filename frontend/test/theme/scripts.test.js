import { getTextStyle } from '../../src/theme';

describe('getTextStyle', () => {
  it.each([
    ['body', 'Forum Mall', 'Inter_400Regular'],
    ['body', 'आपकी राइड', 'NotoSansDevanagari_400Regular'],
    ['title', 'SOS भेजें', 'NotoSansDevanagari_600SemiBold'],
    ['caption', 'ಸವಾರಿ', 'NotoSansKannada_400Regular'],
    ['label', 'ಸವಾರಿ', 'NotoSansKannada_600SemiBold'],
    ['title', 'Lakshmi ಬಂದಿದ್ದಾರೆ', 'NotoSansKannada_800ExtraBold'],
  ])('sets the %s "%s" in %s', (variant, text, expectedFont) => {
    expect(getTextStyle(variant, text).fontFamily).toBe(expectedFont);
  });

  it('increases the line height for an Indic script', () => {
    expect(getTextStyle('caption', 'ಕನ್ನಡ')).toMatchObject({ fontSize: 12, lineHeight: 19 });
  });

  it('offsets Kannada text downwards to correct the font’s baseline', () => {
    expect(getTextStyle('button', 'ಕನ್ನಡ').transform).toEqual([{ translateY: 3 }]);
  });

  it('omits letter spacing for Devanagari, whose glyphs are joined', () => {
    expect(getTextStyle('display', 'हिन्दी')).not.toHaveProperty('letterSpacing');
  });
});
