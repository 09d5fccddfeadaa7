import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';
import { uploadDocuments } from '../../services/api/documents';
import { shouldRetryRequest } from '../../services/api/queryClient';
import { driverKeys } from '../../services/api/queryKeys';
import { getDevice } from '../../services/device';
import {
  captureDraftPhoto,
  discardDraft,
  setRecentSubmission,
  useOnboardingStore,
} from '../../stores/onboardingStore';
import { useOpenSettings } from '../common/useExternalApps';

/** Returns the URI of the draft's photo of `part`, or null. */
export function useDocumentPhotoUri(part) {
  const photoId = useOnboardingStore((state) => state.photoIds[part]);
  return photoId ? getDevice().camera.getPhotoUri(photoId) : null;
}

export function useDocumentCapture(part) {
  const openSettings = useOpenSettings();
  const capture = useMutation({
    async mutationFn() {
      const permission = await getDevice().camera.requestPermission();
      if (permission === 'granted') {
        await captureDraftPhoto(part);
      }
      return permission;
    },
  });

  function continueInSettings() {
    capture.reset();
    openSettings();
  }

  return {
    capturePhoto: () => capture.mutate(),
    isCapturing: capture.isPending,
    hasFailed: capture.isError,
    isPermissionDenied: capture.data === 'denied',
    closePermissionPrompt: capture.reset,
    continueInSettings,
  };
}

/** The draft and its photos are discarded only once the server has stored them. */
export function useDocumentUpload() {
  const queryClient = useQueryClient();
  const { haptics } = getDevice();
  const [progress, setProgress] = useState(0);

  const upload = useMutation({
    mutationFn(draft) {
      setProgress(0);
      return uploadDocuments(draft, setProgress);
    },
    retry: shouldRetryRequest,
    onSuccess(profile) {
      haptics.playSuccess();
      queryClient.setQueryData(driverKeys.profile, profile);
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
