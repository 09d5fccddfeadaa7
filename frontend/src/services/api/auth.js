import { buildAuthorizationHeader, requestJson } from './apiClient';

/** @typedef {import('./apiTypes').components['schemas']} Schemas */

/**
 * @param {string} phone E.164
 * @param {Schemas['UserView']['language']} [language] The language of the SMS.
 * @returns {Promise<Schemas['CodeSentView']>}
 */
export function requestSignInCode(phone, language) {
  return requestJson({ method: 'post', url: '/auth/otp/request', data: { phone, language } });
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
