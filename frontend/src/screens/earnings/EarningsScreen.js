import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  Button,
  Divider,
  ErrorState,
  ListRow,
  PagedList,
  Pill,
  Screen,
  SkeletonRows,
  Text,
} from '../../components/ui';
import {
  useEarningEntries,
  useOwnBalance,
  useOwnWeekEarnings,
} from '../../hooks/driver/useEarnings';
import { spacing } from '../../theme';
import { getErrorMessage } from '../../utils/errorMessage';
import { formatRupees } from '../../utils/format';
import { formatDaySummary } from '../../utils/payment/earnings';
import { InboxBell } from '../inbox/InboxBell';
import { BalanceCard } from './BalanceCard';
import { EarningRow } from './EarningRow';
import { WeekSummary } from './WeekSummary';

export function EarningsScreen({ navigation }) {
  const { t } = useTranslation();

  return (
    <Screen
      hasTabBar
      isScrollable={false}
      title={t('earnings.title')}
      headerRight={
        <View style={styles.actions}>
          <Button
            isCompact
            variant="text"
            icon="clock"
            label={t('common.tabs.rides')}
            onPress={() => navigation.navigate('Rides')}
          />
          <InboxBell />
        </View>
      }
    >
      <EntryList navigation={navigation} />
    </Screen>
  );
}

function EntryList({ navigation }) {
  const { t } = useTranslation();
  const balanceQuery = useOwnBalance();
  const earnings = useOwnWeekEarnings();
  const { query: weekQuery, selectedDay } = earnings;
  const query = useEarningEntries(selectedDay?.day);

  return (
    <PagedList
      query={query}
      onRefresh={() => Promise.all([weekQuery.refetch(), balanceQuery.refetch()])}
      errorMessage={getErrorMessage(query.error)}
      ListHeaderComponent={
        <View style={styles.header}>
          <WeekSummary
            earnings={earnings}
            monthLink={
              <Pill
                label={t('earnings.month.open')}
                onPress={() => navigation.navigate('MonthEarnings')}
              />
            }
          />
          <BalanceCard query={balanceQuery} onPress={() => navigation.navigate('Statement')} />
          {selectedDay && (
            <View style={styles.day}>
              <Text role="heading" variant="heading" style={styles.dayTitle}>
                {formatDaySummary(selectedDay, weekQuery.data.today)}
              </Text>
              <Text variant="heading">{formatRupees(selectedDay.netAmount)}</Text>
            </View>
          )}
        </View>
      }
      ListEmptyComponent={selectedDay && <NoEntries query={query} />}
      renderItem={({ item }) => (
        <EarningRow
          entry={item}
          onPress={() => navigation.navigate('RideDetail', { rideId: item.rideId })}
        />
      )}
      ItemSeparatorComponent={Divider}
    />
  );
}

/** Compact states: below the chart, an illustration would be off the screen. */
function NoEntries({ query: { isPending, error, refetch } }) {
  const { t } = useTranslation();
  if (isPending) {
    return <SkeletonRows />;
  }
  if (error) {
    return <ErrorState isCompact message={getErrorMessage(error)} onRetry={() => refetch()} />;
  }
  return (
    <ListRow
      icon="inbox"
      title={t('earnings.noEntries.title')}
      subtitle={t('earnings.noEntries.message')}
    />
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row' },
  header: { gap: spacing.sm },
  day: { flexDirection: 'row', gap: spacing.md, marginTop: spacing.sm, marginBottom: spacing.xs },
  dayTitle: { flex: 1 },
});
