import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { DEFAULT_COUNTRY_CODE, formatPhone, parsePhone } from '../../utils/phone';
import { useFormValidation } from '../common/useFormValidation';
import { useProfileUpdate } from './useProfileUpdate';

export function useEmergencyContactForm({ user, onDone }) {
  const { t } = useTranslation();
  const [edits, setEdits] = useState({});
  const saving = useProfileUpdate({
    successMessage: t('profile.contact.saved'),
    onSuccess: closeForm,
  });
  const removal = useProfileUpdate({
    successMessage: t('profile.contact.removed'),
    onSuccess: closeForm,
  });

  const nameText = edits.nameText ?? user.emergencyContactName ?? '';
  const phoneText = edits.phoneText ?? formatPhone(user.emergencyContactPhone ?? '');
  const name = nameText.trim();
  const phone = parsePhone(phoneText, DEFAULT_COUNTRY_CODE);
  const validation = useFormValidation({
    name: !name && t('profile.contact.missingName'),
    phone: getPhoneError(),
  });

  function getPhoneError() {
    if (!phone) {
      return t('auth.welcome.invalidPhone');
    }
    return phone === user.phone ? t('profile.contact.ownPhone') : null;
  }

  function applyEdit(edit) {
    setEdits((current) => ({ ...current, ...edit }));
    saving.clearErrors();
  }

  function closeForm() {
    setEdits({});
    saving.clearErrors();
    removal.clearErrors();
    validation.hideErrors();
    onDone();
  }

  function submitContact() {
    if (validation.validateForm()) {
      saving.updateProfile({ emergencyContactName: name, emergencyContactPhone: phone });
    }
  }

  function removeContact() {
    removal.updateProfile({ emergencyContactName: null, emergencyContactPhone: null });
  }

  return {
    nameText,
    setNameText: (text) => applyEdit({ nameText: text }),
    nameError: validation.getFieldError('name') ?? saving.errors.name,
    phoneText,
    setPhoneText: (text) => applyEdit({ phoneText: text }),
    phoneError: validation.getFieldError('phone') ?? saving.errors.phone,
    submitContact,
    isSaving: saving.isPending,
    removeContact,
    isRemoving: removal.isPending,
    requestError: saving.errors.form ?? removal.errors.form,
  };
}
