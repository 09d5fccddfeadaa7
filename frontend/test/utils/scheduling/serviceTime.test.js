import {
  convertToLocalTime,
  convertToTimestamp,
  formatPickupTime,
  formatWeekdays,
} from '../../../src/utils/scheduling/serviceTime';

describe('formatPickupTime', () => {
  beforeEach(() => jest.setSystemTime(new Date('2027-01-11T18:00:00Z')));

  it.each([
    ['2027-01-11T18:25:00Z', 'Asia/Kolkata', 'Today, 11:55\u00A0pm'],
    ['2027-01-11T18:30:00Z', 'Asia/Kolkata', 'Tomorrow, 12:00\u00A0am'],
    ['2027-01-13T03:00:00Z', 'Asia/Kolkata', 'Wed 13 Jan, 8:30\u00A0am'],
    ['2027-01-13T03:00:00Z', 'America/New_York', 'Tomorrow, 10:00\u00A0pm'],
    ['2027-01-10T03:00:00Z', 'Asia/Kolkata', 'Sun 10 Jan, 8:30\u00A0am'],
  ])('formats %s in %s as "%s"', (time, timeZone, expectedText) => {
    expect(formatPickupTime(time, timeZone)).toBe(expectedText);
  });
});

describe.each([
  ['2027-01-11T18:30:00Z', 'Asia/Kolkata', { day: '2027-01-12', minuteOfDay: 0 }],
  ['2027-03-14T07:30:00Z', 'America/New_York', { day: '2027-03-14', minuteOfDay: 210 }],
])('%s in %s', (time, timeZone, localTime) => {
  it('converts to the local time', () => {
    expect(convertToLocalTime(time, timeZone)).toEqual(localTime);
  });

  it('converts from the local time', () => {
    expect(convertToTimestamp(localTime, timeZone)).toBe(Date.parse(time));
  });
});

describe('formatWeekdays', () => {
  it.each([
    [[7, 1], 'Every Mon, Sun'],
    [[1, 2, 3, 4, 5], 'Every weekday'],
    [[1, 2, 3, 4, 5, 6, 7], 'Every day'],
  ])('formats %j as "%s"', (weekdays, expectedText) => {
    expect(formatWeekdays(weekdays)).toBe(expectedText);
  });
});
