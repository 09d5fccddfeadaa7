import { useTranslation } from 'react-i18next';

import { Notice } from '../../../components/ui';
import { usePassengerPosition } from '../../../hooks/ride/usePassengerPosition';
import { useStalePositionAge } from '../../../hooks/ride/useRouteProgress';
import { useIsOffline, useSocketStatus } from '../../../stores/connectionStore';

/**
 * Says whose connection is missing while the position is stale: this phone's or the driver's.
 * With `tripId`, the passenger's own position is sent while the driver's is missing.
 */
export function StalePositionNotice({ tripId }) {
  const { t } = useTranslation();
  const isStale = useStalePositionAge() !== null;
  const isOffline = useIsOffline();
  // A socket reports `open` until its heartbeat times out.
  const isConnected = useSocketStatus() === 'open' && !isOffline;

  if (!isStale) {
    return null;
  }
  if (!isConnected) {
    return <Notice icon="refresh-cw" message={t('ride.tracking.reconnecting')} />;
  }
  return tripId ? (
    <DriverOfflineNotice rideId={tripId} />
  ) : (
    <Notice icon="clock" message={t('ride.tracking.waitingForPosition')} />
  );
}

function DriverOfflineNotice({ rideId }) {
  const { t } = useTranslation();
  const position = usePassengerPosition(rideId);
  return (
    <>
      <Notice icon="wifi-off" message={t('ride.tracking.driverOffline')} />
      {position && <Notice icon="map-pin" message={t('ride.tracking.usingOwnPosition')} />}
    </>
  );
}
