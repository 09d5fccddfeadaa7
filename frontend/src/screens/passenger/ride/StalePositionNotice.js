import { useTranslation } from 'react-i18next';

import { Notice } from '../../../components';
import { useSocketStatus } from '../../../hooks/useSocketStatus';
import { useStalePositionAge } from '../../../hooks/useStalePositionAge';

/** Says whose connection is missing while the position is stale: this phone's or the driver's. */
export function StalePositionNotice() {
  const { t } = useTranslation();
  const isStale = useStalePositionAge() !== null;
  const isConnected = useSocketStatus() === 'open';

  if (!isStale) {
    return null;
  }
  return isConnected ? (
    <Notice icon="clock" message={t('ride.tracking.waitingForPosition')} />
  ) : (
    <Notice icon="refresh-cw" message={t('ride.tracking.reconnecting')} />
  );
}
