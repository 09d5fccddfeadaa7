import { getDayPeriod } from '../../src/utils/dayPeriod';

it.each([
  ['01:30', 'evening'],
  ['04:00', 'morning'],
  ['12:00', 'afternoon'],
  ['17:00', 'evening'],
])('counts %s as %s', (time, expected) => {
  expect(getDayPeriod(`2027-01-10T${time}`)).toBe(expected);
});
