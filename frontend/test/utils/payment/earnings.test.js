import { formatWeekRange } from '../../../src/utils/payment/earnings';

describe('formatWeekRange', () => {
  it.each([
    ['2027-01-04', '2027-01-10', '4 to 10 January'],
    ['2026-12-28', '2027-01-03', '28 December to 3 January'],
  ])('formats %s to %s', (start, end, expected) => {
    expect(formatWeekRange([{ day: start }, { day: end }])).toBe(expected);
  });
});
