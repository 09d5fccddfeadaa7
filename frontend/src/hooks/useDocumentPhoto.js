import { useMutation } from '@tanstack/react-query';

import { getDevice } from '../services/device';
import { captureDraftPhoto, useOnboardingStore } from '../stores/onboardingStore';
import { useOpenSettings } from './useOpenSettings';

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
