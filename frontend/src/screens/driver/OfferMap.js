import { useTranslation } from 'react-i18next';

import { RideMap } from '../../components/map/RideMap';
import { useOwnPosition } from '../../hooks/driver/useOwnPosition';
import { coarsenPoint } from '../../utils/geo';
import { OwnPositionMap } from './OwnPositionMap';

// Limits the zoom, so that the fixed-size marker is about as wide as the grid cell or wider.
const AREA_MARGIN_DEGREES = 0.015;

function getAreaCorners({ lat, lng }) {
  return [
    { lat: lat - AREA_MARGIN_DEGREES, lng: lng - AREA_MARGIN_DEGREES },
    { lat: lat + AREA_MARGIN_DEGREES, lng: lng + AREA_MARGIN_DEGREES },
  ];
}

/** An offer from an older server has no `outline`. */
export function OfferMap({ outline, bottomInset }) {
  const { t } = useTranslation();
  const position = useOwnPosition();
  if (!outline) {
    return <OwnPositionMap isAvailable bottomInset={bottomInset} />;
  }
  return (
    <RideMap
      fitTo={[position && coarsenPoint(position), ...getAreaCorners(outline)]}
      area={{ ...outline, label: t('driver.offer.pickupArea') }}
      vehicle={position}
      bottomInset={bottomInset}
    />
  );
}
