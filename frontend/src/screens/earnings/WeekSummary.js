import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { FilterPills, IconButton } from '../../components/ui';
import { spacing } from '../../theme';
import { formatWeekRange } from '../../utils/payment/earnings';
import { DayBars } from './DayBars';
import { PeriodSummary } from './PeriodSummary';

const RECENT_WEEKS = [0, 1];

/** The weekly summary for the driver and operations. `earnings` is a result of useWeekEarnings. */
export function WeekSummary({ earnings, monthLink }) {
  const { t } = useTranslation();
  const { query, weeksAgo, selectWeek, selectedDay, selectDate } = earnings;

  return (
    <View style={styles.summary}>
      <View style={styles.periods}>
        <FilterPills
          filters={RECENT_WEEKS}
          selectedFilter={weeksAgo}
          getLabel={(filter) => t(`earnings.week.${filter}`)}
          onSelect={selectWeek}
        />
        {monthLink}
      </View>
      <PeriodSummary
        query={query}
        formatPeriod={formatWeekRange}
        stepper={weeksAgo > 0 && <WeekStepper weeksAgo={weeksAgo} onSelect={selectWeek} />}
        renderChart={(week) => (
          <DayBars week={week} selectedDay={selectedDay} onSelectDate={selectDate} />
        )}
      />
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

const styles = StyleSheet.create({
  summary: { gap: spacing.sm },
  periods: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-start',
    columnGap: spacing.sm,
    rowGap: spacing.xs,
  },
});
