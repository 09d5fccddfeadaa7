import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Share } from 'react-native';

import { createShareLink } from '../services/sharing';
import { getErrorMessage } from '../utils/errorMessage';
import { useShareLinks } from './useShareLinks';
import { useToast } from './useToast';

/** The first press opens the phone's share sheet. While a link is live, it opens the link's sheet. */
export function useTripSharing(rideId) {
  const { t } = useTranslation();
  const { showToast } = useToast();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const [urlToCopy, setUrlToCopy] = useState(null);
  const [errorMessage, setErrorMessage] = useState(null);
  const links = useShareLinks(rideId, { onStopped: closeSheet, onError: showFailure });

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
      links.refetch();
      openShareSheet(url);
    },
    onError: showFailure,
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
