import { RideLegMap } from '../../../components/ride/RideLegMap';
import { useRouteProgress, useStalePositionAge } from '../../../hooks/ride/useRouteProgress';
import { useDriverPosition } from '../../../stores/rideStore';
import { buildVehicleMarker } from '../../../utils/ride/positionAge';

/** The live map. The vehicle fades and shows its age once its position is stale. */
export function TrackingMap({ ride, ...mapProps }) {
  const position = useDriverPosition();
  const progress = useRouteProgress(ride, position);
  const staleAgeS = useStalePositionAge();
  const vehicle = position && buildVehicleMarker(position, staleAgeS);

  return <RideLegMap ride={ride} progress={progress} vehicle={vehicle} {...mapProps} />;
}
