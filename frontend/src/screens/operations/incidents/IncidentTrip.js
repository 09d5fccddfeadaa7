import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { RouteStops } from '../../../components/ride/RouteStops';
import { TextLink } from '../../../components/ui';
import { IncidentSection } from './IncidentSection';

export function IncidentTrip({ ride: { id, pickup, drop } }) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <IncidentSection title={t('incidents.detail.trip')}>
      <RouteStops pickup={{ title: pickup.label }} drop={{ title: drop.label }} />
      <TextLink
        label={t('operations.openRide')}
        onPress={() => navigation.navigate('RideDetail', { rideId: id })}
      />
    </IncidentSection>
  );
}
