import { isSameMonth } from 'date-fns/isSameMonth';
import { parseISO } from 'date-fns/parseISO';
import { t } from 'i18next';

import { formatDate, formatDateTime } from '../format';

// Days are dates without a time. parseISO reads them as local midnight; new Date would use UTC.

/** "4 to 10 January"; "28 December to 3 January". */
export function formatWeekRange(days) {
  const start = parseISO(days[0].day);
  const end = parseISO(days.at(-1).day);
  return t('earnings.weekRange', {
    start: formatDateTime(start, isSameMonth(start, end) ? 'd' : 'd MMMM'),
    end: formatDateTime(end, 'd MMMM'),
  });
}

/** "2027-01-04" → "Mon". */
export function formatWeekday(day) {
  return formatDateTime(parseISO(day), 'EEE');
}

/** "Today · 8 trips"; "Mon 4 Jan · 1 trip". */
export function formatDaySummary({ day, tripCount }, today) {
  return t('earnings.daySummary', {
    day: day === today ? t('history.group.today') : formatDate(parseISO(day)),
    count: tripCount,
  });
}

/** The party that a week's `balance` is due to. */
export function getCreditor(balance) {
  if (balance === 0) {
    return 'nobody';
  }
  return balance > 0 ? 'driver' : 'operator';
}
