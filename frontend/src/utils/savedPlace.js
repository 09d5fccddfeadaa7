import { t } from 'i18next';

/** The kinds that a passenger saves at most once. Every further place has the kind `other`. */
export const UNIQUE_PLACE_KINDS = ['home', 'work'];

export const PLACE_KIND_ICONS = { home: 'home', work: 'briefcase', other: 'bookmark' };

/** @param {import('../services/api/apiTypes').components['schemas']['SavedPlaceView']} savedPlace */
export function getSavedPlaceName({ kind, name }) {
  return UNIQUE_PLACE_KINDS.includes(kind) ? t(`profile.places.kind.${kind}`) : name;
}
