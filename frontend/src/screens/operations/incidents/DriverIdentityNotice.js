import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { ActionNotice } from '../../../components/ui/ActionNotice';

/** The operator's instructions for an incident for which `isDriverIdentityIncident` is true. */
export function DriverIdentityNotice({ incident }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const driver = incident.reporter;

  return (
    <ActionNotice
      tone="accent"
      icon="user-x"
      message={t(`incidents.driverIdentity.${incident.incidentType}`, {
        context: incident.otherParty ? undefined : 'noRide',
        name: driver.name,
      })}
      actionLabel={t('incidents.driverIdentity.open')}
      onAction={() => navigation.navigate('Account', { userId: driver.id })}
    />
  );
}
