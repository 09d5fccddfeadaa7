import { useMutation } from '@tanstack/react-query';

import { updateUser } from '../services/account';
import { applyUser } from '../stores/sessionStore';
import { useToast } from './useToast';

/** The user changes only once the server has stored the choice, so she never relies on an unsent one. */
export function useNightSharing() {
  const { showError } = useToast();
  const update = useMutation({
    mutationFn: (sharesNightTrips) => updateUser({ sharesNightTrips }),
    onSuccess: (user) => applyUser(user),
    onError: showError,
  });
  return { saveNightSharing: update.mutate, isSaving: update.isPending };
}
