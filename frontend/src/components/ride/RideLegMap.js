import { useTranslation } from 'react-i18next';

import { formatDuration } from '../../utils/format';
import { coarsenPoint } from '../../utils/geo';
import { RideMap } from '../map/RideMap';

/**
 * The vehicle on its way to the pickup, at the pickup, or on its way to the drop.
 *
 * @param {{progress: import('../../utils/ride/routeProgress').RouteProgress}} props
 */
export function RideLegMap({ ride, progress, vehicle, ...mapProps }) {
  const { t } = useTranslation();
  const { fullRoute, remainingRoute, travelledRoute, remainingDurationS } = progress;
  const pickupPoint = { lat: ride.pickup.lat, lng: ride.pickup.lng };
  // The bounds stay the same across pings, so that a ping does not undo the user's drag or zoom.
  const vehiclePoint = vehicle && coarsenPoint(vehicle);
  const legPoints = [...fullRoute, vehiclePoint];

  if (ride.status === 'in_trip') {
    return (
      <RideMap
        fitTo={legPoints}
        route={remainingRoute}
        travelledRoute={travelledRoute}
        drop={ride.drop}
        vehicle={vehicle}
        {...mapProps}
      />
    );
  }
  if (ride.status === 'arrived') {
    return (
      <RideMap
        fitTo={[pickupPoint, vehiclePoint]}
        pickup={pickupPoint}
        isCloseUp
        vehicle={vehicle}
        {...mapProps}
      />
    );
  }
  return (
    <RideMap
      fitTo={[pickupPoint, ...legPoints]}
      route={remainingRoute}
      pickup={{
        ...pickupPoint,
        label: t('ride.assigned.pickup'),
        badge: formatDuration(remainingDurationS),
      }}
      vehicle={vehicle}
      {...mapProps}
    />
  );
}
