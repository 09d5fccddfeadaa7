import { getHistoryGroup } from '../../../src/utils/ride/historyGroups';

// Without an offset, these are times in the phone's time zone.
const SUNDAY_NIGHT = Date.parse('2027-01-10T21:20:00');

describe('getHistoryGroup', () => {
  it.each([
    ['2027-01-10T00:00:00', { heading: 'Today', timeLabel: '12:00 am' }],
    ['2027-01-09T23:59:00', { heading: 'Yesterday', timeLabel: '11:59 pm' }],
    ['2027-01-04T08:00:00', { heading: 'Earlier this week', timeLabel: 'Mon 4 Jan' }],
    ['2027-01-03T08:00:00', { heading: 'January 2027', timeLabel: 'Sun 3 Jan' }],
    ['2026-01-10T08:00:00', { heading: 'January 2026', timeLabel: 'Sat 10 Jan' }],
  ])('groups %s as %j', (time, expectedGroup) => {
    expect(getHistoryGroup(time, SUNDAY_NIGHT)).toEqual(expectedGroup);
  });
});
