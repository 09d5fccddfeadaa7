import { useTranslation } from 'react-i18next';

import { useDriverPreferences } from '../../hooks/driver/useDriverProfile';
import { ProfileSection } from './ProfileSection';
import { SwitchRow } from './SwitchRow';

/** Empty until the driver has submitted documents, which offers require. */
export function DriverPreferences() {
  const { t } = useTranslation();
  const { profile, savePreferences, isSaving } = useDriverPreferences();

  if (!profile?.verification) {
    return null;
  }
  return (
    <ProfileSection title={t('profile.requests.title')}>
      <SwitchRow
        label={t('profile.requests.maleCompanion')}
        description={t(
          `profile.requests.${profile.acceptsMaleCompanion ? 'accepted' : 'declined'}`,
        )}
        value={profile.acceptsMaleCompanion}
        disabled={isSaving}
        onValueChange={(acceptsMaleCompanion) => savePreferences({ acceptsMaleCompanion })}
      />
    </ProfileSection>
  );
}
