import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { fetchUser, registerUser } from '../../services/api/account';
import { getDevice } from '../../services/device';
import { getChosenLanguage } from '../../stores/languageStore';
import { completeRegistration } from '../../stores/sessionStore';
import { getAccountErrors } from '../../utils/accountErrors';
import { NAME_LENGTH, parseName } from '../../utils/personName';
import { useFormValidation } from '../common/useFormValidation';

// The account already exists when the response to an earlier attempt was lost.
async function ensureUserIsRegistered(registration) {
  try {
    return await registerUser(registration);
  } catch (error) {
    if (error.code === 'already_registered') {
      return fetchUser();
    }
    throw error;
  }
}

export function useRegistrationForm() {
  const { t } = useTranslation();
  const { haptics } = getDevice();
  const [nameText, setNameText] = useState('');
  const [role, setRole] = useState('passenger');
  const saving = useMutation({
    mutationFn: ensureUserIsRegistered,
    onSuccess: completeRegistration,
  });
  const name = parseName(nameText);
  const validation = useFormValidation({
    name: !name && t('auth.registration.invalidName', NAME_LENGTH),
  });
  const errors = getAccountErrors(saving.error);

  function changeNameText(text) {
    setNameText(text);
    if (errors.name) {
      saving.reset();
    }
  }

  function selectRole(nextRole) {
    haptics.playSelection();
    setRole(nextRole);
  }

  function submitRegistration() {
    if (validation.validateForm()) {
      saving.mutate({ name, role, language: getChosenLanguage() });
    }
  }

  return {
    nameText,
    setNameText: changeNameText,
    nameError: validation.getFieldError('name') ?? errors.name,
    role,
    selectRole,
    submitRegistration,
    isSaving: saving.isPending,
    saveError: errors.form,
  };
}
