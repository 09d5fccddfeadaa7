import { convertToPlaceInput } from '../../utils/place';
import { requestJson } from './apiClient';

/** @typedef {import('./apiTypes').components['schemas']} Schemas */

/** @returns {Promise<Schemas['SavedPlaceView'][]>} */
export function fetchSavedPlaces() {
  return requestJson({ url: '/me/saved-places' });
}

/** Creates or replaces the place with `id`, so a retry adds no duplicate. */
export function savePlace({ id, kind, name, place }) {
  const data = { kind, name, place: convertToPlaceInput(place) };
  return requestJson({ method: 'put', url: `/me/saved-places/${id}`, data });
}

export function removeSavedPlace(id) {
  return requestJson({ method: 'delete', url: `/me/saved-places/${id}` });
}

/** @returns {Promise<Schemas['Place'][]>} */
export function fetchRecentPlaces() {
  return requestJson({ url: '/me/recent-places' });
}
