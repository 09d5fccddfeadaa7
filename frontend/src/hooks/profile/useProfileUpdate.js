import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { updateUser } from '../../services/api/account';
import { applyUser } from '../../stores/sessionStore';
import { showToast } from '../../stores/toastStore';
import { getAccountErrors } from '../../utils/accountErrors';
import { NAME_LENGTH, parseName } from '../../utils/personName';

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

/** Returns a function that reloads the user, her saved places and her driver profile. */
export function useProfileRefresh() {
  const queryClient = useQueryClient();
  return () =>
    Promise.all([
      queryClient.invalidateQueries({ queryKey: ['account'] }),
      queryClient.invalidateQueries({ queryKey: ['driver'] }),
    ]);
}

export function useNameForm({ user, onDone }) {
  const { t } = useTranslation();
  const [editedText, setEditedText] = useState(null);
  const [wasSubmitted, setWasSubmitted] = useState(false);
  const saving = useProfileUpdate({
    successMessage: t('profile.name.saved'),
    onSuccess: closeForm,
  });
  const nameText = editedText ?? user.name;
  const name = parseName(nameText);

  function setNameText(text) {
    setEditedText(text);
    saving.clearErrors();
  }

  function closeForm() {
    setEditedText(null);
    setWasSubmitted(false);
    onDone();
  }

  function submitName() {
    setWasSubmitted(true);
    if (name) {
      saving.updateProfile({ name });
    }
  }

  return {
    nameText,
    setNameText,
    nameError:
      wasSubmitted && !name ? t('auth.registration.invalidName', NAME_LENGTH) : saving.errors.name,
    submitName,
    isSaving: saving.isPending,
    saveError: saving.errors.form,
  };
}
