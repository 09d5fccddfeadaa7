import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { IconCircle, ListRow, Notice, Text, TextLink } from '../../components/ui';
import { spacing } from '../../theme';
import { formatPhone } from '../../utils/phone';
import { hasUnreachableContact } from '../../utils/safety/emergencyContact';
import { ContactSheet } from './ContactSheet';
import { NightSharing } from './NightSharing';
import { ProfileSection } from './ProfileSection';

export function EmergencyContact({ user }) {
  const { t } = useTranslation();
  const [isEditing, setIsEditing] = useState(false);
  const hasContact = Boolean(user.emergencyContactPhone);
  const isUnreachable = hasUnreachableContact(user);

  return (
    <ProfileSection title={t('profile.contact.title')}>
      <ListRow
        leading={
          isUnreachable ? (
            <IconCircle name="shield-off" tone="danger" />
          ) : (
            <IconCircle name="shield-check" tone="accent" />
          )
        }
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
      {isUnreachable ? (
        <Notice
          tone="danger"
          message={t('profile.contact.unreachable', { name: user.emergencyContactName })}
          style={styles.purpose}
        />
      ) : (
        <Text variant="bodySmall" color="textSecondary" style={styles.purpose}>
          {t('profile.contact.purpose')}
        </Text>
      )}
      {user.role === 'passenger' && <NightSharing user={user} />}
      <ContactSheet user={user} isVisible={isEditing} onClose={() => setIsEditing(false)} />
    </ProfileSection>
  );
}

const styles = StyleSheet.create({
  link: { alignItems: 'flex-end' },
  purpose: { marginBottom: spacing.md },
});
