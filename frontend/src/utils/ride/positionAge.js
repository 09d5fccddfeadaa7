import { t } from 'i18next';

import { formatDuration } from '../format';

const MAX_AGE_IN_SECONDS_FORMAT_S = 120;

/** Returns the age of `position` in whole seconds once it exceeds `maxAgeS`, and null until then. */
export function calculateStaleAgeS(position, now, maxAgeS) {
  const ageS = (now - Date.parse(position.at)) / 1000;
  return ageS > maxAgeS ? Math.floor(ageS) : null;
}

function formatLastSeen(ageS) {
  return ageS < MAX_AGE_IN_SECONDS_FORMAT_S
    ? t('ride.tracking.lastSeenSeconds', { seconds: ageS })
    : t('ride.tracking.lastSeenMinutes', { duration: formatDuration(ageS) });
}

/** The map's vehicle, which fades and shows its age unless `staleAgeS` is null. */
export function buildVehicleMarker(position, staleAgeS) {
  const isStale = staleAgeS !== null;
  return { ...position, isStale, label: isStale ? formatLastSeen(staleAgeS) : undefined };
}
