import { parseAmount } from '../../../src/utils/payment/amount';

describe('parseAmount', () => {
  it.each([
    ['12', 12],
    [' ₹ 12.50 ', 12.5],
    ['१२.५', 12.5],
    ['12,5', 12.5],
    ['0', 0],
    ['₹1,284', 1284],
    ['1,00,000.50', 100_000.5],
    ['Rs. 120/-', 120],
  ])('parses %j as %d', (text, expected) => {
    expect(parseAmount(text)).toBe(expected);
  });

  it.each(['', '-5', '1.234', '0,125', '1e3', 'ten'])('returns null for %j', (text) => {
    expect(parseAmount(text)).toBeNull();
  });
});
