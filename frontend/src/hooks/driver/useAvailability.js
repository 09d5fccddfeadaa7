import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';
import { deviceKeys } from '../../services/api/queryKeys';
import { getDevice } from '../../services/device';
import { requestNotificationPermission } from '../../services/notifications/notifications';
import { showError } from '../../stores/toastStore';
import { useOpenSettings } from '../common/useExternalApps';
import { useOpenCheckIn } from './useCheckIn';
import { useAvailabilityUpdate } from './useDriverProfile';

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
  const { haptics } = getDevice();
  const openSettings = useOpenSettings();
  const [permissionPrompt, setPermissionPrompt] = useState(null);
  const openCheckIn = useOpenCheckIn();
  const availability = useAvailabilityUpdate((error) =>
    error.code === 'selfie_required' ? openCheckIn() : showError(error),
  );

  // A refusal of notifications does not prevent going online: Home shows a warning.
  async function goOnline() {
    if (!(await getDevice().location.hasServicesEnabled())) {
      setPermissionPrompt('services');
      return;
    }
    await requestNotificationPermission();
    await queryClient.invalidateQueries({ queryKey: deviceKeys.driverPermissions });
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

async function readPermissions() {
  const { location, notifications } = getDevice();
  return {
    isLocationMissing: (await location.getBackgroundPermission()) !== 'granted',
    areNotificationsDenied: (await notifications.getPermission()) === 'denied',
  };
}

/** Permissions can change in Settings at any time, so each return to the foreground reads them. */
export function useDriverPermissions() {
  const { data } = useQuery({ queryKey: deviceKeys.driverPermissions, queryFn: readPermissions });
  return data ?? { isLocationMissing: false, areNotificationsDenied: false };
}
