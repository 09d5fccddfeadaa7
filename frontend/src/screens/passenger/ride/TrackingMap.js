import { useTranslation } from 'react-i18next';

import { RideMap } from '../../../components/map/RideMap';
import { useDriverPosition } from '../../../hooks/useDriverPosition';
import { useRouteProgress } from '../../../hooks/useRouteProgress';
import { useStalePositionAge } from '../../../hooks/useStalePositionAge';
import { formatDuration } from '../../../utils/format';

const MAX_AGE_IN_SECONDS_FORMAT_S = 120;

function formatLastSeen(ageS, t) {
  return ageS < MAX_AGE_IN_SECONDS_FORMAT_S
    ? t('ride.tracking.lastSeenSeconds', { seconds: ageS })
    : t('ride.tracking.lastSeenMinutes', { duration: formatDuration(ageS) });
}

/** The vehicle on its way to the pickup, at the pickup, or on its way to the drop. */
export function TrackingMap({ ride, ...mapProps }) {
  const { t } = useTranslation();
  const position = useDriverPosition();
  const { remainingRoute, travelledRoute, remainingDurationS } = useRouteProgress(ride, position);
  const staleAgeS = useStalePositionAge();

  const isStale = staleAgeS !== null;
  const vehicle = position && {
    ...position,
    isStale,
    label: isStale ? formatLastSeen(staleAgeS, t) : undefined,
  };
  const pickup = { ...ride.pickup, label: t('ride.assigned.pickup') };
  // The whole leg keeps the same bounds across pings, so a ping does not undo her drag or zoom.
  const legPoints = [...travelledRoute, ...remainingRoute];

  if (ride.status === 'in_trip') {
    return (
      <RideMap
        fitTo={legPoints}
        route={remainingRoute}
        travelledRoute={travelledRoute}
        drop={{ ...ride.drop, label: ride.drop.area }}
        vehicle={vehicle}
        {...mapProps}
      />
    );
  }
  if (ride.status === 'arrived') {
    return (
      <RideMap
        fitTo={position ? [pickup, position] : [pickup]}
        pickup={pickup}
        vehicle={vehicle}
        isCloseUp
        {...mapProps}
      />
    );
  }
  return (
    <RideMap
      fitTo={[pickup, ...legPoints]}
      route={remainingRoute}
      pickup={{ ...pickup, badge: formatDuration(remainingDurationS) }}
      vehicle={vehicle}
      {...mapProps}
    />
  );
}
