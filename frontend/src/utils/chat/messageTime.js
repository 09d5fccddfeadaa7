import { isToday } from 'date-fns/isToday';

import { formatDate, formatTime } from '../format';

/** "8:47 pm" today, otherwise "Sun 10 Jan". */
export function formatTimeOrDate(time) {
  return isToday(time) ? formatTime(time) : formatDate(time);
}

/** "Sun 10 Jan, 8:47 pm". */
export function formatDateAndTime(time) {
  return `${formatDate(time)}, ${formatTime(time)}`;
}
