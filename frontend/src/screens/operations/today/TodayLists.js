import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Avatar, ListRow, Text } from '../../../components/ui';
import { useServerNow } from '../../../hooks/common/useServerClock';
import { formatElapsedTime } from '../../../utils/elapsedTime';
import { formatPlate, preventWrapping } from '../../../utils/format';
import { FleetStateBadge } from './FleetStateBadge';
import { formatHourRange } from './todayFormat';
import { TodaySection } from './TodaySection';

export function SearchList({ searches }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const now = useServerNow();

  return (
    <TodaySection
      title={t('today.searches.title')}
      count={searches.length}
      emptyMessage={t('today.searches.empty')}
    >
      <View>
        {searches.map(({ rideId, area, rideType, requestedAt }) => (
          <ListRow
            key={rideId}
            icon="search"
            title={area}
            subtitle={`${t(`common.rideType.${rideType}`)} · ${formatElapsedTime(requestedAt, now)}`}
            onPress={() => navigation.navigate('RideDetail', { rideId })}
          />
        ))}
      </View>
    </TodaySection>
  );
}

export function UnservedList({ groups }) {
  const { t } = useTranslation();
  return (
    <TodaySection
      title={t('today.unserved.title')}
      count={groups.reduce((sum, { count }) => sum + count, 0)}
      emptyMessage={t('today.unserved.empty')}
    >
      <View>
        {groups.map(({ area, hour, count }) => (
          <ListRow
            key={`${area} ${hour}`}
            accessible
            icon="map-pin"
            title={area}
            subtitle={formatHourRange(hour)}
            trailing={<Text variant="label">{count}</Text>}
          />
        ))}
      </View>
    </TodaySection>
  );
}

/** A row opens the driver's active ride, or else the driver's account. */
export function DriverList({ drivers }) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  function openDriver({ id, rideId }) {
    if (rideId) {
      navigation.navigate('RideDetail', { rideId });
    } else {
      navigation.navigate('Account', { userId: id });
    }
  }

  return (
    <TodaySection title={t('today.fleet.drivers')}>
      <View>
        {drivers.map((driver) => (
          <ListRow
            key={driver.id}
            leading={<Avatar name={driver.name} />}
            title={driver.name}
            subtitle={[
              t(`common.rideType.${driver.rideType}`),
              preventWrapping(formatPlate(driver.plate)),
            ].join(' · ')}
            trailing={<FleetStateBadge state={driver.state} />}
            onPress={() => openDriver(driver)}
          />
        ))}
      </View>
    </TodaySection>
  );
}
