import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { RideMap } from '../../../components/map/RideMap';
import { IconButton } from '../../../components/ui';
import { radii, sizes, spacing } from '../../../theme';
import { filterByState, FLEET_STATES, FleetStateBadge } from './FleetStateBadge';
import { TodaySection } from './TodaySection';

/** The `fleet` prop of RideMap. A driver without a position has no marker. */
export function listFleetVehicles(drivers) {
  return drivers
    .filter(({ position }) => position)
    .map(({ id, name, state, position }) => ({
      ...position,
      id,
      firstName: name.split(' ')[0],
      isAvailable: state === 'free',
      isStale: state === 'silent',
    }));
}

export function FleetPreview({ drivers }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const vehicles = listFleetVehicles(drivers);

  return (
    <TodaySection
      title={t('today.fleet.title')}
      count={drivers.length}
      emptyMessage={t('today.fleet.empty')}
    >
      <View style={styles.counts}>
        {FLEET_STATES.map((state) => (
          <FleetStateBadge key={state} state={state} count={filterByState(drivers, state).length} />
        ))}
      </View>
      {vehicles.length > 0 && (
        <View>
          <View aria-hidden style={styles.map}>
            <RideMap fleet={vehicles} fitTo={vehicles} isInteractive={false} />
          </View>
          <IconButton
            isFloating
            icon="maximize-2"
            label={t('today.fleet.openMap')}
            onPress={() => navigation.navigate('FleetMap')}
            style={styles.openButton}
          />
        </View>
      )}
    </TodaySection>
  );
}

const styles = StyleSheet.create({
  counts: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs, marginBottom: spacing.xs },
  map: {
    height: sizes.mapPreviewHeight,
    borderRadius: radii.control,
    overflow: 'hidden',
    pointerEvents: 'none',
  },
  openButton: { position: 'absolute', right: spacing.sm, top: spacing.sm },
});
