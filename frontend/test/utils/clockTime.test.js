import { parseClockTime } from '../../src/utils/clockTime';

describe('parseClockTime', () => {
  it.each([
    ['22:00', '22:00'],
    ['22', '22:00'],
    ['22.30', '22:30'],
    ['530', '05:30'],
    [' 10 PM ', '22:00'],
    ['5:30 a.m.', '05:30'],
    ['12 am', '00:00'],
    ['12 pm', '12:00'],
    ['24:00', '00:00'],
    ['२२:००', '22:00'],
  ])('parses "%s" as %s', (text, expectedTime) => {
    expect(parseClockTime(text)).toBe(expectedTime);
  });

  it.each(['', '25', '22:60', '22:5', '13 pm', 'night'])('returns null for "%s"', (text) => {
    expect(parseClockTime(text)).toBeNull();
  });
});
