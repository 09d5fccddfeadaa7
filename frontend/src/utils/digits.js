// The Unicode blocks from Devanagari (U+0900) to Malayalam (U+0D7F) are 0x80 code points long,
// and each holds its ten digits from offset 0x66.
const INDIC_CHARACTER = /[\u0900-\u0D7F]/g;
const INDIC_BLOCK_SIZE = 0x80;
const INDIC_ZERO_OFFSET = 0x66;

/** Returns the digits of `text` in ASCII and drops every other character: "४८ 2-೯" → "4829". */
export function extractDigits(text) {
  return convertIndicDigits(text).replace(/\D/g, '');
}

/** "१२.५" → "12.5". */
export function convertIndicDigits(text) {
  return text.replace(INDIC_CHARACTER, convertIndicDigit);
}

function convertIndicDigit(character) {
  const digit = (character.codePointAt(0) % INDIC_BLOCK_SIZE) - INDIC_ZERO_OFFSET;
  return digit >= 0 && digit <= 9 ? String(digit) : character;
}
