import { requestJson } from './apiClient';

/** @typedef {import('./apiTypes').components['schemas']} Schemas */

/** @returns {Promise<Schemas['QuoteView']>} */
export function createQuote({ pickup, drop }) {
  return requestJson({ method: 'post', url: '/quotes', data: { pickup, drop } });
}

/** Whether `error` refuses a quote that a new one can replace. */
export function isQuoteOutdated(error) {
  return ['quote_expired', 'quote_spent'].includes(error?.code);
}
