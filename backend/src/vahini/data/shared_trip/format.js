const MINUTES_PER_HOUR = 60;
const NOON_HOUR = 12;
const MAX_AGE_IN_SECONDS_FORMAT_S = 120;

const texts = JSON.parse(document.body.dataset.texts);

export function formatText(key, values) {
  return texts[key].replace(/\{(\w+)\}/g, (_placeholder, name) => values[name]);
}

export function joinParts(...parts) {
  return parts.filter(Boolean).join(' · ');
}

export function formatVehicle({ vehicleColour, vehicleModel }) {
  const colour = texts[`colour_${vehicleColour}`];
  return colour ? `${colour} ${vehicleModel}` : vehicleModel;
}

export function formatMinutes(durationS) {
  const totalMinutes = Math.max(1, Math.round(durationS / 60));
  const hours = Math.floor(totalMinutes / MINUTES_PER_HOUR);
  const minutes = totalMinutes % MINUTES_PER_HOUR;
  return formatText(hours > 0 ? 'hoursAndMinutes' : 'minutes', { hours, minutes });
}

/** Browsers' own formats write a Latin "am" and "pm" in Hindi and Kannada. */
export function formatClockTime(time) {
  const date = new Date(time);
  const hour = date.getHours() % NOON_HOUR || NOON_HOUR;
  const minute = String(date.getMinutes()).padStart(2, '0');
  const key = date.getHours() < NOON_HOUR ? 'timeBeforeNoon' : 'timeAfterNoon';
  return formatText(key, { time: `${hour}:${minute}` });
}

export function formatAge(ageS) {
  return ageS < MAX_AGE_IN_SECONDS_FORMAT_S
    ? formatText('lastSeenSeconds', { seconds: Math.floor(ageS) })
    : formatText('lastSeenMinutes', { duration: formatMinutes(ageS) });
}

/** "4s ago" or "3 min ago". Returns null without a `time`. */
export function formatTimeSince(time, nowMs) {
  if (!time) {
    return null;
  }
  const ageS = Math.max(0, (nowMs - Date.parse(time)) / 1000);
  return ageS < MAX_AGE_IN_SECONDS_FORMAT_S
    ? formatText('secondsAgo', { seconds: Math.floor(ageS) })
    : formatText('durationAgo', { duration: formatMinutes(ageS) });
}

export function formatCoordinates({ lat, lng }) {
  return `${lat.toFixed(5)}, ${lng.toFixed(5)}`;
}

/** "KA03MX4821" → "KA 03 MX 4821". */
export function spacePlate(plate) {
  return plate.match(/\d+|\D+/g)?.join(' ') ?? '';
}
