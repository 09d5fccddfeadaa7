import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { NAME_LENGTH, parseName } from '../utils/personName';
import { useProfileUpdate } from './useProfileUpdate';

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
