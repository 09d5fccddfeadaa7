import { useTranslation } from 'react-i18next';

import { formatDuration } from '../../utils/format';
import { RideMap } from '../map/RideMap';

/**
 * The vehicle on its way to the pickup, at the pickup, or on its way to the drop.
 *
 * @param {{progress: import('../../utils/routeProgress').RouteProgress}} props
 */
export function RideLegMap({ ride, progress, ...mapProps }) {
  const { t } = useTranslation();
  const { remainingRoute, travelledRoute, remainingDurationS } = progress;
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
        {...mapProps}
      />
    );
  }
  if (ride.status === 'arrived') {
    return <RideMap fitTo={[pickup, mapProps.vehicle]} pickup={pickup} isCloseUp {...mapProps} />;
  }
  return (
    <RideMap
      fitTo={[pickup, ...legPoints]}
      route={remainingRoute}
      pickup={{ ...pickup, badge: formatDuration(remainingDurationS) }}
      {...mapProps}
    />
  );
}
