import { useTranslation } from 'react-i18next';

import { NameAndPhoneFields } from '../../components/NameAndPhoneFields';
import { Button, ModalSheet, Notice } from '../../components/ui';
import { useEmergencyContactForm } from '../../hooks/profile/useEmergencyContactForm';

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
  return (
    <>
      <NameAndPhoneFields
        form={form}
        nameLabel={t('profile.contact.nameLabel')}
        phoneLabel={t('profile.contact.phoneLabel')}
        onSubmit={form.submitContact}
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
