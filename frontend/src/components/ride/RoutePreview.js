import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { radii, sizes } from '../../theme';
import { decodePolyline } from '../../utils/geo';
import { RideMap } from '../map/RideMap';

/** A static map of the route of a ride or a scheduled ride. */
export function RoutePreview({ ride: { pickup, drop, routePolyline }, vehicle }) {
  const { t } = useTranslation();
  const points = decodePolyline(routePolyline);
  return (
    <View
      accessible
      role="img"
      aria-label={t('history.detail.map', { pickup: pickup.label, drop: drop.label })}
      style={styles.map}
    >
      <RideMap
        isInteractive={false}
        fitTo={vehicle ? [...points, vehicle] : points}
        vehicle={vehicle ?? undefined}
        route={points}
        pickup={{ lat: pickup.lat, lng: pickup.lng }}
        drop={{ lat: drop.lat, lng: drop.lng }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  map: { height: sizes.mapPreviewHeight, borderRadius: radii.control, overflow: 'hidden' },
});
