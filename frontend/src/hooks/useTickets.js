import { useMutation, useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { queryClient } from '../services/queryClient';
import {
  closeTicket,
  fetchTicket,
  fetchTickets,
  openTicket,
  replyToTicket,
} from '../services/support';
import { useMessageForm } from './useMessageForm';
import { usePagedQuery } from './usePagedQuery';

function cacheTicket(ticket) {
  queryClient.setQueryData(['tickets', 'detail', ticket.id], ticket);
  queryClient.invalidateQueries({ queryKey: ['tickets'] });
  return ticket;
}

/** @param {'open' | 'closed'} [status] */
export function useTickets(status) {
  return usePagedQuery(['tickets', 'list', status], (cursor) => fetchTickets({ cursor, status }));
}

export function useTicket(ticketId) {
  return useQuery({
    queryKey: ['tickets', 'detail', ticketId],
    queryFn: () => fetchTicket(ticketId),
  });
}

/** @param {{rideId?: string, category?: string}} initialValues */
export function useNewTicketForm(initialValues, onSent) {
  const [category, setCategory] = useState(initialValues.category);
  const [rideId, setRideId] = useState(initialValues.rideId);
  const form = useMessageForm({
    draftKey: `newTicket:${initialValues.rideId ?? 'general'}`,
    sendMessage: (draft) => openTicket({ ...draft, category, rideId }).then(cacheTicket),
    areOtherFieldsValid: Boolean(category),
    onSent,
  });
  return { ...form, category, setCategory, rideId, setRideId };
}

export function useTicketReplyForm(ticketId) {
  const { t } = useTranslation();
  const form = useMessageForm({
    draftKey: `reply:${ticketId}`,
    sendMessage: (draft) => replyToTicket(ticketId, draft).then(cacheTicket),
  });
  const isThreadFull = form.sendErrorCode === 'limit_reached';
  return { ...form, sendError: isThreadFull ? t('support.thread.full') : form.sendError };
}

export function useTicketClosure(ticketId) {
  return useMutation({
    mutationFn: () => closeTicket(ticketId).then(cacheTicket),
    // Closing a dispute upholds the fee of its ride.
    onSuccess: () => queryClient.invalidateQueries({ queryKey: ['rides'] }),
  });
}
