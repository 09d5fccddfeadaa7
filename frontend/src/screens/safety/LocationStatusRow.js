import { useTranslation } from 'react-i18next';

import { Badge, ListRow } from '../../components/ui';
import { useLocationPermissionRequest } from '../../hooks/booking/useCurrentPlace';
import { useSosTrackingStatus } from '../../hooks/safety/useActiveSos';
import { refreshSosLocationAccess, requestSosLocationServices } from '../../stores/sosLifecycle';

/**
 * Shows whether the position reaches the server. If a setting blocks it, a press requests that
 * setting.
 */
export function LocationStatusRow() {
  const { t } = useTranslation();
  const status = useSosTrackingStatus();
  const requestPermission = useLocationPermissionRequest();
  const isLive = status === 'sending' || status === 'sendingInBackground';
  const actionsByStatus = {
    denied: () => requestPermission().then(refreshSosLocationAccess),
    servicesOff: requestSosLocationServices,
  };

  return (
    <ListRow
      icon="navigation"
      title={t('safety.sos.location')}
      subtitle={t(`safety.sos.locationStatus.${status}`)}
      trailing={isLive ? <Badge tone="success" label={t('safety.sos.badge.live')} /> : null}
      onPress={actionsByStatus[status]}
    />
  );
}
