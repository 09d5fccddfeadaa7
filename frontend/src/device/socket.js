import { buildAuthorizationHeader } from '../services/api/apiClient';

/** React Native's WebSocket takes headers, which keeps the token out of the URL and server logs. */
export function createPhoneSocket(url, token) {
  return new WebSocket(url, undefined, { headers: buildAuthorizationHeader(token) });
}
