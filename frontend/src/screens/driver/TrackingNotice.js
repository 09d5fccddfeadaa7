import { useTranslation } from 'react-i18next';

import { Notice } from '../../components/ui';
import { ActionNotice } from '../../components/ui/ActionNotice';
import { useTrackingProblem } from '../../hooks/driver/useDriverTracking';
import { useIsOffline, useSocketStatus } from '../../stores/connectionStore';
import { requestLocationServices } from '../../stores/driverTracking';
import { SettingsWarning } from './SettingsWarning';

const WARNINGS = {
  locationRevoked: { icon: 'map-pin', tone: 'danger', messageKey: 'driver.permission.revoked' },
  locationInterrupted: {
    icon: 'map-pin',
    tone: 'danger',
    messageKey: 'driver.tracking.interrupted',
  },
  notificationsDenied: { icon: 'bell-off', tone: 'neutral', messageKey: 'driver.alerts.denied' },
};

/** Warns the driver when pings do not reach the server, or offers may be missed. */
export function TrackingNotice() {
  const { t } = useTranslation();
  const problem = useTrackingProblem();
  const hasConnectionBanner = useIsOffline();
  const isReconnecting = useSocketStatus() === 'closed' && !hasConnectionBanner;

  if (problem === 'locationOff') {
    return (
      <ActionNotice
        icon="map-pin"
        tone="danger"
        message={t('driver.locationOff.warning')}
        actionLabel={t('driver.locationOff.turnOn')}
        onAction={requestLocationServices}
      />
    );
  }
  if (problem) {
    const { messageKey, ...appearance } = WARNINGS[problem];
    return <SettingsWarning {...appearance} message={t(messageKey)} />;
  }
  return isReconnecting && <Notice icon="refresh-cw" message={t('driver.tracking.reconnecting')} />;
}
