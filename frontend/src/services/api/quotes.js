import { convertToPlaceInput } from '../../utils/place';
import { requestJson } from './apiClient';

/** @typedef {import('./apiTypes').components['schemas']} Schemas */

/** @returns {Promise<Schemas['QuoteView']>} */
export function createQuote({ pickup, drop, pickupAt }) {
  const data = { pickup: convertToPlaceInput(pickup), drop: convertToPlaceInput(drop), pickupAt };
  return requestJson({ method: 'post', url: '/quotes', data, isReadOnly: true });
}

/** Whether `error` refuses a quote that a new one can replace. */
export function isQuoteOutdated(error) {
  return ['quote_expired', 'quote_spent'].includes(error?.code);
}
