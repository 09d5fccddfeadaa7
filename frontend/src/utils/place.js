import { t } from 'i18next';

/** The kinds that a passenger saves at most once. Every further place has the kind `other`. */
export const UNIQUE_PLACE_KINDS = ['home', 'work'];

export const PLACE_KIND_ICONS = { home: 'home', work: 'briefcase', other: 'bookmark' };

/** @param {import('../services/api/apiTypes').components['schemas']['SavedPlaceView']} savedPlace */
export function getSavedPlaceName({ kind, name }) {
  return UNIQUE_PLACE_KINDS.includes(kind) ? t(`profile.places.kind.${kind}`) : name;
}

// The server refuses a longer query.
export const MAX_QUERY_LENGTH = 100;

/** Returns the area of a place, or undefined when it is unknown or only repeats the label. */
export function getDistinctArea({ label, area }) {
  return area && area !== label ? area : undefined;
}

/** Returns the fields of a place that the server accepts; it looks the area up itself. */
export function convertToPlaceInput({ lat, lng, label }) {
  return { lat, lng, label };
}
