import { useTranslation } from 'react-i18next';

import { Notice } from '../../components';
import { useIsTrackingInterrupted } from '../../hooks/useDriverTracking';
import { useSocketStatus } from '../../hooks/useSocketStatus';

/** Warns the driver when her position does not reach the server. */
export function TrackingNotice() {
  const { t } = useTranslation();
  const isInterrupted = useIsTrackingInterrupted();
  const isDisconnected = useSocketStatus() === 'closed';

  if (isInterrupted) {
    return <Notice tone="danger" message={t('driver.tracking.interrupted')} />;
  }
  return isDisconnected && <Notice icon="refresh-cw" message={t('driver.tracking.reconnecting')} />;
}
