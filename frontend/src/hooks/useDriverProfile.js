import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { fetchDriverProfile } from '../services/driver';
import { useToast } from './useToast';

export const DRIVER_PROFILE_KEY = ['driver', 'profile'];

export function useDriverProfile() {
  return useQuery({ queryKey: DRIVER_PROFILE_KEY, queryFn: fetchDriverProfile });
}

/** A mutation whose `requestUpdate` resolves to the updated profile. A failure shows a toast. */
export function useDriverProfileUpdate(requestUpdate) {
  const queryClient = useQueryClient();
  const { showError } = useToast();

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
