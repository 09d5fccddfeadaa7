import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet, Divider, ListRow, Screen } from '../../components';
import { useSession } from '../../hooks/useSession';
import { DriverIdentity, DriverVehicle } from '../profile/DriverDetails';
import { DriverPreferences } from '../profile/DriverPreferences';
import { EmergencyCallRow } from '../profile/EmergencyCallRow';
import { EmergencyContact } from '../profile/EmergencyContact';
import { Identity } from '../profile/Identity';
import { NightSharing } from '../profile/NightSharing';
import { ProfileSection } from '../profile/ProfileSection';
import { SavedPlaceList } from '../profile/SavedPlaceList';
import { InboxBell } from './InboxBell';
import { LanguageRow } from './LanguageButton';

/** A tab for passengers and drivers. Operations opens it from the header, on top of its tabs. */
export function ProfileScreen({ navigation }) {
  const { t } = useTranslation();
  const { user, signOut, isSigningOut } = useSession();
  const [isConfirmingSignOut, setIsConfirmingSignOut] = useState(false);
  const isOperator = user.role === 'ops';

  return (
    <Screen
      title={t('profile.title')}
      hasTabBar={!isOperator}
      onBack={isOperator ? navigation.goBack : undefined}
      headerRight={<InboxBell />}
    >
      {user.role === 'driver' ? <DriverIdentity user={user} /> : <Identity user={user} />}
      {!isOperator && <EmergencyContact user={user} />}
      {!isOperator && <EmergencyCallRow />}
      {user.role === 'passenger' && <NightSharing user={user} />}
      {user.role === 'passenger' && <SavedPlaceList />}
      {user.role === 'driver' && <DriverPreferences />}
      {user.role === 'driver' && <DriverVehicle />}
      <ProfileSection>
        <LanguageRow />
        <Divider />
        {user.role === 'passenger' && (
          <>
            <ListRow
              icon="cash"
              title={t('payment.fee.title')}
              onPress={() => navigation.navigate('Fees')}
            />
            <Divider />
          </>
        )}
        <ListRow
          icon="lock"
          title={t('auth.privacy.title')}
          onPress={() => navigation.navigate('Privacy')}
        />
        <Divider />
        <ListRow
          icon="log-out"
          title={t('profile.signOut')}
          onPress={() => setIsConfirmingSignOut(true)}
        />
        <Divider />
        <ListRow
          icon="trash-2"
          title={t('profile.deletion.title')}
          onPress={() => navigation.navigate('DeleteAccount')}
        />
      </ProfileSection>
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
    </Screen>
  );
}
