import { useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, ModalSheet, Notice, TextField } from '../../components/ui';
import { useEmergencyContactForm } from '../../hooks/profile/useEmergencyContactForm';
import { NAME_LENGTH } from '../../utils/personName';

/** Keeps the form's state while hidden, so closing the sheet by accident loses no text. */
export function ContactSheet({ user, contact, isVisible, onClose }) {
  const { t } = useTranslation();
  const form = useEmergencyContactForm({ user, contact, onDone: onClose });
  return (
    <ModalSheet isVisible={isVisible} title={t('profile.contact.title')} onClose={onClose}>
      <ContactForm form={form} hasContact={Boolean(contact)} />
    </ModalSheet>
  );
}

function ContactForm({ form, hasContact }) {
  const { t } = useTranslation();
  const phoneInputRef = useRef(null);
  return (
    <>
      <TextField
        label={t('profile.contact.nameLabel')}
        value={form.nameText}
        onChangeText={form.setNameText}
        error={form.nameError}
        maxLength={NAME_LENGTH.max}
        autoCapitalize="words"
        autoCorrect={false}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => phoneInputRef.current.focus()}
      />
      <TextField
        ref={phoneInputRef}
        label={t('profile.contact.phoneLabel')}
        value={form.phoneText}
        onChangeText={form.setPhoneText}
        onSubmitEditing={form.submitContact}
        error={form.phoneError}
        inputMode="tel"
      />
      <Notice icon="info" message={t('profile.contact.phoneHint')} />
      {form.requestError && <Notice tone="danger" message={form.requestError} />}
      <Button label={t('profile.save')} isLoading={form.isSaving} onPress={form.submitContact} />
      {hasContact && (
        <Button
          variant="text"
          label={t('profile.contact.remove')}
          isLoading={form.isRemoving}
          onPress={form.removeContact}
        />
      )}
    </>
  );
}
