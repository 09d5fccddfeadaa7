import { useTranslation } from 'react-i18next';

import { Divider, ListRow, Screen } from '../../components/ui';
import { refetchProfile } from '../../hooks/profile/useProfileUpdate';
import { useUser } from '../../stores/sessionStore';
import { InboxBell } from '../inbox/InboxBell';
import { AccountActions } from './AccountActions';
import { DriverIdentity, DriverVehicle } from './DriverDetails';
import { DriverPreferences } from './DriverPreferences';
import { EmergencyCallRow } from './EmergencyCallRow';
import { EmergencyContacts } from './EmergencyContacts';
import { Identity } from './Identity';
import { LanguageRow } from './LanguageButton';
import { ProfileSection } from './ProfileSection';
import { RegularDriverList } from './RegularDriverList';
import { SavedPlaceList } from './SavedPlaceList';

/** A tab for passengers and drivers. Operations opens it from the header, on top of its tabs. */
export function ProfileScreen({ navigation }) {
  const { t } = useTranslation();
  const user = useUser();
  const isOperator = user.role === 'ops';

  return (
    <Screen
      title={t('profile.title')}
      hasTabBar={!isOperator}
      onBack={isOperator ? navigation.goBack : undefined}
      onRefresh={refetchProfile}
      headerRight={<InboxBell />}
    >
      {user.role === 'driver' ? <DriverIdentity user={user} /> : <Identity user={user} />}
      {!isOperator && <EmergencyContacts user={user} />}
      {!isOperator && <EmergencyCallRow />}
      {user.role === 'passenger' && <SavedPlaceList />}
      {user.role === 'passenger' && <RegularDriverList />}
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
      </ProfileSection>
      <AccountActions />
    </Screen>
  );
}
