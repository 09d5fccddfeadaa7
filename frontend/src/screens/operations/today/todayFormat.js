import { formatDateTime } from '../../../utils/format';

/** 18 → "6 pm". The date is arbitrary: `hour` is already in the service's time zone. */
export function formatHour(hour) {
  return formatDateTime(new Date(2000, 0, 1, hour), 'h aaa');
}

/** 18 → "6 pm – 7 pm". */
export function formatHourRange(hour) {
  return `${formatHour(hour)} – ${formatHour(hour + 1)}`;
}
