import { useTranslation } from 'react-i18next';

import { Screen, Text } from '../../components/ui';
import { useDriverWeekEarnings } from '../../hooks/operations/useOperationsQueries';
import { WeekSummary } from '../earnings/WeekSummary';

export function DriverEarningsScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { driverId, name } = route.params;
  const earnings = useDriverWeekEarnings(driverId);

  return (
    <Screen
      title={t('earnings.title')}
      onBack={() => navigation.goBack()}
      onRefresh={earnings.query.refetch}
    >
      <Text variant="heading">{name}</Text>
      <WeekSummary earnings={earnings} />
    </Screen>
  );
}
