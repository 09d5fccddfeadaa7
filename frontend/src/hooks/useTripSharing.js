import { useMutation, useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Share } from 'react-native';

import { createShareLink, fetchShareState, revokeShareLinks } from '../services/sharing';
import { getErrorMessage } from '../utils/errorMessage';
import { useSafetyState } from './useSafetyState';
import { useToast } from './useToast';

export function getShareStateKey(rideId) {
  return ['safety', 'shareLinks', rideId];
}

/** The first press opens the phone's share sheet. While a link is live, it opens the link's sheet. */
export function useTripSharing(rideId) {
  const { t } = useTranslation();
  const { showToast } = useToast();
  // The server keeps the link that an open SOS sent to her contact.
  const hasContactLink = ['queued', 'sent'].includes(useSafetyState()?.sos?.contactAlertStatus);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const [urlToCopy, setUrlToCopy] = useState(null);
  const [errorMessage, setErrorMessage] = useState(null);
  const shareState = useQuery({
    queryKey: getShareStateKey(rideId),
    queryFn: () => fetchShareState(rideId),
  });
  const isSharing = shareState.data?.activeLinkCount > 0;

  function closeSheet() {
    setIsSheetOpen(false);
    setUrlToCopy(null);
    setErrorMessage(null);
  }

  // A toast would be hidden behind the open sheet.
  function showFailure(error) {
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
      shareState.refetch();
      openShareSheet(url);
    },
    onError: showFailure,
  });

  const revocation = useMutation({
    mutationFn: () => revokeShareLinks(rideId),
    async onSuccess() {
      await shareState.refetch();
      closeSheet();
      showToast({ message: t(`sharing.sheet.${hasContactLink ? 'contactLinkStays' : 'stopped'}`) });
    },
    onError: showFailure,
  });

  return {
    isSharing,
    isSheetOpen,
    urlToCopy,
    errorMessage,
    openSheet: () => setIsSheetOpen(true),
    closeSheet,
    shareLink: () => linkCreation.mutate(),
    isCreatingLink: linkCreation.isPending,
    stopSharing: () => revocation.mutate(),
    isStopping: revocation.isPending,
  };
}
