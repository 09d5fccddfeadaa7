import { requestJson } from './apiClient';

/** @typedef {import('./apiTypes').components['schemas']} Schemas */

/** @returns {Promise<Schemas['FareRuleView'][]>} */
export function fetchFareRules() {
  return requestJson({ url: '/ops/fare-rules' });
}

/** @param {Schemas['FareRuleRequest']} amounts */
export function updateFareRule(rideType, amounts) {
  return requestJson({ method: 'put', url: `/ops/fare-rules/${rideType}`, data: amounts });
}
