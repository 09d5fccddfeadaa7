import { convertToPlaceInput } from '../../utils/place';
import { requestJson } from './apiClient';

/** @typedef {import('./apiTypes').components['schemas']} Schemas */

/** @returns {Promise<Schemas['DestinationQuoteView']>} */
export function createDestinationQuote(rideId, { drop, position }) {
  return requestJson({
    method: 'post',
    url: `/rides/${rideId}/destination-quotes`,
    data: { drop: convertToPlaceInput(drop), position },
    isReadOnly: true,
  });
}

/** @returns {Promise<Schemas['RideView']>} */
export function changeDestination(rideId, quoteId) {
  return requestJson({ method: 'put', url: `/rides/${rideId}/destination`, data: { quoteId } });
}
