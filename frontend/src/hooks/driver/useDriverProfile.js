import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { fetchDriverProfile, updateDriverPreferences } from '../../services/api/driver';
import { driverKeys } from '../../services/api/queryKeys';
import { showError } from '../../stores/toastStore';

export function useDriverProfile() {
  return useQuery({ queryKey: driverKeys.profile, queryFn: fetchDriverProfile });
}

/** A mutation whose `requestUpdate` resolves to the updated profile. `reportError` shows a failure. */
export function useDriverProfileUpdate(requestUpdate, reportError = showError) {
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

/** `profile` holds only what the server has stored, so an unsent choice never looks saved. */
export function useDriverPreferences() {
  const { data: profile } = useDriverProfile();
  const update = useDriverProfileUpdate((preferences) => updateDriverPreferences(preferences));
  return { profile, savePreferences: update.mutate, isSaving: update.isPending };
}
