import { useTranslation } from 'react-i18next';

import { formatDuration } from '../../utils/format';
import { coarsenPoint } from '../../utils/geo';
import { RideMap } from '../map/RideMap';
import { useIsShortScreen } from '../ui/layout/useIsShortScreen';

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
  // A short map has room for a stale vehicle's label only with the vehicle in its centre.
  const isVehicleCentred = useIsShortScreen() && vehicle?.isStale;
  const getPoints = (stops) => (isVehicleCentred ? [vehicle] : [...stops, vehiclePoint]);

  if (ride.status === 'in_trip') {
    return (
      <RideMap
        fitTo={getPoints(fullRoute)}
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
        fitTo={getPoints([pickupPoint])}
        pickup={pickupPoint}
        isCloseUp
        vehicle={vehicle}
        {...mapProps}
      />
    );
  }
  return (
    <RideMap
      fitTo={getPoints([pickupPoint, ...fullRoute])}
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
