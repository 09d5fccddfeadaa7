import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card, Divider, ErrorState, FilterPills, IconButton, Text } from '../../components/ui';
import { spacing } from '../../theme';
import { getErrorMessage } from '../../utils/errorMessage';
import { formatRupees } from '../../utils/format';
import { formatWeekRange } from '../../utils/payment/earnings';
import { DayBars } from './DayBars';
import { Statistic } from './Statistic';
import { WeekBalance } from './WeekBalance';
import { WeekCardSkeleton, WeekTotalSkeleton } from './WeekSkeleton';

const RECENT_WEEKS = [0, 1];

/** The weekly summary for the driver and operations. `earnings` is a result of useWeekEarnings. */
export function WeekSummary({ earnings }) {
  const { t } = useTranslation();
  const { query, weeksAgo, selectWeek, selectedDay, selectDate } = earnings;
  const week = query.data;

  return (
    <View style={styles.summary}>
      <FilterPills
        filters={RECENT_WEEKS}
        selectedFilter={weeksAgo}
        getLabel={(filter) => t(`earnings.week.${filter}`)}
        onSelect={selectWeek}
      />
      <View style={styles.header}>
        <View style={styles.total}>
          {week && <WeekTotal week={week} />}
          {query.isPending && <WeekTotalSkeleton />}
        </View>
        {weeksAgo > 0 && <WeekStepper weeksAgo={weeksAgo} onSelect={selectWeek} />}
      </View>
      {week && (
        <Card style={styles.card}>
          <DayBars week={week} selectedDay={selectedDay} onSelectDate={selectDate} />
          <Divider />
          <WeekStatistics week={week} />
          <Divider />
          <WeekBalance week={week} />
        </Card>
      )}
      {query.isPending && <WeekCardSkeleton />}
      {query.isError && (
        <ErrorState
          isCompact={Boolean(week)}
          message={getErrorMessage(query.error)}
          onRetry={() => query.refetch()}
        />
      )}
    </View>
  );
}

function WeekTotal({ week }) {
  return (
    <View accessible>
      <Text variant="label" color="textSecondary">
        {formatWeekRange(week.days)}
      </Text>
      <Text adjustsFontSizeToFit variant="amount" numberOfLines={1}>
        {formatRupees(week.amount)}
      </Text>
    </View>
  );
}

function WeekStepper({ weeksAgo, onSelect }) {
  const { t } = useTranslation();
  return (
    <>
      <IconButton
        icon="chevron-left"
        label={t('earnings.earlierWeek')}
        onPress={() => onSelect(weeksAgo + 1)}
      />
      <IconButton
        icon="chevron-right"
        label={t('earnings.laterWeek')}
        onPress={() => onSelect(weeksAgo - 1)}
      />
    </>
  );
}

function WeekStatistics({ week: { tripCount, cashAmount, digitalAmount, feesCredited } }) {
  const { t } = useTranslation();

  return (
    <View style={styles.statistics}>
      <Statistic value={tripCount} label={t('driver.home.trips', { count: tripCount })} />
      <Divider isVertical />
      <Statistic value={formatRupees(cashAmount)} label={t('common.paymentMethod.cash')} />
      <Divider isVertical />
      <Statistic value={formatRupees(digitalAmount)} label={t('common.paymentMethod.digital')} />
      {feesCredited !== 0 && (
        <>
          <Divider isVertical />
          <Statistic value={formatRupees(feesCredited)} label={t('earnings.fees')} />
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { gap: spacing.sm },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  total: { flex: 1 },
  card: { gap: spacing.md },
  statistics: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
