import { useNavigation } from '@react-navigation/native';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { uploadDocuments, uploadRenewal } from '../../services/api/documents';
import { recoverDriverProfile } from '../../services/api/lostResponse';
import { shouldRetryRequest } from '../../services/api/queryClient';
import { driverKeys } from '../../services/api/queryKeys';
import { getDevice } from '../../services/device';
import {
  captureDraftPhoto,
  discardDraft,
  discardDraftPhoto,
  getDraftPhotoId,
  RENEWAL_PART_PREFIX,
  setRecentSubmission,
  useOnboardingStore,
} from '../../stores/onboardingStore';
import { showToast } from '../../stores/toastStore';
import { useOpenSettings } from '../common/useExternalApps';

/** Returns the URI of the draft's photo of `part`, or null. */
export function useDocumentPhotoUri(part) {
  const photoId = useOnboardingStore((state) => state.photoIds[part]);
  return photoId ? getDevice().camera.getPhotoUri(photoId) : null;
}

/** `onCaptured` runs after a new photo, and not when the camera is cancelled. */
export function useDocumentCapture(part, { subject = part, onCaptured } = {}) {
  const openSettings = useOpenSettings();
  const capture = useMutation({
    async mutationFn() {
      const permission = await getDevice().camera.requestPermission();
      if (permission === 'granted') {
        await captureDraftPhoto(part, subject);
      }
      return permission;
    },
  });

  function capturePhoto() {
    const previousPhotoId = getDraftPhotoId(part);
    capture.mutate(undefined, {
      onSuccess: () => getDraftPhotoId(part) !== previousPhotoId && onCaptured?.(),
    });
  }

  function continueInSettings() {
    capture.reset();
    openSettings();
  }

  return {
    capturePhoto,
    isCapturing: capture.isPending,
    hasFailed: capture.isError,
    isPermissionDenied: capture.data === 'denied',
    closePermissionPrompt: capture.reset,
    continueInSettings,
  };
}

/**
 * An upload that retries after a transient error. `requestUpload` receives a progress callback and
 * resolves to the updated profile. After a lost response, `isStored(profile, previousProfile)`
 * prevents a duplicate upload. `onStored` runs even if the screen has closed by then.
 */
export function usePhotoUpload({ requestUpload, isStored, onStored }) {
  const queryClient = useQueryClient();
  const { haptics } = getDevice();
  const [progress, setProgress] = useState(0);

  const upload = useMutation({
    async mutationFn(previousProfile) {
      const hasUpload = (profile) => Boolean(previousProfile) && isStored(profile, previousProfile);
      // A reconnection reloads the profile, which can show that an earlier attempt was stored.
      const cachedProfile = queryClient.getQueryData(driverKeys.profile);
      if (cachedProfile !== previousProfile && hasUpload(cachedProfile)) {
        return cachedProfile;
      }
      setProgress(0);
      return requestUpload(setProgress).catch((error) => recoverDriverProfile(error, hasUpload));
    },
    retry: shouldRetryRequest,
    onSuccess(profile) {
      haptics.playSuccess();
      queryClient.setQueryData(driverKeys.profile, profile);
      onStored();
    },
  });

  /** `onSent` receives the profile, and runs only while the screen is open. */
  function startUpload(onSent) {
    const previousProfile = upload.error?.isOutcomeUnknown
      ? upload.variables
      : queryClient.getQueryData(driverKeys.profile);
    upload.mutate(previousProfile, { onSuccess: onSent });
  }

  return {
    startUpload,
    clearError: upload.reset,
    isSending: upload.isPending,
    isRetrying: upload.isPending && upload.failureCount > 0,
    progress,
    error: upload.error,
  };
}

/** The draft and its photos are discarded only once the server has stored them. */
export function useDocumentUpload() {
  return usePhotoUpload({
    requestUpload: (onProgress) => uploadDocuments(useOnboardingStore.getState(), onProgress),
    isStored: (profile, previousProfile) => profile.submittedAt !== previousProfile.submittedAt,
    onStored() {
      discardDraft();
      setRecentSubmission(true);
    },
  });
}

function hasNewRenewal(document, profile, previousProfile) {
  // A profile that an earlier release cached has no `documents`.
  const [renewal, previousRenewal] = [profile, previousProfile].map(
    ({ documents = [] }) => documents.find((record) => record.document === document)?.renewal,
  );
  return Boolean(renewal) && renewal.id !== previousRenewal?.id;
}

/** The photo stays in the draft until it is sent, because an offer closes the screen. */
export function useRenewal(document) {
  const navigation = useNavigation();
  const { t } = useTranslation();
  const part = RENEWAL_PART_PREFIX + document;
  const upload = usePhotoUpload({
    requestUpload: (onProgress) => uploadRenewal(document, getDraftPhotoId(part), onProgress),
    isStored: (profile, previousProfile) => hasNewRenewal(document, profile, previousProfile),
    onStored() {
      discardDraftPhoto(part);
      showToast({ message: t('renewal.sent') });
    },
  });
  const capture = useDocumentCapture(part, { subject: document, onCaptured: upload.clearError });

  return {
    uri: useDocumentPhotoUri(part),
    capture,
    upload,
    sendPhoto: () => upload.startUpload(() => navigation.goBack()),
  };
}
