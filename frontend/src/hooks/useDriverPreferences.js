import { useMutation, useQueryClient } from '@tanstack/react-query';

import { updateDriverPreferences } from '../services/driver';
import { DRIVER_PROFILE_KEY, useDriverProfile } from './useDriverProfile';
import { useToast } from './useToast';

/** `profile` holds only what the server has stored, so that she never relies on an unsent choice. */
export function useDriverPreferences() {
  const queryClient = useQueryClient();
  const { showError } = useToast();
  const { data: profile } = useDriverProfile();
  const update = useMutation({
    mutationFn: (preferences) => updateDriverPreferences(preferences),
    onSuccess: (savedProfile) => queryClient.setQueryData(DRIVER_PROFILE_KEY, savedProfile),
    onError(error) {
      showError(error);
      // After a timeout the server may have applied the change.
      queryClient.invalidateQueries({ queryKey: DRIVER_PROFILE_KEY });
    },
  });
  return { profile, savePreferences: update.mutate, isSaving: update.isPending };
}
