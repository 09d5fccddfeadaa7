import { View } from 'react-native';

import { RideMap } from '../../../components/map/RideMap';
import { decodePolyline } from '../../../utils/geo';

/** Centres on the vehicle. `isOverview` also fits the whole route and the reporter's phone. */
export function IncidentMap({ incident, height, isOverview = false }) {
  const { routePolyline, position, reporterPosition, status } = incident;
  const route = routePolyline ? decodePolyline(routePolyline) : [];
  const focusPoint = position ?? reporterPosition;
  const fitTo = isOverview || !focusPoint ? [...route, position, reporterPosition] : [focusPoint];

  return (
    <View aria-hidden pointerEvents="none" style={{ height }}>
      <RideMap
        isInteractive={false}
        fitTo={fitTo}
        route={route}
        pickup={reporterPosition}
        drop={route.at(-1)}
        vehicle={position && { ...position, hasAlert: status !== 'resolved' }}
      />
    </View>
  );
}
