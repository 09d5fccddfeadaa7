import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { RideMap } from '../../../components/map/RideMap';
import { IconButton } from '../../../components/ui';
import { useServerNow } from '../../../hooks/common/useServerClock';
import { sizes, spacing } from '../../../theme';
import { decodePolyline } from '../../../utils/geo';
import {
  buildLocationMarkers,
  listIncidentLocations,
} from '../../../utils/safety/incidentLocations';

function decodeRoute(routePolyline) {
  return routePolyline ? decodePolyline(routePolyline) : [];
}

/** The points for the camera to fit: the reporter and the vehicles, or else the route. */
export function listFocusPoints(incident) {
  const points = listIncidentLocations(incident)
    .map(({ point }) => point)
    .filter(Boolean);
  return points.length > 0 ? points : decodeRoute(incident.routePolyline);
}

export function IncidentMap({ incident, isPreview = false, ...mapProps }) {
  const route = useMemo(() => decodeRoute(incident.routePolyline), [incident.routePolyline]);
  const { person, vehicle, currentVehicle } = buildLocationMarkers(incident, useServerNow());
  // Three labels overlap in the preview, so the replaced vehicle has none.
  const isVehicleLabelHidden = isPreview && vehicle && currentVehicle;

  return (
    <RideMap
      route={route}
      drop={route.at(-1)}
      person={person}
      vehicle={isVehicleLabelHidden ? { ...vehicle, label: undefined } : vehicle}
      secondVehicle={currentVehicle}
      isInteractive={!isPreview}
      {...mapProps}
    />
  );
}

export function IncidentMapPreview({ incident }) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <View>
      <View aria-hidden style={styles.map}>
        <IncidentMap isPreview incident={incident} fitTo={listFocusPoints(incident)} />
      </View>
      <IconButton
        isFloating
        icon="maximize-2"
        label={t('incidents.map.open')}
        onPress={() => navigation.navigate('IncidentMap', { incidentId: incident.id })}
        style={styles.openButton}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  map: { height: sizes.mapPreviewHeight, pointerEvents: 'none' },
  openButton: { position: 'absolute', top: spacing.sm, right: spacing.sm },
});
