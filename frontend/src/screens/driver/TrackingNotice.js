import { useTranslation } from 'react-i18next';

import { Notice } from '../../components';
import { useTrackingProblem } from '../../hooks/useDriverTracking';
import { useIsOffline } from '../../hooks/useIsOffline';
import { useSocketStatus } from '../../hooks/useSocketStatus';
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

/** Warns the driver when her position does not reach the server, or offers may not reach her. */
export function TrackingNotice() {
  const { t } = useTranslation();
  const problem = useTrackingProblem();
  const hasConnectionBanner = useIsOffline();
  const isReconnecting = useSocketStatus() === 'closed' && !hasConnectionBanner;

  if (problem) {
    const { messageKey, ...appearance } = WARNINGS[problem];
    return <SettingsWarning {...appearance} message={t(messageKey)} />;
  }
  return isReconnecting && <Notice icon="refresh-cw" message={t('driver.tracking.reconnecting')} />;
}
