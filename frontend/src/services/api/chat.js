import { requestJson } from './apiClient';

/** @typedef {import('./apiTypes').components['schemas']['ChatMessageView']} ChatMessage */

/** The offline cache entry that holds the ID of the last message read. */
export const LAST_READ_ENTRY = 'lastReadChatMessageId';

/** @returns {Promise<ChatMessage[]>} Oldest first. */
export function fetchChatMessages(rideId) {
  return requestJson({ url: `/rides/${rideId}/messages` });
}

/** @returns {Promise<ChatMessage>} The same message when `requestId` repeats. */
export function sendChatMessage(rideId, { requestId, text, preset }) {
  const data = { requestId, text, preset };
  return requestJson({ method: 'post', url: `/rides/${rideId}/messages`, data });
}
