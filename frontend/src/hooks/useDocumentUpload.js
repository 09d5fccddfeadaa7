import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';

import { uploadDocuments } from '../services/documents';
import { shouldRetryRequest } from '../services/queryClient';
import { discardDraft, setRecentSubmission, useOnboardingStore } from '../stores/onboardingStore';
import { DRIVER_PROFILE_KEY } from './useDriverProfile';
import { useHaptics } from './useHaptics';

/** The draft and its photos are discarded only once the server has stored them. */
export function useDocumentUpload() {
  const queryClient = useQueryClient();
  const haptics = useHaptics();
  const [progress, setProgress] = useState(0);

  const upload = useMutation({
    mutationFn(draft) {
      setProgress(0);
      return uploadDocuments(draft, setProgress);
    },
    retry: shouldRetryRequest,
    onSuccess(profile) {
      haptics.playSuccess();
      queryClient.setQueryData(DRIVER_PROFILE_KEY, profile);
      discardDraft();
      setRecentSubmission(true);
    },
  });

  return {
    sendDocuments: () => upload.mutate(useOnboardingStore.getState()),
    isSending: upload.isPending,
    isRetrying: upload.isPending && upload.failureCount > 0,
    progress,
    error: upload.error,
  };
}
