import { extractDigits } from '../../src/utils/digits';

it.each([
  ['separators', '48 2-9', '4829'],
  ['Devanagari digits', '०४८९', '0489'],
  ['Kannada digits', '೦೪೮೯', '0489'],
  ['Tamil digits', '௦௪௮௯', '0489'],
  ['Indic letters', 'कोड 12', '12'],
])('extracts ASCII digits from text with %s', (_description, text, expected) => {
  expect(extractDigits(text)).toBe(expected);
});
