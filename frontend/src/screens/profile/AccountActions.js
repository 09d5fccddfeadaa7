import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet, Divider, ListRow } from '../../components/ui';
import { signOut, useSessionStore } from '../../stores/sessionStore';
import { ProfileSection } from './ProfileSection';

export function AccountActions() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { user, isSigningOut } = useSessionStore();
  const [isConfirmingSignOut, setIsConfirmingSignOut] = useState(false);

  return (
    <ProfileSection>
      <ListRow
        icon="log-out"
        title={t('profile.signOut')}
        onPress={() => setIsConfirmingSignOut(true)}
      />
      {user.role !== 'ops' && (
        <>
          <Divider />
          <ListRow
            icon="trash-2"
            title={t('profile.deletion.title')}
            onPress={() => navigation.navigate('DeleteAccount')}
          />
        </>
      )}
      <ConfirmSheet
        isVisible={isConfirmingSignOut}
        title={t('profile.signOutTitle')}
        message={t(`profile.signOutMessage.${user.role}`)}
        confirmLabel={t('profile.confirmSignOut')}
        cancelLabel={t('profile.staySignedIn')}
        isLoading={isSigningOut}
        onConfirm={signOut}
        onCancel={() => setIsConfirmingSignOut(false)}
      />
    </ProfileSection>
  );
}
