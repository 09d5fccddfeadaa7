import { useTranslation } from 'react-i18next';

import { Badge, ListRow } from '../../components';
import { useLocationPermissionRequest } from '../../hooks/useLocationPermissionRequest';
import { useSosTrackingStatus } from '../../hooks/useSosTracking';

/** Says whether the phone's position reaches the server. Without permission, a press asks for it. */
export function LocationStatusRow() {
  const { t } = useTranslation();
  const status = useSosTrackingStatus();
  const requestPermission = useLocationPermissionRequest();

  return (
    <ListRow
      icon="navigation"
      title={t('safety.sos.location')}
      subtitle={t(`safety.sos.locationStatus.${status}`)}
      trailing={
        status === 'sending' ? <Badge tone="success" label={t('safety.sos.badge.live')} /> : null
      }
      onPress={status === 'denied' ? requestPermission : undefined}
    />
  );
}
