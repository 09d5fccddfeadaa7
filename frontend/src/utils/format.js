import { format } from 'date-fns/format';
import i18next, { t } from 'i18next';

import { LANGUAGES } from './languages';

const METRES_PER_KILOMETRE = 1000;
const DISTANCE_STEP_M = 10;
const SECONDS_PER_MINUTE = 60;
const MINUTES_PER_HOUR = 60;

/**
 * 123456 → "₹1,23,456"; 84.5 → "₹84.50"; -12 → "−₹12". All three languages group by lakh; en-IN is
 * fixed because the locale data of kn-IN groups by thousand.
 */
export function formatRupees(amount) {
  const fractionDigits = Number.isInteger(amount) ? 0 : 2;
  const digits = Math.abs(amount).toLocaleString('en-IN', {
    minimumFractionDigits: fractionDigits,
    maximumFractionDigits: fractionDigits,
  });
  return amount < 0 ? `−₹${digits}` : `₹${digits}`;
}

/** 447 → "450 m"; 6500 → "6.5 km". */
export function formatDistance(distanceM) {
  const roundedM = Math.round(distanceM / DISTANCE_STEP_M) * DISTANCE_STEP_M;
  if (roundedM < METRES_PER_KILOMETRE) {
    return t('common.units.metres', { value: roundedM });
  }
  return t('common.units.kilometres', { value: (distanceM / METRES_PER_KILOMETRE).toFixed(1) });
}

/** 1620 → "27 min"; 4500 → "1 h 15 min". The shortest result is "1 min". */
export function formatDuration(durationS) {
  const totalMinutes = Math.max(1, Math.round(durationS / SECONDS_PER_MINUTE));
  const hours = Math.floor(totalMinutes / MINUTES_PER_HOUR);
  const minutes = totalMinutes % MINUTES_PER_HOUR;
  if (hours === 0) {
    return t('common.units.minutes', { minutes });
  }
  if (minutes === 0) {
    return t('common.units.hours', { hours });
  }
  return t('common.units.hoursAndMinutes', { hours, minutes });
}

/** (6500, 1620) → "6.5 km · 27 min". */
export function formatRouteSummary(distanceM, durationS) {
  return `${formatDistance(distanceM)} · ${formatDuration(durationS)}`;
}

/** 42 → "0:42". A negative value gives "0:00". */
export function formatCountdown(durationS) {
  const totalSeconds = Math.max(0, Math.ceil(durationS));
  const minutes = Math.floor(totalSeconds / SECONDS_PER_MINUTE);
  const seconds = String(totalSeconds % SECONDS_PER_MINUTE).padStart(2, '0');
  return `${minutes}:${seconds}`;
}

/** Applies a date-fns `pattern` in the app's language. */
export function formatDateTime(time, pattern) {
  return format(time, pattern, { locale: LANGUAGES[i18next.language].dateLocale });
}

/** "8:47 pm" in the phone's time zone. `time` is an ISO string, a timestamp or a Date. */
export function formatTime(time) {
  return formatDateTime(time, 'h:mm aaa');
}

/** "Sun 10 Jan" in the phone's time zone. */
export function formatDate(time) {
  return formatDateTime(time, 'EEE d MMM');
}

/** "December 2026" in the phone's time zone. */
export function formatMonth(time) {
  return formatDateTime(time, 'MMMM yyyy');
}

/** "KA03MX4821" → "KA 03 MX 4821". */
export function formatPlate(plate) {
  return plate.match(/\d+|[^\d\s]+/g).join(' ');
}

/** ("Maruti Swift", "white") → "White Maruti Swift". A missing `colour` or "other" is left out. */
export function formatVehicle(model, colour) {
  if (!colour || colour === 'other') {
    return model;
  }
  return t('common.colouredVehicle', { model, colour: t(`common.vehicleColour.${colour}`) });
}

/** "Ananya Devi Rao" → "AR"; "Ananya" → "A". */
export function getInitials(name) {
  const [firstWord, ...otherWords] = splitName(name);
  return [firstWord, ...otherWords.slice(-1)]
    .map((word) => Array.from(word)[0])
    .join('')
    .toUpperCase();
}

function splitName(name) {
  return name.trim().split(/\s+/);
}

/** ("Open", 2) → "Open · 2". A zero or unknown `count` is left out. */
export function formatFilterLabel(label, count) {
  return count > 0 ? `${label} · ${count}` : label;
}

/** Replaces spaces with no-break spaces, so that a plate or a measure stays on one line. */
export function preventWrapping(text) {
  return text.replaceAll(' ', '\u00A0');
}
