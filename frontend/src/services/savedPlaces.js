import { requestJson } from './apiClient';

/** @typedef {import('./apiTypes').components['schemas']} Schemas */

/** @returns {Promise<Schemas['SavedPlaceView'][]>} */
export function fetchSavedPlaces() {
  return requestJson({ url: '/me/saved-places' });
}

/** Creates or replaces the place with `id`, so a retry adds no duplicate. */
export function savePlace({ id, kind, name, place: { lat, lng, label } }) {
  const data = { kind, name, place: { lat, lng, label } };
  return requestJson({ method: 'put', url: `/me/saved-places/${id}`, data });
}

export function removeSavedPlace(id) {
  return requestJson({ method: 'delete', url: `/me/saved-places/${id}` });
}

/** @returns {Promise<Schemas['Place'][]>} */
export function fetchRecentPlaces() {
  return requestJson({ url: '/me/recent-places' });
}
