import { requestJson } from './apiClient';

/** @typedef {import('./apiTypes').components['schemas']['NoticeView']} Notice */

/** @returns {Promise<{items: Notice[], nextCursor: string | null}>} Newest first. */
export function fetchNotices({ cursor }) {
  return requestJson({ url: '/notices', params: { cursor } });
}

/** @returns {Promise<{unreadCount: number}>} */
export function fetchUnreadCount() {
  return requestJson({ url: '/notices/unread-count' });
}

/** Marks every notice that was created at or before `until` as read. */
export function markNoticesRead(until) {
  return requestJson({ method: 'post', url: '/notices/read', data: { until } });
}
