import { useIsFocused } from '@react-navigation/native';
import { useQuery, useQueryClient } from '@tanstack/react-query';
import { setStringAsync } from 'expo-clipboard';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Share } from 'react-native';
import { fetchChatMessages } from '../../services/api/chat';
import {
  addIncidentNote,
  fetchIncident,
  fetchIncidents,
  resolveIncident,
  takeIncident,
} from '../../services/api/operations/incidents';
import { operationsKeys } from '../../services/api/queryKeys';
import { getDevice } from '../../services/device';
import { showToast } from '../../stores/toastStore';
import { buildLocationShareText, formatCoordinates } from '../../utils/safety/incidentLocations';
import { usePagedQuery } from '../common/usePagedQuery';
import { useRepeatingAlert } from '../common/useRepeatingAlert';
import { useMessageForm } from '../support/useMessageForm';
import { showActionError, useOperationsAction } from './useOperationsAction';

// Operations receives no event for a new position or chat message.
const INCIDENT_POLL_MS = 5000;

/** @param {'unresolved' | 'resolved'} [status] */
export function useIncidents(status) {
  const isFocused = useIsFocused();
  return usePagedQuery(
    operationsKeys.incidents(status),
    (cursor) => fetchIncidents({ status, cursor }),
    { subscribed: isFocused, refetchInterval: INCIDENT_POLL_MS },
  );
}

export function useIncident(incidentId) {
  return useQuery({
    queryKey: operationsKeys.incident(incidentId),
    queryFn: () => fetchIncident(incidentId),
    refetchInterval: ({ state }) => state.data?.status !== 'resolved' && INCIDENT_POLL_MS,
  });
}

export function useChatTranscript({ rideId, status }) {
  return useQuery({
    queryKey: operationsKeys.chat(rideId),
    queryFn: () => fetchChatMessages(rideId),
    refetchInterval: status !== 'resolved' && INCIDENT_POLL_MS,
  });
}

export function useIncidentOwnership(incidentId) {
  const { t } = useTranslation();
  return useOperationsAction({
    mutationFn: () => takeIncident(incidentId),
    successMessage: t('incidents.ownership.done'),
    onError: showActionError,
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
    onSent: (incident) => queryClient.setQueryData(operationsKeys.incident(incidentId), incident),
  });
}

/** Sounds and vibrates for as long as `isActive` is true. */
export function useIncidentAlarm(isActive) {
  useRepeatingAlert({ isActive });

  useEffect(() => {
    if (!isActive) {
      return undefined;
    }
    const { alarm } = getDevice();
    alarm.startSound();
    return () => {
      alarm.stopSound();
    };
  }, [isActive]);
}

export function useIncidentSharing() {
  const { t } = useTranslation();

  async function shareLocations(incident) {
    try {
      await Share.share({ message: buildLocationShareText(incident) });
    } catch {
      showToast({ message: t('incidents.location.shareFailed'), tone: 'error' });
    }
  }

  async function copyCoordinates(point) {
    const isCopied = await setStringAsync(formatCoordinates(point)).catch(() => false);
    showToast(
      isCopied
        ? { message: t('incidents.location.copied'), tone: 'success' }
        : { message: t('incidents.location.copyFailed'), tone: 'error' },
    );
  }

  return { shareLocations, copyCoordinates };
}
