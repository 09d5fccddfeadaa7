import { useTranslation } from 'react-i18next';

import { Screen, Text } from '../../components/ui';
import { useDriverBalance } from '../../hooks/operations/useBalances';
import { useDriverWeekEarnings } from '../../hooks/operations/useOperationsQueries';
import { BalanceCard } from '../earnings/BalanceCard';
import { WeekSummary } from '../earnings/WeekSummary';

export function DriverEarningsScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { driverId, name } = route.params;
  const earnings = useDriverWeekEarnings(driverId);
  const balanceQuery = useDriverBalance(driverId);

  return (
    <Screen
      title={t('earnings.title')}
      onBack={() => navigation.goBack()}
      onRefresh={() => Promise.all([earnings.query.refetch(), balanceQuery.refetch()])}
    >
      <Text variant="heading">{name}</Text>
      <WeekSummary earnings={earnings} />
      <BalanceCard
        query={balanceQuery}
        onPress={() => navigation.navigate('DriverStatement', { driverId, name })}
      />
    </Screen>
  );
}
