import { requestJson } from '../apiClient';

/** @typedef {import('../apiTypes').components['schemas']} Schemas */

/** @returns {Promise<Schemas['FareRuleView'][]>} */
export function fetchFareRules() {
  return requestJson({ url: '/ops/fare-rules' });
}

/** @param {Schemas['FareRuleRequest']} amounts */
export function updateFareRule(rideType, amounts) {
  return requestJson({ method: 'put', url: `/ops/fare-rules/${rideType}`, data: amounts });
}

/**
 * @param {Schemas['FareRuleRequest']} amounts
 * @returns {Promise<Schemas['FarePreviewView']>}
 */
export function previewFareRule(rideType, amounts) {
  return requestJson({ method: 'post', url: `/ops/fare-rules/${rideType}/preview`, data: amounts });
}
