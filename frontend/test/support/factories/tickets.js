import { buildTime } from './index';

export function buildTicketMessage(overrides) {
  return {
    id: 'message-1',
    authorId: 'user-1',
    isFromSupport: false,
    text: 'I left my bag in the car.',
    at: buildTime(),
    ...overrides,
  };
}

export function buildTicket(overrides) {
  return {
    id: 'ticket-1',
    userId: 'user-1',
    user: { id: 'user-1', name: 'Ananya Rao', role: 'passenger', status: 'active' },
    rideId: null,
    category: 'trip',
    status: 'open',
    createdAt: buildTime(),
    updatedAt: buildTime(),
    lastMessagePreview: 'I left my bag in the car.',
    isAwaitingSupport: true,
    messages: [buildTicketMessage()],
    ...overrides,
  };
}

export function buildAnsweredTicket(text) {
  const reply = buildTicketMessage({ id: 'message-2', isFromSupport: true, text });
  return buildTicket({ isAwaitingSupport: false, messages: [buildTicketMessage(), reply] });
}

/** Returns the list item for `ticket`. */
export function summarizeTicket({ messages, ...summary }) {
  return summary;
}
