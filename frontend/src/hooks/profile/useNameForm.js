import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { NAME_LENGTH, parseName } from '../../utils/personName';
import { useFormValidation } from '../common/useFormValidation';
import { saveName, useProfileUpdate } from './useProfileUpdate';

export function useNameForm({ user, onDone }) {
  const { t } = useTranslation();
  const [editedText, setEditedText] = useState(null);
  const saving = useProfileUpdate({
    mutationFn: saveName,
    successMessage: t('profile.name.saved'),
    onSuccess: closeForm,
  });
  const nameText = editedText ?? user.name;
  const name = parseName(nameText);
  const validation = useFormValidation({
    name: !name && t('auth.registration.invalidName', NAME_LENGTH),
  });

  function setNameText(text) {
    setEditedText(text);
    saving.clearErrors();
  }

  function closeForm() {
    setEditedText(null);
    validation.hideErrors();
    onDone();
  }

  function submitName() {
    if (validation.validateForm()) {
      saving.updateProfile(name);
    }
  }

  return {
    nameText,
    setNameText,
    nameError: validation.getFieldError('name') ?? saving.errors.name,
    submitName,
    isSaving: saving.isPending,
    saveError: saving.errors.form,
  };
}
