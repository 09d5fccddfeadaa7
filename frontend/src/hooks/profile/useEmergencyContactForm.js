import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { updateUser } from '../../services/api/account';
import { applyUser } from '../../stores/sessionStore';
import { showError } from '../../stores/toastStore';
import { DEFAULT_COUNTRY_CODE, formatPhone, parsePhone } from '../../utils/phone';
import { useProfileUpdate } from './useProfileUpdate';

export function useEmergencyContactForm({ user, onDone }) {
  const { t } = useTranslation();
  const [edits, setEdits] = useState({});
  const [wasSubmitted, setWasSubmitted] = useState(false);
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
  const nameError = name ? null : t('profile.contact.missingName');
  const phoneError = getPhoneError();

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
    setWasSubmitted(false);
    onDone();
  }

  function submitContact() {
    setWasSubmitted(true);
    if (!nameError && !phoneError) {
      saving.updateProfile({ emergencyContactName: name, emergencyContactPhone: phone });
    }
  }

  function removeContact() {
    removal.updateProfile({ emergencyContactName: null, emergencyContactPhone: null });
  }

  return {
    nameText,
    setNameText: (text) => applyEdit({ nameText: text }),
    nameError: wasSubmitted ? (nameError ?? saving.errors.name) : null,
    phoneText,
    setPhoneText: (text) => applyEdit({ phoneText: text }),
    phoneError: wasSubmitted ? (phoneError ?? saving.errors.phone) : null,
    submitContact,
    isSaving: saving.isPending,
    removeContact,
    isRemoving: removal.isPending,
    requestError: saving.errors.form ?? removal.errors.form,
  };
}

/** The user changes only once the server has stored the choice, so she never relies on an unsent one. */
export function useNightSharing() {
  const update = useMutation({
    mutationFn: (sharesNightTrips) => updateUser({ sharesNightTrips }),
    onSuccess: (user) => applyUser(user),
    onError: showError,
  });
  return { saveNightSharing: update.mutate, isSaving: update.isPending };
}
