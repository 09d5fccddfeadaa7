import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import {
  Button,
  IconCircle,
  ListRow,
  ModalSheet,
  Notice,
  Text,
  TextField,
  TextLink,
} from '../../components';
import { useEmergencyContactForm } from '../../hooks/useEmergencyContactForm';
import { spacing } from '../../theme';
import { NAME_LENGTH } from '../../utils/personName';
import { formatPhone } from '../../utils/phone';
import { NightSharing } from './NightSharing';
import { ProfileSection } from './ProfileSection';

export function EmergencyContact({ user }) {
  const { t } = useTranslation();
  const [isEditing, setIsEditing] = useState(false);
  const closeSheet = () => setIsEditing(false);
  const form = useEmergencyContactForm({ user, onDone: closeSheet });
  const hasContact = Boolean(user.emergencyContactPhone);

  return (
    <ProfileSection title={t('profile.contact.title')}>
      <ListRow
        leading={<IconCircle name="shield-check" tone="accent" />}
        title={hasContact ? user.emergencyContactName : t('profile.contact.emptyTitle')}
        subtitle={
          hasContact ? formatPhone(user.emergencyContactPhone) : t('profile.contact.emptySubtitle')
        }
        trailing={
          <TextLink
            label={t(hasContact ? 'profile.contact.change' : 'profile.contact.add')}
            onPress={() => setIsEditing(true)}
            style={styles.link}
          />
        }
      />
      <Text variant="bodySmall" color="textSecondary" style={styles.purpose}>
        {t('profile.contact.purpose')}
      </Text>
      {user.role === 'passenger' && <NightSharing user={user} />}
      <ModalSheet isVisible={isEditing} title={t('profile.contact.title')} onClose={closeSheet}>
        <ContactForm form={form} hasContact={hasContact} />
      </ModalSheet>
    </ProfileSection>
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

const styles = StyleSheet.create({
  link: { alignItems: 'flex-end' },
  purpose: { marginBottom: spacing.md },
});
