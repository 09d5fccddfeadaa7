import { useIsFocused } from '@react-navigation/native';
import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { fetchChatMessages } from '../services/chat';
import {
  addIncidentNote,
  fetchIncident,
  fetchIncidents,
  resolveIncident,
  takeIncident,
} from '../services/incidents';
import { useMessageForm } from './useMessageForm';
import { useOperationsAction } from './useOperationsAction';
import { usePagedQuery } from './usePagedQuery';
import { useToast } from './useToast';

// Operations receives no event for a new position or chat message.
const INCIDENT_POLL_MS = 5000;

function getIncidentKey(incidentId) {
  return ['operations', 'incident', incidentId];
}

/** @param {'unresolved' | 'resolved'} [status] */
export function useIncidents(status) {
  const isFocused = useIsFocused();
  return usePagedQuery(
    ['operations', 'incidents', status],
    (cursor) => fetchIncidents({ status, cursor }),
    { subscribed: isFocused, refetchInterval: INCIDENT_POLL_MS },
  );
}

export function useIncident(incidentId) {
  return useQuery({
    queryKey: getIncidentKey(incidentId),
    queryFn: () => fetchIncident(incidentId),
    refetchInterval: ({ state }) => state.data?.status !== 'resolved' && INCIDENT_POLL_MS,
  });
}

export function useChatTranscript({ rideId, status }) {
  return useQuery({
    queryKey: ['operations', 'chat', rideId],
    queryFn: () => fetchChatMessages(rideId),
    refetchInterval: status !== 'resolved' && INCIDENT_POLL_MS,
  });
}

export function useIncidentOwnership(incidentId) {
  const { t } = useTranslation();
  const { showError } = useToast();
  return useOperationsAction({
    mutationFn: () => takeIncident(incidentId),
    successMessage: t('incidents.ownership.done'),
    onError: showError,
  });
}

export function useIncidentResolution(incidentId, onSuccess) {
  const { t } = useTranslation();
  return useOperationsAction({
    mutationFn: (version) => resolveIncident(incidentId, version),
    successMessage: t('incidents.resolution.done'),
    onSuccess,
  });
}

export function useIncidentNoteForm(incidentId) {
  const queryClient = useQueryClient();
  return useMessageForm({
    draftKey: `incidentNote:${incidentId}`,
    sendMessage: (note) => addIncidentNote(incidentId, note),
    onSent: (incident) => queryClient.setQueryData(getIncidentKey(incidentId), incident),
  });
}
