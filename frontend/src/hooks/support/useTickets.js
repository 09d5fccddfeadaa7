import { useMutation, useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { queryClient } from '../../services/api/queryClient';
import { operationsKeys, rideKeys, ticketKeys } from '../../services/api/queryKeys';
import { fetchRide } from '../../services/api/rides';
import {
  closeTicket,
  fetchTicket,
  fetchTickets,
  openTicket,
  replyToTicket,
} from '../../services/api/support';
import { releaseRequestId, reserveRequestId } from '../../stores/messageDraftStore';
import { usePagedQuery } from '../common/usePagedQuery';
import { useMessageForm } from './useMessageForm';

function cacheTicket(ticket) {
  queryClient.setQueryData(ticketKeys.detail(ticket.id), ticket);
  queryClient.invalidateQueries({ queryKey: ticketKeys.all });
  return ticket;
}

/** @param {'open' | 'closed'} [status] */
export function useTickets(status) {
  return usePagedQuery(ticketKeys.list(status), (cursor) => fetchTickets({ cursor, status }));
}

export function useTicket(ticketId) {
  return useQuery({
    queryKey: ticketKeys.detail(ticketId),
    queryFn: () => fetchTicket(ticketId),
  });
}

/** For operations: returns the fee that `ticket` disputes, or null. */
export function useDisputedFee({ id, rideId }) {
  const { data: ride } = useQuery({
    queryKey: operationsKeys.ticketRide(rideId),
    queryFn: () => fetchRide(rideId),
    enabled: rideId !== null,
  });
  return ride?.fee?.disputeTicketId === id ? ride.fee : null;
}

/** @param {{rideId?: string, category?: string}} initialValues */
export function useNewTicketForm(initialValues, onSent) {
  const [category, setCategory] = useState(initialValues.category);
  const [rideId, setRideId] = useState(initialValues.rideId);
  const draftKey = `newTicket:${initialValues.rideId ?? 'general'}`;

  async function sendTicket({ text }) {
    const requestId = reserveRequestId(draftKey);
    const ticket = await openTicket({ requestId, category, rideId, text });
    releaseRequestId(draftKey);
    return cacheTicket(ticket);
  }

  const form = useMessageForm({
    draftKey,
    sendMessage: sendTicket,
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
    onSuccess: () => {
      queryClient.invalidateQueries({ queryKey: rideKeys.all });
      queryClient.invalidateQueries({ queryKey: operationsKeys.all });
    },
  });
}
