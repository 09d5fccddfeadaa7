import { requestJson } from './apiClient';

/** @typedef {import('./apiTypes').components['schemas']['TicketSummaryView']} TicketSummary */
/** @typedef {import('./apiTypes').components['schemas']['TicketView']} Ticket */

/** @returns {Promise<{items: TicketSummary[], nextCursor: string | null}>} */
export function fetchTickets({ cursor, status }) {
  return requestJson({ url: '/tickets', params: { cursor, status } });
}

/** @returns {Promise<Ticket>} */
export function fetchTicket(ticketId) {
  return requestJson({ url: `/tickets/${ticketId}` });
}

/** @returns {Promise<Ticket>} The same ticket when `requestId` repeats. */
export function openTicket({ requestId, category, rideId, text }) {
  const data = { requestId, category, rideId, text };
  return requestJson({ method: 'post', url: '/tickets', data });
}

/** @returns {Promise<Ticket>} */
export function replyToTicket(ticketId, { requestId, text }) {
  const data = { requestId, text };
  return requestJson({ method: 'post', url: `/tickets/${ticketId}/messages`, data });
}

/** @returns {Promise<Ticket>} */
export function closeTicket(ticketId) {
  return requestJson({ method: 'post', url: `/tickets/${ticketId}/closure` });
}

/** @returns {Promise<import('./apiTypes').components['schemas']['ReportView']>} */
export function fileReport(rideId, { reason, text }) {
  return requestJson({ method: 'post', url: `/rides/${rideId}/reports`, data: { reason, text } });
}
