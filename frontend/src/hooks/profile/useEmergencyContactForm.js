import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { DEFAULT_COUNTRY_CODE, formatPhone, parsePhone } from '../../utils/phone';
import { getEmergencyContacts, updateContact } from '../../utils/safety/emergencyContact';
import { useFormValidation } from '../common/useFormValidation';
import { saveContacts, useProfileUpdate } from './useProfileUpdate';

/** Edits `contact`, or adds a contact if it is undefined. */
export function useEmergencyContactForm({ user, contact, onDone }) {
  const { t } = useTranslation();
  const [edits, setEdits] = useState({});
  const saving = useProfileUpdate({
    mutationFn: saveContacts,
    successMessage: t('profile.contact.saved'),
    onSuccess: closeForm,
  });
  const removal = useProfileUpdate({
    mutationFn: saveContacts,
    successMessage: t('profile.contact.removed'),
    onSuccess: closeForm,
  });

  const contacts = getEmergencyContacts(user);
  const otherContacts = contacts.filter((other) => other.phone !== contact?.phone);
  const nameText = edits.nameText ?? contact?.name ?? '';
  const phoneText = edits.phoneText ?? formatPhone(contact?.phone ?? '');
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
    if (otherContacts.some((other) => other.phone === phone)) {
      return t('errors.duplicate_contact');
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
      saving.updateProfile(
        contact
          ? updateContact(contacts, contact.phone, { name, phone })
          : [...contacts, { name, phone, sharesNightTrips: false }],
      );
    }
  }

  function removeContact() {
    removal.updateProfile(otherContacts);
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
