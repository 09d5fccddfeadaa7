import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card, Divider, ErrorState, Skeleton, Text } from '../../components/ui';
import { useUser } from '../../stores/sessionStore';
import { spacing } from '../../theme';
import { getErrorMessage } from '../../utils/errorMessage';
import { formatRupees } from '../../utils/format';
import { ValueRow } from '../ride/ValueRow';
import { PeriodCardSkeleton, PeriodTotalSkeleton } from './PeriodSkeleton';
import { Statistic } from './Statistic';

/** The total, the chart and the figures of the week or the month that `query` loads. */
export function PeriodSummary({ query, formatPeriod, stepper, renderChart }) {
  const period = query.data;

  return (
    <View style={styles.summary}>
      <View>
        <View style={styles.header}>
          <View style={styles.period}>
            {period && (
              <Text variant="label" color="textSecondary">
                {formatPeriod(period.days)}
              </Text>
            )}
            {query.isPending && <Skeleton width="40%" />}
          </View>
          {stepper}
        </View>
        {period && (
          <Text adjustsFontSizeToFit variant="amount" numberOfLines={1}>
            {formatRupees(period.netAmount)}
          </Text>
        )}
        {query.isPending && <PeriodTotalSkeleton />}
      </View>
      {period && (
        <Card style={styles.card}>
          {renderChart(period)}
          <Divider />
          <PeriodStatistics period={period} />
          <Adjustments period={period} />
        </Card>
      )}
      {query.isPending && <PeriodCardSkeleton />}
      {query.isError && (
        <ErrorState
          isCompact={Boolean(period)}
          message={getErrorMessage(query.error)}
          onRetry={() => query.refetch()}
        />
      )}
    </View>
  );
}

function PeriodStatistics({ period: { tripCount, cashAmount, digitalAmount } }) {
  const { t } = useTranslation();

  return (
    <View style={styles.statistics}>
      <Statistic value={tripCount} label={t('driver.home.trips', { count: tripCount })} />
      <Divider isVertical />
      <Statistic value={formatRupees(cashAmount)} label={t('common.paymentMethod.cash')} />
      <Divider isVertical />
      <Statistic value={formatRupees(digitalAmount)} label={t('common.paymentMethod.digital')} />
    </View>
  );
}

function Adjustments({ period: { netAmount, feesCredited, commission, fareReductions } }) {
  const { t } = useTranslation();
  const { role } = useUser();
  const hasDeductions = commission !== 0 || fareReductions !== 0;
  if (!hasDeductions && feesCredited === 0) {
    return null;
  }

  return (
    <>
      <Divider />
      <View>
        {feesCredited !== 0 && (
          <ValueRow label={t('earnings.fees')} value={formatRupees(feesCredited)} />
        )}
        {commission !== 0 && (
          <ValueRow label={t('earnings.kind.commission')} value={formatRupees(-commission)} />
        )}
        {fareReductions !== 0 && (
          <ValueRow label={t('earnings.fareReductions')} value={formatRupees(-fareReductions)} />
        )}
        {hasDeductions && (
          <ValueRow label={t(`earnings.balance.${role}.keeps`)} value={formatRupees(netAmount)} />
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  summary: { gap: spacing.sm },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  period: { flex: 1 },
  card: { gap: spacing.md },
  statistics: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
