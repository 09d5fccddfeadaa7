import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Divider, IconCircle, ListRow, Notice, Text, TextLink } from '../../components/ui';
import { spacing } from '../../theme';
import { formatPhone } from '../../utils/phone';
import {
  getContactName,
  getEmergencyContacts,
  MAX_CONTACT_COUNT,
} from '../../utils/safety/emergencyContact';
import { ContactSheet } from './ContactSheet';
import { NightSharing } from './NightSharing';
import { ProfileSection } from './ProfileSection';

export function EmergencyContacts({ user }) {
  const { t } = useTranslation();
  const contacts = getEmergencyContacts(user);

  return (
    <ProfileSection title={t('profile.contact.listTitle')}>
      {contacts.map((contact) => (
        <ContactRow key={contact.phone} user={user} contact={contact} />
      ))}
      {contacts.length < MAX_CONTACT_COUNT && (
        <AddContactRow user={user} isFirst={contacts.length === 0} />
      )}
      <Text variant="bodySmall" color="textSecondary" style={styles.purpose}>
        {t('profile.contact.purpose', { limit: MAX_CONTACT_COUNT })}
      </Text>
      {user.role === 'passenger' && <NightSharing contacts={contacts} />}
    </ProfileSection>
  );
}

function ContactRow({ user, contact }) {
  const { t } = useTranslation();
  const [isEditing, setIsEditing] = useState(false);
  const name = getContactName(contact);

  return (
    <>
      <ListRow
        leading={
          contact.canReceiveSms ? (
            <IconCircle name="shield-check" tone="accent" />
          ) : (
            <IconCircle name="shield-off" tone="danger" />
          )
        }
        title={name}
        subtitle={contact.name && formatPhone(contact.phone)}
        trailing={
          <TextLink
            label={t('profile.contact.change')}
            aria-label={t('profile.contact.changeNamed', { name })}
            onPress={() => setIsEditing(true)}
            style={styles.link}
          />
        }
      />
      {!contact.canReceiveSms && (
        <Notice
          tone="danger"
          message={t('profile.contact.unreachable', { name })}
          style={styles.warning}
        />
      )}
      <Divider />
      <ContactSheet
        user={user}
        contact={contact}
        isVisible={isEditing}
        onClose={() => setIsEditing(false)}
      />
    </>
  );
}

function AddContactRow({ user, isFirst }) {
  const { t } = useTranslation();
  const [isAdding, setIsAdding] = useState(false);

  return (
    <>
      <ListRow
        icon="plus"
        title={t(isFirst ? 'profile.contact.add' : 'profile.contact.addAnother')}
        subtitle={isFirst && t('profile.contact.emptySubtitle')}
        onPress={() => setIsAdding(true)}
      />
      <ContactSheet user={user} isVisible={isAdding} onClose={() => setIsAdding(false)} />
    </>
  );
}

const styles = StyleSheet.create({
  link: { alignItems: 'flex-end' },
  warning: { marginBottom: spacing.md },
  purpose: { marginTop: spacing.sm, marginBottom: spacing.md },
});
