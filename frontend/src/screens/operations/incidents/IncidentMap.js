import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { RideMap } from '../../../components/map/RideMap';
import { decodePolyline } from '../../../utils/geo';

/** Centres on the vehicle. `isOverview` also fits the whole route and the reporter's phone. */
export function IncidentMap({ incident, height, isOverview = false }) {
  const { t } = useTranslation();
  const { routePolyline, position, reporterPosition } = incident;
  const route = routePolyline ? decodePolyline(routePolyline) : [];
  const focusPoint = position ?? reporterPosition;
  const fitTo = isOverview || !focusPoint ? [...route, position, reporterPosition] : [focusPoint];

  return (
    <View aria-hidden pointerEvents="none" style={{ height }}>
      <RideMap
        isInteractive={false}
        fitTo={fitTo}
        route={route}
        pickup={reporterPosition && { ...reporterPosition, label: t('incidents.map.reporter') }}
        drop={route.at(-1)}
        vehicle={position}
      />
    </View>
  );
}
