import { requestJson } from '../apiClient';

/** @typedef {import('../apiTypes').components['schemas']} Schemas */

/** @returns {Promise<Schemas['TodayView']>} */
export function fetchToday() {
  return requestJson({ url: '/ops/today' });
}

/** @returns {Promise<Schemas['FleetDriverView'][]>} */
export async function fetchFleet() {
  return (await requestJson({ url: '/ops/fleet' })).items;
}
