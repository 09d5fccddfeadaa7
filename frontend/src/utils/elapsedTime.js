import { t } from 'i18next';

import { formatTimeOrDate } from './chat/messageTime';
import { formatDuration } from './format';

const SECONDS_PER_MINUTE = 60;
const SECONDS_PER_HOUR = 3600;

/** "42s ago", then "2 min ago", and the time or date itself after an hour. `now` is in epoch ms. */
export function formatElapsedTime(time, now) {
  const seconds = Math.max(0, Math.floor((now - Date.parse(time)) / 1000));
  if (seconds < SECONDS_PER_MINUTE) {
    return t('incidents.age.seconds', { seconds });
  }
  if (seconds < SECONDS_PER_HOUR) {
    return t('incidents.age.minutes', { duration: formatDuration(seconds) });
  }
  return formatTimeOrDate(time);
}
