import { Fragment } from 'react';

import { formatDistance } from '../../utils/format';
import { calculateDistanceM } from '../../utils/geo';
import { getDistinctArea, getSavedPlaceName, PLACE_KIND_ICONS } from '../../utils/place';
import { ListRow } from '../ui/controls/ListRow';
import { Divider } from '../ui/Divider';

function describeRecentPlace(place, origin) {
  const distance = origin && formatDistance(calculateDistanceM(origin, place));
  return [getDistinctArea(place), distance].filter(Boolean).join(' · ');
}

/** Rows for saved places, then for recent destinations with their distance from `origin`. */
export function KnownPlaces({ savedPlaces = [], recentPlaces, origin, onSelect }) {
  const rows = [
    ...savedPlaces.map((savedPlace) => ({
      key: savedPlace.id,
      icon: PLACE_KIND_ICONS[savedPlace.kind],
      title: getSavedPlaceName(savedPlace),
      subtitle: savedPlace.place.label,
      place: savedPlace.place,
    })),
    ...recentPlaces.map((place) => ({
      key: place.label,
      icon: 'clock',
      title: place.label,
      subtitle: describeRecentPlace(place, origin),
      place,
    })),
  ];

  return rows.map(({ key, icon, title, subtitle, place }, index) => (
    <Fragment key={key}>
      {index > 0 && <Divider />}
      <ListRow icon={icon} title={title} subtitle={subtitle} onPress={() => onSelect(place)} />
    </Fragment>
  ));
}
