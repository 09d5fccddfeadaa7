import { useTranslation } from 'react-i18next';

import { Divider, ListRow, Notice, Text } from '../../components';
import { Plate } from '../../components/ride/Plate';
import { RouteStops } from '../../components/ride/RouteStops';
import { TripProgress } from '../../components/ride/TripProgress';
import { useServerNow } from '../../hooks/useServerNow';
import { formatTime } from '../../utils/format';

function getTitleKey({ status, sharerRole, isReplacingDriver }) {
  if (isReplacingDriver) {
    return 'replacingDriver';
  }
  return status === 'matched' || status === 'arriving' ? `${sharerRole}Waiting` : status;
}

export function SharedTripDetails({ trip, isReconnecting }) {
  const { t } = useTranslation();
  const now = useServerNow();
  const names = { passenger: trip.passengerName, driver: trip.driverName };
  const hasProgress = trip.progress && trip.status !== 'arrived';
  const endingKey = trip.position ? 'endedAtWithPosition' : 'endedAt';

  return (
    <>
      <Text variant="title" aria-live="polite">
        {t(`sharing.viewer.${getTitleKey(trip)}`, { ...names, sharer: names[trip.sharerRole] })}
      </Text>
      {trip.endedAt && !trip.isReplacingDriver && (
        <Text color="textSecondary">
          {t(`sharing.viewer.${endingKey}`, { time: formatTime(trip.endedAt) })}
        </Text>
      )}
      {hasProgress ? (
        <TripProgress
          progress={trip.progress}
          now={now}
          destination={trip.status === 'in_trip' ? trip.dropLabel : trip.pickupLabel}
        />
      ) : (
        <RouteStops pickup={{ title: trip.pickupLabel }} drop={{ title: trip.dropLabel }} />
      )}
      {isReconnecting && <Notice icon="refresh-cw" message={t('ride.tracking.reconnecting')} />}
      {!hasProgress && !trip.isReplacingDriver && <Divider />}
      {!trip.isReplacingDriver && (
        <ListRow
          title={t('sharing.viewer.people', names)}
          subtitle={trip.vehicleModel}
          trailing={trip.plate ? <Plate isCompact plate={trip.plate} /> : null}
        />
      )}
    </>
  );
}
