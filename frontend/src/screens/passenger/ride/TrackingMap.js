import { useTranslation } from 'react-i18next';

import { RideLegMap } from '../../../components/ride/RideLegMap';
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

/** The live map. The vehicle fades and shows its age once its position is stale. */
export function TrackingMap({ ride, ...mapProps }) {
  const { t } = useTranslation();
  const position = useDriverPosition();
  const progress = useRouteProgress(ride, position);
  const staleAgeS = useStalePositionAge();

  const isStale = staleAgeS !== null;
  const vehicle = position && {
    ...position,
    isStale,
    label: isStale ? formatLastSeen(staleAgeS, t) : undefined,
  };

  return <RideLegMap ride={ride} progress={progress} vehicle={vehicle} {...mapProps} />;
}
