import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Divider, IconButton, ListRow, Screen, Text } from '../../components/ui';
import { useMonthEarnings } from '../../hooks/driver/useEarnings';
import { colors, radii, sizes, spacing } from '../../theme';
import { formatRupees } from '../../utils/format';
import {
  formatDayOfMonth,
  formatDaySummary,
  formatMonthOfDays,
} from '../../utils/payment/earnings';
import { PeriodSummary } from './PeriodSummary';

const DISABLED_OPACITY = 0.35;

export function MonthEarningsScreen({ navigation }) {
  const { t } = useTranslation();
  const { query, monthsAgo, selectMonth } = useMonthEarnings();

  return (
    <Screen
      title={t('earnings.month.title')}
      onBack={() => navigation.goBack()}
      onRefresh={query.refetch}
    >
      <PeriodSummary
        query={query}
        formatPeriod={formatMonthOfDays}
        stepper={<MonthStepper monthsAgo={monthsAgo} onSelect={selectMonth} />}
        renderChart={(month) => <MonthBars month={month} />}
      />
      {query.data && <DayList month={query.data} />}
    </Screen>
  );
}

function MonthStepper({ monthsAgo, onSelect }) {
  const { t } = useTranslation();
  return (
    <>
      <IconButton
        icon="chevron-left"
        label={t('earnings.month.earlier')}
        onPress={() => onSelect(monthsAgo + 1)}
      />
      {/* Always rendered: otherwise a second press on Earlier would land on Later. */}
      <View style={monthsAgo === 0 && styles.disabledStep}>
        <IconButton
          disabled={monthsAgo === 0}
          icon="chevron-right"
          label={t('earnings.month.later')}
          onPress={() => onSelect(monthsAgo - 1)}
        />
      </View>
    </>
  );
}

/** Hidden from screen readers, because DayList has the same amounts. */
function MonthBars({ month: { days, today } }) {
  const highestAmount = Math.max(...days.map(({ netAmount }) => netAmount));

  return (
    <View aria-hidden style={styles.chart}>
      <View style={styles.bars}>
        {days.map(({ day, netAmount }) => (
          <View
            key={day}
            style={[
              styles.bar,
              netAmount > 0 && { height: (netAmount / highestAmount) * sizes.chartBarHeight },
              day === today && styles.todayBar,
              day > today && styles.futureBar,
            ]}
          />
        ))}
      </View>
      <View style={styles.axis}>
        {[days[0], days.at(-1)].map(({ day }) => (
          <Text key={day} variant="caption" color="textMuted">
            {formatDayOfMonth(day)}
          </Text>
        ))}
      </View>
    </View>
  );
}

function DayList({ month: { days, today } }) {
  const { t } = useTranslation();
  const activeDays = days.filter(({ netAmount, tripCount }) => netAmount !== 0 || tripCount > 0);

  if (activeDays.length === 0) {
    return (
      <ListRow
        icon="inbox"
        title={t('earnings.month.empty')}
        subtitle={t('earnings.noEntries.message')}
      />
    );
  }
  return (
    <View>
      {activeDays.reverse().map((day, index) => (
        <View key={day.day}>
          {index > 0 && <Divider />}
          <ListRow
            accessible
            title={formatDaySummary(day, today)}
            trailing={<Text variant="label">{formatRupees(day.netAmount)}</Text>}
          />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  disabledStep: { opacity: DISABLED_OPACITY },
  chart: { gap: spacing.xs },
  bars: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.xxs },
  bar: {
    flex: 1,
    minHeight: sizes.progressBar,
    borderRadius: radii.pill,
    backgroundColor: colors.borderStrong,
  },
  todayBar: { backgroundColor: colors.accent },
  futureBar: { backgroundColor: colors.surfaceMuted },
  axis: { flexDirection: 'row', justifyContent: 'space-between' },
});
