import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { RideMap } from '../../../components/map/RideMap';
import { FilterPills, MapScreen, Notice, Text } from '../../../components/ui';
import { useSingleSelection } from '../../../hooks/common/useSelection';
import { useFleet } from '../../../hooks/operations/useToday';
import { getErrorMessage } from '../../../utils/errorMessage';
import { formatFilterLabel } from '../../../utils/format';
import { listFleetVehicles } from './FleetPreview';
import { filterByState, FLEET_STATES } from './FleetStateBadge';

const FILTERS = ['all', ...FLEET_STATES];
// More names than this would cover each other and the vehicles.
const MAX_LABEL_COUNT = 10;

/** Opened from Today, whose query has already loaded the fleet. */
export function FleetMapScreen({ navigation }) {
  const { t } = useTranslation();
  const { data: drivers = [], error } = useFleet();
  const [filter, setFilter] = useSingleSelection('all');
  const mapRef = useRef(null);
  // Held in state: refitting on every poll would undo the operator's pan and zoom.
  const [focusPoints, setFocusPoints] = useState(() => listFleetVehicles(drivers));

  const selectDrivers = (value) => (value === 'all' ? drivers : filterByState(drivers, value));
  const vehicles = listFleetVehicles(selectDrivers(filter));
  const fleet =
    vehicles.length > MAX_LABEL_COUNT
      ? vehicles
      : vehicles.map((vehicle) => ({ ...vehicle, label: vehicle.firstName, labelIcon: null }));

  function getFilterLabel(value) {
    const label = value === 'all' ? t('today.fleet.all') : t(`today.state.${value}`);
    return formatFilterLabel(label, selectDrivers(value).length);
  }

  function recenterMap() {
    if (vehicles.length > 0) {
      setFocusPoints(vehicles);
    }
    mapRef.current.recenter();
  }

  return (
    <MapScreen
      onBack={() => navigation.goBack()}
      onRecenter={recenterMap}
      renderMap={(bottomInset) => (
        <RideMap ref={mapRef} fleet={fleet} fitTo={focusPoints} bottomInset={bottomInset} />
      )}
    >
      <Text variant="title">{t('today.fleet.title')}</Text>
      {error && <Notice tone="danger" message={getErrorMessage(error)} />}
      <FilterPills
        filters={FILTERS}
        selectedFilter={filter}
        getLabel={getFilterLabel}
        onSelect={setFilter}
      />
      <Text variant="bodySmall" color="textSecondary">
        {t('today.fleet.silentMeaning')}
      </Text>
    </MapScreen>
  );
}
