import { Fragment } from 'react';

import { getSavedPlaceName, PLACE_KIND_ICONS } from '../../utils/savedPlace';
import { Divider } from '../Divider';
import { ListRow } from '../ListRow';

/** Rows for her saved places, then for her recent destinations. */
export function KnownPlaces({ savedPlaces = [], recentPlaces, onSelect }) {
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
      subtitle: place.area,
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
