import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card, Divider, ErrorState, IconButton, Skeleton, Text } from '../../../components/ui';
import { useTodayEarnings } from '../../../hooks/driver/useEarnings';
import { spacing, typography } from '../../../theme';
import { getErrorMessage } from '../../../utils/errorMessage';
import { formatRupees } from '../../../utils/format';
import { Statistic } from '../../earnings/Statistic';

export function TodaySummary({ ratingAvg }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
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
      <View style={styles.header}>
        <View accessible style={styles.fill}>
          <Text variant="label" color="textSecondary">
            {t('driver.home.earnings')}
          </Text>
          {earnings ? (
            <Text variant="amount">{formatRupees(earnings.netAmount)}</Text>
          ) : (
            <Skeleton width="40%" height={typography.amount.fontSize} style={styles.skeleton} />
          )}
        </View>
        <IconButton
          icon="chevron-right"
          label={t('driver.home.openEarnings')}
          onPress={() => navigation.navigate('Earnings')}
        />
      </View>
      <Card style={styles.statistics}>
        <Statistic
          style={styles.fill}
          value={earnings?.tripCount}
          label={t('driver.home.trips', { count: earnings?.tripCount ?? 0 })}
        />
        <Divider isVertical />
        <Statistic
          style={styles.fill}
          value={ratingAvg === null ? t('driver.home.notRated') : ratingAvg?.toFixed(1)}
          label={t('driver.home.rating')}
        />
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  statistics: { flexDirection: 'row', gap: spacing.lg, paddingVertical: spacing.md },
  skeleton: { marginTop: typography.amount.lineHeight - typography.amount.fontSize },
  fill: { flex: 1 },
});
