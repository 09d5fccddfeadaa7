import { addDays } from 'date-fns/addDays';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { parseISO } from 'date-fns/parseISO';
import { t } from 'i18next';

import { formatDate, formatDateTime, formatTime, preventWrapping } from '../format';
import { getServerNow } from '../serverClock';

// Times booked ahead are in the service's time zone, which can differ from the phone's.
// `timeZone` is an IANA name from useTimeZone(); `day` is a calendar date such as "2027-01-11".

const MS_PER_MINUTE = 60_000;
const MINUTES_PER_HOUR = 60;
const FIRST_MONDAY = new Date(2024, 0, 1);

/** ISO weekdays: 1 is Monday. */
export const WEEKDAYS = [1, 2, 3, 4, 5, 6, 7];

// Constructing a formatter is slow on Hermes.
const formattersByTimeZone = new Map();

function getFormatter(timeZone) {
  if (!formattersByTimeZone.has(timeZone)) {
    const date = { year: 'numeric', month: '2-digit', day: '2-digit' };
    const time = { hour: '2-digit', minute: '2-digit', hour12: false };
    const formatter = new Intl.DateTimeFormat('en-US', { timeZone, ...date, ...time });
    formattersByTimeZone.set(timeZone, formatter);
  }
  return formattersByTimeZone.get(timeZone);
}

/** @returns {{day: string, minuteOfDay: number}} The wall-clock time of `time` in `timeZone`. */
export function convertToLocalTime(time, timeZone) {
  const text = getFormatter(timeZone).format(new Date(time));
  const [month, dayOfMonth, year, hour, minute] = text.match(/\d+/g);
  // With `hour12: false`, some engines format midnight as hour 24.
  const minuteOfDay = (Number(hour) % 24) * MINUTES_PER_HOUR + Number(minute);
  return { day: `${year}-${month}-${dayOfMonth}`, minuteOfDay };
}

function parseAsUtc({ day, minuteOfDay }) {
  return Date.parse(day) + minuteOfDay * MS_PER_MINUTE;
}

/** The inverse of convertToLocalTime, in epoch milliseconds. */
export function convertToTimestamp(localTime, timeZone) {
  const getOffsetMs = (time) => parseAsUtc(convertToLocalTime(time, timeZone)) - time;
  const utcTime = parseAsUtc(localTime);
  // The second lookup corrects the offset near a daylight saving transition.
  return utcTime - getOffsetMs(utcTime - getOffsetMs(utcTime));
}

/** "Today", "Tomorrow" or "Wed 13 Jan". */
export function formatServiceDay(time, timeZone) {
  const date = parseISO(convertToLocalTime(time, timeZone).day);
  const today = parseISO(convertToLocalTime(getServerNow(), timeZone).day);
  const relativeDays = [t('scheduling.today'), t('scheduling.tomorrow')];
  return relativeDays[differenceInCalendarDays(date, today)] ?? formatDate(date);
}

/** Returns a Date whose time of day in the phone's time zone is that of `time` in `timeZone`. */
function convertToClockDate(time, timeZone) {
  const clockDate = new Date(FIRST_MONDAY);
  clockDate.setMinutes(convertToLocalTime(time, timeZone).minuteOfDay);
  return clockDate;
}

/** "8:30 am", with a no-break space. */
export function formatServiceTime(time, timeZone) {
  return preventWrapping(formatTime(convertToClockDate(time, timeZone)));
}

/** Applies a date-fns `pattern` of hours and minutes to `time` in `timeZone`. */
export function formatServiceClock(time, timeZone, pattern) {
  return formatDateTime(convertToClockDate(time, timeZone), pattern);
}

export function differsFromPhoneTime(time, timeZone) {
  return formatTime(convertToClockDate(time, timeZone)) !== formatTime(time);
}

/** "Tomorrow, 8:30 am" or "Wed 13 Jan, 8:30 am". */
export function formatPickupTime(time, timeZone) {
  return `${formatServiceDay(time, timeZone)}, ${formatServiceTime(time, timeZone)}`;
}

/** Applies a date-fns `pattern` to an ISO weekday: 1 → "Mon". */
export function formatWeekday(weekday, pattern = 'EEE') {
  return formatDateTime(addDays(FIRST_MONDAY, weekday - 1), pattern);
}

/** [1, 3] → "Every Mon, Wed"; [1, 2, 3, 4, 5] → "Every weekday"; all seven → "Every day". */
export function formatWeekdays(weekdays) {
  const sortedWeekdays = WEEKDAYS.filter((weekday) => weekdays.includes(weekday));
  if (sortedWeekdays.length === WEEKDAYS.length) {
    return t('scheduling.everyDay');
  }
  if (sortedWeekdays.join('') === '12345') {
    return t('scheduling.everyWeekday');
  }
  const days = sortedWeekdays.map((weekday) => formatWeekday(weekday)).join(', ');
  return t('scheduling.everyWeekOn', { days });
}
