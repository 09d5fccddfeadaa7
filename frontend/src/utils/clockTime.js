import { convertIndicDigits } from './digits';
import { formatTime } from './format';

const CLOCK_TIME = /^(\d{1,2})[:. ]?([0-5]\d)?\s*(?:([ap])\.?m?\.?)?$/i;
const HOURS_PER_DAY = 24;
const HOURS_PER_PERIOD = 12;

/** "10 pm", "22", "2200" and "22.00" → "22:00". Returns null unless `text` is a time of day. */
export function parseClockTime(text) {
  const match = CLOCK_TIME.exec(convertIndicDigits(text).trim());
  if (!match) {
    return null;
  }
  const [, hourText, minuteText = '00', period] = match;
  const hour = convertToDayHour(Number(hourText), period?.toLowerCase());
  return hour === null ? null : `${String(hour).padStart(2, '0')}:${minuteText}`;
}

function convertToDayHour(hour, period) {
  if (!period) {
    return hour <= HOURS_PER_DAY ? hour % HOURS_PER_DAY : null;
  }
  if (hour < 1 || hour > HOURS_PER_PERIOD) {
    return null;
  }
  return (hour % HOURS_PER_PERIOD) + (period === 'p' ? HOURS_PER_PERIOD : 0);
}

/** "22:00" → "10:00 pm". */
export function formatClockTime(clockTime) {
  // Without an offset, the string is parsed in the time zone in which it is formatted.
  return formatTime(new Date(`2000-01-01T${clockTime}`));
}
