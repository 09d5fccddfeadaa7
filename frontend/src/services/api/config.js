import { requestJson } from './apiClient';

/** @returns {Promise<import('./apiTypes').components['schemas']['ConfigView']>} */
export function fetchConfig() {
  return requestJson({ url: '/config' });
}
