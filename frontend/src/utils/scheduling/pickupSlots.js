import { eachDayOfInterval } from 'date-fns/eachDayOfInterval';
import { getISODay } from 'date-fns/getISODay';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';

import { convertToLocalTime, convertToTimestamp } from './serviceTime';

const SLOT_MINUTES = 5;
const SLOT_MS = SLOT_MINUTES * 60_000;
const MINUTES_PER_HOUR = 60;
const MINUTES_PER_DAY = 1440;
// Keeps the earliest slot valid while the passenger completes the booking.
const BOOKING_MARGIN_MS = 5 * 60_000;

/** @typedef {{earliest: number, latest: number, timeZone: string}} SlotRange In epoch ms. */

/** @returns {SlotRange} The first and the last pickup time that can be chosen at `now`. */
export function getSlotRange({ minScheduleLeadS, maxScheduleLeadS, timeZone }, now) {
  return {
    earliest: Math.ceil((now + minScheduleLeadS * 1000 + BOOKING_MARGIN_MS) / SLOT_MS) * SLOT_MS,
    latest: Math.floor((now + maxScheduleLeadS * 1000) / SLOT_MS) * SLOT_MS,
    timeZone,
  };
}

export function clampToRange(time, { earliest, latest }) {
  return Math.min(Math.max(time, earliest), latest);
}

/** Returns the ISO weekday of `time` in `timeZone`. */
export function getWeekday(time, timeZone) {
  return getISODay(parseISO(convertToLocalTime(time, timeZone).day));
}

/** Returns the slots that differ from `time` only in the day, clamped to `range`. */
export function listDaySlots(time, range) {
  const { earliest, latest, timeZone } = range;
  const { minuteOfDay } = convertToLocalTime(time, timeZone);
  const getDate = (limit) => parseISO(convertToLocalTime(limit, timeZone).day);

  return eachDayOfInterval({ start: getDate(earliest), end: getDate(latest) })
    .map((date) => lightFormat(date, 'yyyy-MM-dd'))
    .map((day) => clampToRange(convertToTimestamp({ day, minuteOfDay }, timeZone), range));
}

/** Returns the slots that differ from `time` only in the hour, clamped to `range`. */
export function listHourSlots(time, range) {
  const { minuteOfDay } = convertToLocalTime(time, range.timeZone);
  const minuteOffsetMs = (minuteOfDay % MINUTES_PER_HOUR) * 60_000;
  const lastSlotOffsetMs = MINUTES_PER_HOUR * 60_000 - SLOT_MS;

  return listTimesOfDay(time, range, { from: 0, to: MINUTES_PER_DAY, step: MINUTES_PER_HOUR })
    .filter((start) => start + lastSlotOffsetMs >= range.earliest && start <= range.latest)
    .map((start) => clampToRange(start + minuteOffsetMs, range));
}

/** Returns the slots of `range` in the hour of `time`. */
export function listMinuteSlots(time, range) {
  const { minuteOfDay } = convertToLocalTime(time, range.timeZone);
  const from = minuteOfDay - (minuteOfDay % MINUTES_PER_HOUR);

  return listTimesOfDay(time, range, {
    from,
    to: from + MINUTES_PER_HOUR,
    step: SLOT_MINUTES,
  }).filter((slot) => slot >= range.earliest && slot <= range.latest);
}

/** `from`, `to` (exclusive) and `step` are minutes of the day of `time`. */
function listTimesOfDay(time, { timeZone }, { from, to, step }) {
  const { day } = convertToLocalTime(time, timeZone);
  return Array.from({ length: (to - from) / step }, (_, index) =>
    convertToTimestamp({ day, minuteOfDay: from + index * step }, timeZone),
  );
}
