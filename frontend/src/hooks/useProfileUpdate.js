import { useMutation } from '@tanstack/react-query';

import { updateUser } from '../services/account';
import { applyUser } from '../stores/sessionStore';
import { showToast } from '../stores/toastStore';
import { getErrorMessage } from '../utils/errorMessage';

export function useProfileUpdate({ successMessage, onSuccess }) {
  const update = useMutation({
    mutationFn: updateUser,
    onSuccess: (user) => {
      applyUser(user);
      showToast({ message: successMessage });
      onSuccess();
    },
  });

  return {
    updateProfile: update.mutate,
    isPending: update.isPending,
    errorMessage: update.error && getErrorMessage(update.error),
  };
}
