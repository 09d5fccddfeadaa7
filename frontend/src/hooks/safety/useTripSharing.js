import { useMutation, useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Share } from 'react-native';
import { safetyKeys } from '../../services/api/queryKeys';
import { createShareLink, fetchShareState, revokeShareLinks } from '../../services/api/sharing';
import { showToast } from '../../stores/toastStore';
import { getErrorMessage } from '../../utils/errorMessage';
import { useSafetyState } from './useSafetyState';

/** The first press opens the phone's share sheet. While a link is active, it opens the link's sheet. */
export function useTripSharing(rideId) {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const [urlToCopy, setUrlToCopy] = useState(null);
  const [errorMessage, setErrorMessage] = useState(null);
  const links = useShareLinks(rideId, { onStopped: closeSheet, onError: showSharingError });

  function closeSheet() {
    setIsSheetOpen(false);
    setUrlToCopy(null);
    setErrorMessage(null);
  }

  // A toast would be hidden behind the open sheet.
  function showSharingError(error) {
    const message = getErrorMessage(error);
    if (isSheetOpen) {
      setErrorMessage(message);
    } else {
      showToast({ message, tone: 'error' });
    }
  }

  async function openShareSheet(url) {
    const title = t('sharing.subject');
    try {
      await Share.share({ title, message: t('sharing.message', { url }) }, { subject: title });
    } catch {
      setUrlToCopy(url);
      setIsSheetOpen(true);
    }
  }

  const linkCreation = useMutation({
    mutationFn: () => createShareLink(rideId),
    onSuccess({ url }) {
      setErrorMessage(null);
      links.refetch();
      openShareSheet(url);
    },
    onError: showSharingError,
  });

  return {
    isSharing: links.isSharing,
    isSheetOpen,
    urlToCopy,
    errorMessage,
    openSheet: () => setIsSheetOpen(true),
    closeSheet,
    shareLink: () => linkCreation.mutate(),
    isCreatingLink: linkCreation.isPending,
    stopSharing: links.stopSharing,
    isStopping: links.isStopping,
  };
}

// No event announces the expiry of a link.
const EXPIRY_POLL_INTERVAL_MS = 60_000;

function hasActiveLinks(shareState) {
  return shareState?.activeLinkCount > 0;
}

/** Whether the user has an active link to the ride, and the action that revokes all of them. */
export function useShareLinks(rideId, { onStopped, onError }) {
  const { t } = useTranslation();
  // The server keeps the link that an open SOS sent to the emergency contact.
  const hasContactLink = ['queued', 'sent'].includes(useSafetyState()?.sos?.contactAlertStatus);
  const { data, refetch } = useQuery({
    queryKey: safetyKeys.shareLinks(rideId),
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
