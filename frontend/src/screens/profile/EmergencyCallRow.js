import { useTranslation } from 'react-i18next';

import { IconCircle, ListRow } from '../../components/ui';
import { useEmergencyCall } from '../../hooks/safety/useEmergencyCall';
import { ProfileSection } from './ProfileSection';

export function EmergencyCallRow() {
  const { t } = useTranslation();
  const { number, openDialler } = useEmergencyCall();
  return (
    <ProfileSection>
      <ListRow
        leading={<IconCircle name="phone-call" tone="danger" />}
        title={t('safety.call.title')}
        subtitle={t('safety.call.hint', { number })}
        onPress={openDialler}
      />
    </ProfileSection>
  );
}
