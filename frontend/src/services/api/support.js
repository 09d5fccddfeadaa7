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

/**
 * `requestId` becomes the ticket's ID, so a repeat amends the ticket and a lost response is
 * recovered by reading it.
 *
 * @returns {Promise<Ticket>}
 */
export async function openTicket({ requestId, category, rideId, text }) {
  const data = { requestId, category, rideId, text };
  try {
    return await requestJson({ method: 'post', url: '/tickets', data });
  } catch (error) {
    const ticket = error.isOutcomeUnknown && (await fetchTicket(requestId).catch(() => null));
    if (ticket && matchesRequest(ticket, data)) {
      return ticket;
    }
    throw error;
  }
}

function matchesRequest(ticket, { category, rideId = null, text }) {
  return (
    ticket.category === category &&
    ticket.rideId === rideId &&
    ticket.messages.some((message) => message.text === text.trim())
  );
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
