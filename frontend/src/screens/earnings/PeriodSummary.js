import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card, Divider, ErrorState, Text } from '../../components/ui';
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
      <View style={styles.header}>
        <View style={styles.total}>
          {period && <PeriodTotal label={formatPeriod(period.days)} amount={period.netAmount} />}
          {query.isPending && <PeriodTotalSkeleton />}
        </View>
        {stepper}
      </View>
      {period && (
        <Card style={styles.card}>
          {renderChart(period)}
          <Divider />
          <PeriodStatistics period={period} />
          <Deductions period={period} />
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

function PeriodTotal({ label, amount }) {
  return (
    <View accessible>
      <Text variant="label" color="textSecondary">
        {label}
      </Text>
      <Text adjustsFontSizeToFit variant="amount" numberOfLines={1}>
        {formatRupees(amount)}
      </Text>
    </View>
  );
}

function PeriodStatistics({ period: { tripCount, cashAmount, digitalAmount, feesCredited } }) {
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

function Deductions({ period: { netAmount, commission, fareReductions } }) {
  const { t } = useTranslation();
  const { role } = useUser();
  if (commission === 0 && fareReductions === 0) {
    return null;
  }

  return (
    <>
      <Divider />
      <View>
        {commission !== 0 && (
          <ValueRow label={t('earnings.kind.commission')} value={formatRupees(-commission)} />
        )}
        {fareReductions !== 0 && (
          <ValueRow label={t('earnings.fareReductions')} value={formatRupees(-fareReductions)} />
        )}
        <ValueRow label={t(`earnings.balance.${role}.keeps`)} value={formatRupees(netAmount)} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  summary: { gap: spacing.sm },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  total: { flex: 1 },
  card: { gap: spacing.md },
  statistics: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
