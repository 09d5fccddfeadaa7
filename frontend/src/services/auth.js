import { buildAuthorizationHeader, requestJson } from './apiClient';

/** @typedef {import('./apiTypes').components['schemas']} Schemas */

/**
 * @param {string} phone E.164
 * @returns {Promise<Schemas['CodeSentView']>}
 */
export function requestSignInCode(phone) {
  return requestJson({ method: 'post', url: '/auth/otp/request', data: { phone } });
}

/** @returns {Promise<Schemas['SessionView']>} `user` is null for a new number. */
export function verifySignInCode({ phone, code }) {
  return requestJson({ method: 'post', url: '/auth/otp/verify', data: { phone, code } });
}

export function revokeSession(token) {
  return requestJson({
    method: 'post',
    url: '/auth/sign-out',
    headers: buildAuthorizationHeader(token),
  });
}
