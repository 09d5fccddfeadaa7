import { useMutation } from '@tanstack/react-query';
import { Linking } from 'react-native';

import { getDevice } from '../services/device';
import { captureDraftPhoto, useOnboardingStore } from '../stores/onboardingStore';
import { useToast } from './useToast';

/** Returns the URI of the draft's photo of `part`, or null. */
export function useDocumentPhotoUri(part) {
  const photoId = useOnboardingStore((state) => state.photoIds[part]);
  return photoId ? getDevice().camera.getPhotoUri(photoId) : null;
}

export function useDocumentCapture(part) {
  const { showError } = useToast();
  const capture = useMutation({
    async mutationFn() {
      const permission = await getDevice().camera.requestPermission();
      if (permission === 'granted') {
        await captureDraftPhoto(part);
      }
      return permission;
    },
  });

  function openSettings() {
    capture.reset();
    Linking.openSettings().catch(showError);
  }

  return {
    capturePhoto: () => capture.mutate(),
    isCapturing: capture.isPending,
    hasFailed: capture.isError,
    isPermissionDenied: capture.data === 'denied',
    closePermissionPrompt: capture.reset,
    openSettings,
  };
}
