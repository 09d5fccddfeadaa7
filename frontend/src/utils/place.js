import { t } from 'i18next';

import { calculateDistanceM } from './geo';

/** The kinds that a passenger saves at most once. Every further place has the kind `other`. */
export const UNIQUE_PLACE_KINDS = ['home', 'work'];

export const PLACE_KIND_ICONS = { home: 'home', work: 'briefcase', other: 'bookmark' };

/** @param {import('../services/api/apiTypes').components['schemas']['SavedPlaceView']} savedPlace */
export function getSavedPlaceName({ kind, name }) {
  return UNIQUE_PLACE_KINDS.includes(kind) ? t(`profile.places.kind.${kind}`) : name;
}

// The server refuses a longer query.
export const MAX_QUERY_LENGTH = 100;

// The server refuses a trip up to this length.
const MIN_TRIP_DISTANCE_M = 100;

/** Omits the places that are too close to `pickup` for a trip. `pickup` may be null. */
export function filterDestinations(places, pickup) {
  return places.filter(
    (place) => !pickup || calculateDistanceM(pickup, place) > MIN_TRIP_DISTANCE_M,
  );
}

/** Returns the area of a place, or undefined when it is unknown or only repeats the label. */
export function getDistinctArea({ label, area }) {
  return area && area !== label ? area : undefined;
}

/** Returns the fields of a place that the server accepts; it looks the area up itself. */
export function convertToPlaceInput({ lat, lng, label }) {
  return { lat, lng, label };
}
