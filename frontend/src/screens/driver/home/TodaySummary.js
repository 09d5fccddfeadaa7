import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card, Divider, ErrorState, Skeleton, Text } from '../../../components';
import { useTodayEarnings } from '../../../hooks/useTodayEarnings';
import { spacing, typography } from '../../../theme';
import { getErrorMessage } from '../../../utils/errorMessage';
import { formatRupees } from '../../../utils/format';
import { Statistic } from '../../earnings/Statistic';

export function TodaySummary({ ratingAvg }) {
  const { t } = useTranslation();
  const { data: earnings, error, refetch } = useTodayEarnings();

  if (!earnings && error) {
    return (
      <ErrorState
        isCompact
        title={t('driver.home.earningsFailed')}
        message={getErrorMessage(error)}
        onRetry={() => refetch()}
      />
    );
  }
  return (
    <>
      <View accessible>
        <Text variant="label" color="textSecondary">
          {t('driver.home.earnings')}
        </Text>
        {earnings ? (
          <Text variant="amount">{formatRupees(earnings.amount)}</Text>
        ) : (
          <Skeleton width="40%" height={typography.amount.lineHeight} />
        )}
      </View>
      <Card style={styles.statistics}>
        <Statistic
          style={styles.statistic}
          value={earnings?.tripCount}
          label={t('driver.home.trips', { count: earnings?.tripCount ?? 0 })}
        />
        <Divider isVertical />
        <Statistic
          style={styles.statistic}
          value={ratingAvg === null ? t('driver.home.notRated') : ratingAvg?.toFixed(1)}
          label={t('driver.home.rating')}
        />
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  statistics: { flexDirection: 'row', gap: spacing.lg, paddingVertical: spacing.md },
  statistic: { flex: 1 },
});
