import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';

import { getDevice } from '../services/device';
import { setAvailability } from '../services/driver';
import { requestNotificationPermission } from '../services/notifications';
import { DRIVER_PERMISSIONS_KEY } from './useDriverPermissions';
import { useDriverProfileUpdate } from './useDriverProfile';
import { useHaptics } from './useHaptics';
import { useOpenSettings } from './useOpenSettings';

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
 * asks for it, 'settings' after a refusal, 'services' while Location is off, and otherwise null.
 */
export function useAvailability() {
  const queryClient = useQueryClient();
  const haptics = useHaptics();
  const openSettings = useOpenSettings();
  const [permissionPrompt, setPermissionPrompt] = useState(null);
  const availability = useDriverProfileUpdate(setAvailability);

  // A refusal of notifications does not keep the driver offline: Home shows a warning.
  async function goOnline() {
    if (!(await getDevice().location.hasServicesEnabled())) {
      setPermissionPrompt('services');
      return;
    }
    await requestNotificationPermission();
    await queryClient.invalidateQueries({ queryKey: DRIVER_PERMISSIONS_KEY });
    availability.mutate(true);
  }

  const permissionRequest = useMutation({
    mutationFn: requestTrackingPermission,
    onSettled(isGranted) {
      setPermissionPrompt(isGranted ? null : 'settings');
      if (isGranted) {
        goOnline();
      }
    },
  });

  async function setOnline(online) {
    haptics.playSelection();
    if (!online) {
      availability.mutate(false);
    } else if ((await getDevice().location.getBackgroundPermission()) === 'granted') {
      await goOnline();
    } else {
      setPermissionPrompt('disclosure');
    }
  }

  return {
    setOnline,
    isSaving: availability.isPending,
    permissionPrompt,
    requestPermission: () => permissionRequest.mutate(),
    isRequestingPermission: permissionRequest.isPending,
    async enableServices() {
      setPermissionPrompt(null);
      if (await getDevice().location.requestServices()) {
        await goOnline();
      }
    },
    continueInSettings() {
      setPermissionPrompt(null);
      openSettings();
    },
    closePermissionPrompt: () => setPermissionPrompt(null),
  };
}
