import { requestJson } from './apiClient';

/** @typedef {import('./apiTypes').components['schemas']} Schemas */

/** @returns {Promise<Schemas['QuoteView']>} */
export function createQuote({ pickup, drop }) {
  return requestJson({ method: 'post', url: '/quotes', data: { pickup, drop } });
}
