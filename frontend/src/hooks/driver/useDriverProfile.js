import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import {
  fetchDriverProfile,
  setAvailability,
  updateDriverPreferences,
} from '../../services/api/driver';
import { recoverDriverProfile } from '../../services/api/lostResponse';
import { driverKeys } from '../../services/api/queryKeys';
import { showError } from '../../stores/toastStore';

export function useDriverProfile() {
  return useQuery({ queryKey: driverKeys.profile, queryFn: fetchDriverProfile });
}

function saveAvailability(online) {
  return setAvailability(online).catch((error) =>
    recoverDriverProfile(error, (profile) => profile.online === online),
  );
}

function hasPreferences(profile, preferences) {
  const stored = {
    acceptsMaleCompanion: profile.acceptsMaleCompanion,
    vehicleColour: profile.vehicle?.colour,
  };
  return Object.entries(preferences).every(([name, value]) => stored[name] === value);
}

function savePreferences(preferences) {
  return updateDriverPreferences(preferences).catch((error) =>
    recoverDriverProfile(error, (profile) => hasPreferences(profile, preferences)),
  );
}

/** A mutation whose `requestUpdate` resolves to the updated profile. `reportError` shows a failure. */
function useDriverProfileUpdate(requestUpdate, reportError = showError) {
  const queryClient = useQueryClient();

  return useMutation({
    mutationFn: requestUpdate,
    onSuccess: (profile) => queryClient.setQueryData(driverKeys.profile, profile),
    onError(error) {
      reportError(error);
      // After a timeout the server may have applied the change.
      queryClient.invalidateQueries({ queryKey: driverKeys.profile });
    },
  });
}

export function useAvailabilityUpdate(reportError) {
  return useDriverProfileUpdate(saveAvailability, reportError);
}

/** `profile` holds only what the server has stored, so an unsent choice never looks saved. */
export function useDriverPreferences() {
  const { data: profile } = useDriverProfile();
  const update = useDriverProfileUpdate(savePreferences);
  return { profile, savePreferences: update.mutate, isSaving: update.isPending };
}
