import { useTranslation } from 'react-i18next';

import { RideMap } from '../../components/map/RideMap';
import { useServerNow } from '../../hooks/common/useServerClock';
import { formatElapsedTime } from '../../utils/elapsedTime';
import { calculateStaleAgeS } from '../../utils/ride/positionAge';

/** Fits the sharer and the vehicle, not the route, and labels each with its age. */
export function SosMap({ trip, bottomInset }) {
  const { t } = useTranslation();
  const now = useServerNow();
  const { position, sharerName, stalePositionAgeS } = trip;
  const { location } = trip.sos;
  const appendAge = (name, at) => (at ? `${name} · ${formatElapsedTime(at, now)}` : name);

  function buildPersonMarker() {
    const name =
      location.source === 'phone' ? sharerName : t(`sharing.location.source.${location.source}`);
    return { ...location, label: appendAge(name, location.at) };
  }

  const vehicle = position && {
    ...position,
    label: appendAge(t('sharing.location.vehicle'), position.at),
    labelIcon: null,
    isStale: calculateStaleAgeS(position, now, stalePositionAgeS) !== null,
  };
  // A location that is the vehicle's own would repeat its marker.
  const hasPersonMarker = location && !(location.source === 'vehicle' && vehicle);

  return (
    <RideMap
      fitTo={[location, position]}
      route={trip.progress?.remainingRoute}
      travelledRoute={trip.progress?.travelledRoute}
      person={hasPersonMarker ? buildPersonMarker() : undefined}
      vehicle={vehicle}
      bottomInset={bottomInset}
    />
  );
}
