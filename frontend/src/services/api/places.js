import { requestJson } from './apiClient';

/** @typedef {import('./apiTypes').components['schemas']} Schemas */

/**
 * @param {{query: string, near?: {lat: number, lng: number} | null}} search
 * @returns {Promise<Schemas['PlaceResult'][]>}
 */
export function searchPlaces({ query, near }) {
  return requestJson({ url: '/places', params: { q: query, lat: near?.lat, lng: near?.lng } });
}

/** @returns {Promise<Schemas['Place']>} */
export function fetchNearestPlace({ lat, lng }) {
  return requestJson({ url: '/places/nearest', params: { lat, lng } });
}

export function fetchPickupEstimate({ lat, lng }) {
  return requestJson({ url: '/pickup-estimate', params: { lat, lng } });
}

export function fetchAddedPlaces(cursor) {
  return requestJson({ url: '/ops/places', params: { cursor } });
}

/** The server ignores a repeat, so a retry adds no duplicate. */
export function addPlace({ name, lat, lng }) {
  return requestJson({ method: 'post', url: '/ops/places', data: { name, lat, lng } });
}

export function removeAddedPlace(placeId) {
  return requestJson({ method: 'delete', url: `/ops/places/${placeId}` });
}
