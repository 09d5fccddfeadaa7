import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { isSameISOWeek } from 'date-fns/isSameISOWeek';
import { t } from 'i18next';

import { formatDate, formatMonth, formatTime } from '../format';

/**
 * Returns the heading of the History group that `time` belongs to, and the label of `time` under
 * that heading. Days follow the phone's time zone, and weeks start on Monday.
 *
 * @param {string} time ISO 8601
 * @param {number} now Epoch milliseconds.
 * @returns {{heading: string, timeLabel: string}}
 */
export function getHistoryGroup(time, now) {
  const ageDays = differenceInCalendarDays(now, time);
  if (ageDays <= 0) {
    return { heading: t('history.group.today'), timeLabel: formatTime(time) };
  }
  if (ageDays === 1) {
    return { heading: t('history.group.yesterday'), timeLabel: formatTime(time) };
  }
  const heading = isSameISOWeek(now, time) ? t('history.group.thisWeek') : formatMonth(time);
  return { heading, timeLabel: formatDate(time) };
}
