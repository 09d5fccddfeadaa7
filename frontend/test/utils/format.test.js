import {
  formatCountdown,
  formatDate,
  formatDistance,
  formatDuration,
  formatPlate,
  formatRupees,
  formatTime,
  getInitials,
} from '../../src/utils/format';

it.each([
  [0, '₹0'],
  [125, '₹125'],
  [84.5, '₹84.50'],
  [123456, '₹1,23,456'],
  [-12, '−₹12'],
])('formats %d rupees as %s', (amount, expected) => {
  expect(formatRupees(amount)).toBe(expected);
});

it.each([
  [447, '450 m'],
  [996, '1.0 km'],
  [6540, '6.5 km'],
])('formats %d metres as %s', (distanceM, expected) => {
  expect(formatDistance(distanceM)).toBe(expected);
});

it.each([
  [0, '1 min'],
  [1620, '27 min'],
  [3590, '1 h'],
  [4500, '1 h 15 min'],
])('formats a duration of %d seconds as %s', (durationS, expected) => {
  expect(formatDuration(durationS)).toBe(expected);
});

it.each([
  [-3, '0:00'],
  [7, '0:07'],
  [119.2, '2:00'],
])('formats a countdown of %d seconds as %s', (durationS, expected) => {
  expect(formatCountdown(durationS)).toBe(expected);
});

it('formats a time on the 12-hour clock', () => {
  expect(formatTime('2027-01-10T20:47:00')).toBe('8:47 pm');
});

it('formats a date with its weekday', () => {
  expect(formatDate('2027-01-10T20:47:00')).toBe('Sun 10 Jan');
});

it.each([
  ['KA03MX4821', 'KA 03 MX 4821'],
  ['22BH1234AA', '22 BH 1234 AA'],
])('formats the plate %s as %s', (plate, expected) => {
  expect(formatPlate(plate)).toBe(expected);
});

it.each([
  ['ananya', 'A'],
  ['Ananya Devi Rao', 'AR'],
  ['अनन्या राव', 'अर'],
])('abbreviates %s as %s', (name, expected) => {
  expect(getInitials(name)).toBe(expected);
});
