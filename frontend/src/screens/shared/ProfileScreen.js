import { useTranslation } from 'react-i18next';

import { Divider, ListRow, Screen } from '../../components';
import { useProfileRefresh } from '../../hooks/useProfileRefresh';
import { useSession } from '../../hooks/useSession';
import { AccountActions } from '../profile/AccountActions';
import { DriverIdentity, DriverVehicle } from '../profile/DriverDetails';
import { DriverPreferences } from '../profile/DriverPreferences';
import { EmergencyCallRow } from '../profile/EmergencyCallRow';
import { EmergencyContact } from '../profile/EmergencyContact';
import { Identity } from '../profile/Identity';
import { ProfileSection } from '../profile/ProfileSection';
import { SavedPlaceList } from '../profile/SavedPlaceList';
import { InboxBell } from './InboxBell';
import { LanguageRow } from './LanguageButton';

/** A tab for passengers and drivers. Operations opens it from the header, on top of its tabs. */
export function ProfileScreen({ navigation }) {
  const { t } = useTranslation();
  const { user } = useSession();
  const refreshProfile = useProfileRefresh();
  const isOperator = user.role === 'ops';

  return (
    <Screen
      title={t('profile.title')}
      hasTabBar={!isOperator}
      onBack={isOperator ? navigation.goBack : undefined}
      onRefresh={refreshProfile}
      headerRight={<InboxBell />}
    >
      {user.role === 'driver' ? <DriverIdentity user={user} /> : <Identity user={user} />}
      {!isOperator && <EmergencyContact user={user} />}
      {!isOperator && <EmergencyCallRow />}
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
      </ProfileSection>
      <AccountActions />
    </Screen>
  );
}
