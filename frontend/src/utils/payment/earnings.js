import { isSameMonth } from 'date-fns/isSameMonth';
import { parseISO } from 'date-fns/parseISO';
import { t } from 'i18next';

import { formatDate, formatDateTime, formatMonth } from '../format';

// A waiver reverses a credit with a negative entry of the same kind.
const REVERSAL_KINDS = { fee_credited: 'fee_reversed', late_fare: 'fare_reversed' };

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

/** "January 2027". */
export function formatMonthOfDays(days) {
  return formatMonth(parseISO(days[0].day));
}

/** "2027-01-04" → "4 Jan". */
export function formatDayOfMonth(day) {
  return formatDateTime(parseISO(day), 'd MMM');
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

/** The party that `balance` is due to. */
export function getCreditor(balance) {
  if (balance === 0) {
    return 'nobody';
  }
  return balance > 0 ? 'driver' : 'operator';
}

/** Names the debtor of `balance`, worded for a reader with `role` 'driver' or 'ops'. */
export function describeBalance(balance, role) {
  return t(`earnings.balance.${role}.dueTo.${getCreditor(balance)}`);
}

/** The entry's EarningKind, or the reversal of that kind. */
export function getEntryKind({ kind, amount }) {
  return amount < 0 ? (REVERSAL_KINDS[kind] ?? kind) : kind;
}
