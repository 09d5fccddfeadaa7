import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { fetchDriverProfile, updateDriverPreferences } from '../../services/api/driver';
import { showError } from '../../stores/toastStore';

export const DRIVER_PROFILE_KEY = ['driver', 'profile'];

export function useDriverProfile() {
  return useQuery({ queryKey: DRIVER_PROFILE_KEY, queryFn: fetchDriverProfile });
}

/** A mutation whose `requestUpdate` resolves to the updated profile. A failure shows a toast. */
export function useDriverProfileUpdate(requestUpdate) {
  const queryClient = useQueryClient();

  return useMutation({
    mutationFn: requestUpdate,
    onSuccess: (profile) => queryClient.setQueryData(DRIVER_PROFILE_KEY, profile),
    onError(error) {
      showError(error);
      // After a timeout the server may have applied the change.
      queryClient.invalidateQueries({ queryKey: DRIVER_PROFILE_KEY });
    },
  });
}

/** `profile` holds only what the server has stored, so that she never relies on an unsent choice. */
export function useDriverPreferences() {
  const { data: profile } = useDriverProfile();
  const update = useDriverProfileUpdate((preferences) => updateDriverPreferences(preferences));
  return { profile, savePreferences: update.mutate, isSaving: update.isPending };
}
