import { RideMap } from '../../components/map/RideMap';
import { useServerNow } from '../../hooks/common/useServerClock';
import { buildVehicleMarker, calculateStaleAgeS } from '../../utils/ride/positionAge';

export function SharedTripMap({ trip, bottomInset }) {
  const now = useServerNow();
  const { position, stalePositionAgeS } = trip;
  const { travelledRoute = [], remainingRoute = [] } = trip.progress ?? {};
  const isInTrip = trip.status === 'in_trip';
  const routeEnd = remainingRoute.at(-1);
  const vehicle =
    position && buildVehicleMarker(position, calculateStaleAgeS(position, now, stalePositionAgeS));

  return (
    <RideMap
      fitTo={[...travelledRoute, ...remainingRoute, position]}
      route={remainingRoute}
      travelledRoute={travelledRoute}
      pickup={isInTrip ? undefined : routeEnd}
      drop={isInTrip ? routeEnd : undefined}
      vehicle={vehicle}
      bottomInset={bottomInset}
    />
  );
}
