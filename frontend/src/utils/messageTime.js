import { isSameDay } from 'date-fns/isSameDay';

import { formatDate, formatTime } from './format';

/** "8:47 pm" on the day of `now`, otherwise "Sun 10 Jan". */
export function formatTimeOrDate(time, now) {
  return isSameDay(time, now) ? formatTime(time) : formatDate(time);
}

/** "Sun 10 Jan, 8:47 pm". */
export function formatDateAndTime(time) {
  return `${formatDate(time)}, ${formatTime(time)}`;
}
