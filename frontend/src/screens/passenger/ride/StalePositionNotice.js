import { useTranslation } from 'react-i18next';

import { Notice } from '../../../components';
import { useIsOffline } from '../../../hooks/useIsOffline';
import { useSocketStatus } from '../../../hooks/useSocketStatus';
import { useStalePositionAge } from '../../../hooks/useStalePositionAge';

/** Says whose connection is missing while the position is stale: this phone's or the driver's. */
export function StalePositionNotice() {
  const { t } = useTranslation();
  const isStale = useStalePositionAge() !== null;
  const isOffline = useIsOffline();
  // A socket reports `open` until its heartbeat times out.
  const isConnected = useSocketStatus() === 'open' && !isOffline;

  if (!isStale) {
    return null;
  }
  return isConnected ? (
    <Notice icon="clock" message={t('ride.tracking.waitingForPosition')} />
  ) : (
    <Notice icon="refresh-cw" message={t('ride.tracking.reconnecting')} />
  );
}
