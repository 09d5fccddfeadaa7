import { useMutation } from '@tanstack/react-query';

import { updateUser } from '../services/account';
import { applyUser } from '../stores/sessionStore';
import { showToast } from '../stores/toastStore';
import { getAccountErrors } from '../utils/accountErrors';

export function useProfileUpdate({ successMessage, onSuccess }) {
  const update = useMutation({
    mutationFn: updateUser,
    onSuccess: (user) => {
      applyUser(user);
      showToast({ message: successMessage });
      onSuccess();
    },
  });

  function clearErrors() {
    // Resetting a pending mutation would enable its button again.
    if (update.isError) {
      update.reset();
    }
  }

  return {
    updateProfile: update.mutate,
    isPending: update.isPending,
    errors: getAccountErrors(update.error),
    clearErrors,
  };
}
