import { parseAmount } from '../../src/utils/amount';

describe('parseAmount', () => {
  it.each([
    ['12', 12],
    [' ₹ 12.50 ', 12.5],
    ['१२.५', 12.5],
    ['12,5', 12.5],
    ['0', 0],
  ])('parses %j as %d', (text, expected) => {
    expect(parseAmount(text)).toBe(expected);
  });

  it.each(['', '-5', '1.234', '1,000', '1e3', 'ten'])('returns null for %j', (text) => {
    expect(parseAmount(text)).toBeNull();
  });
});
