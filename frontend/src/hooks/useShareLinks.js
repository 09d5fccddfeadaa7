import { useMutation, useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { fetchShareState, revokeShareLinks } from '../services/sharing';
import { useSafetyState } from './useSafetyState';
import { useToast } from './useToast';

// No event announces the expiry of a link.
const EXPIRY_POLL_INTERVAL_MS = 60_000;

export function getShareStateKey(rideId) {
  return ['safety', 'shareLinks', rideId];
}

function hasActiveLinks(shareState) {
  return shareState?.activeLinkCount > 0;
}

/** Whether the user has a live link to the ride, and the action that revokes all of them. */
export function useShareLinks(rideId, { onStopped, onError }) {
  const { t } = useTranslation();
  const { showToast } = useToast();
  // The server keeps the link that an open SOS sent to the emergency contact.
  const hasContactLink = ['queued', 'sent'].includes(useSafetyState()?.sos?.contactAlertStatus);
  const { data, refetch } = useQuery({
    queryKey: getShareStateKey(rideId),
    queryFn: () => fetchShareState(rideId),
    refetchInterval: ({ state }) => hasActiveLinks(state.data) && EXPIRY_POLL_INTERVAL_MS,
  });

  const revocation = useMutation({
    mutationFn: () => revokeShareLinks(rideId),
    async onSuccess() {
      await refetch();
      onStopped?.();
      showToast({ message: t(`sharing.sheet.${hasContactLink ? 'contactLinkStays' : 'stopped'}`) });
    },
    onError,
  });

  return {
    isSharing: hasActiveLinks(data),
    refetch,
    stopSharing: () => revocation.mutate(),
    isStopping: revocation.isPending,
  };
}
