import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';
import { Linking } from 'react-native';

import { getDevice } from '../services/device';
import { setAvailability } from '../services/driver';
import { DRIVER_PROFILE_KEY } from './useDriverProfile';
import { useToast } from './useToast';

// Both systems offer the background permission only after the foreground one is granted.
async function requestTrackingPermission() {
  const { location } = getDevice();
  return (
    (await location.requestPermission()) === 'granted' &&
    (await location.requestBackgroundPermission()) === 'granted'
  );
}

/**
 * Going online requires background location. `permissionPrompt` is 'disclosure' before the system
 * asks for it, 'settings' after a refusal, and otherwise null.
 */
export function useAvailability() {
  const queryClient = useQueryClient();
  const { showError } = useToast();
  const [permissionPrompt, setPermissionPrompt] = useState(null);

  const availability = useMutation({
    mutationFn: (online) => setAvailability(online),
    onSuccess: (profile) => queryClient.setQueryData(DRIVER_PROFILE_KEY, profile),
    onError(error) {
      showError(error);
      // After a timeout the server may have applied the change.
      queryClient.invalidateQueries({ queryKey: DRIVER_PROFILE_KEY });
    },
  });

  const permissionRequest = useMutation({
    mutationFn: requestTrackingPermission,
    onSettled(isGranted) {
      setPermissionPrompt(isGranted ? null : 'settings');
      if (isGranted) {
        availability.mutate(true);
      }
    },
  });

  async function setOnline(online) {
    if (online && (await getDevice().location.getBackgroundPermission()) !== 'granted') {
      setPermissionPrompt('disclosure');
    } else {
      availability.mutate(online);
    }
  }

  async function openSettings() {
    setPermissionPrompt(null);
    try {
      await Linking.openSettings();
    } catch (error) {
      showError(error);
    }
  }

  return {
    setOnline,
    isSaving: availability.isPending,
    permissionPrompt,
    confirmPermissionPrompt:
      permissionPrompt === 'settings' ? openSettings : () => permissionRequest.mutate(),
    closePermissionPrompt: () => setPermissionPrompt(null),
  };
}
