import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionNotice } from '../../components/ui/ActionNotice';
import { useUser } from '../../stores/sessionStore';
import { getContactName, getEmergencyContacts } from '../../utils/safety/emergencyContact';
import { ContactSheet } from './ContactSheet';

/** Asks the user to replace an emergency contact whose number cannot receive SMS. */
export function UnreachableContactNotice() {
  const { t } = useTranslation();
  const user = useUser();
  const [isEditing, setIsEditing] = useState(false);
  const contact = getEmergencyContacts(user).find(({ canReceiveSms }) => !canReceiveSms);

  if (!contact) {
    return null;
  }
  return (
    <>
      <ActionNotice
        icon="shield-off"
        tone="danger"
        message={t('profile.contact.unreachable', { name: getContactName(contact) })}
        actionLabel={t('profile.contact.replace')}
        onAction={() => setIsEditing(true)}
      />
      <ContactSheet
        user={user}
        contact={contact}
        isVisible={isEditing}
        onClose={() => setIsEditing(false)}
      />
    </>
  );
}
