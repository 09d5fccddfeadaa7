import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card, Divider, Skeleton } from '../../components/ui';
import { sizes, spacing, typography } from '../../theme';

const BAR_HEIGHT_FRACTIONS = [0.7, 0.9, 0.6, 1, 1.2, 1.1, 0.8];

export function PeriodTotalSkeleton() {
  return <Skeleton width="55%" height={typography.amount.fontSize} style={styles.total} />;
}

export function PeriodCardSkeleton() {
  const { t } = useTranslation();
  return (
    <Card accessible role="progressbar" aria-label={t('common.loading')} style={styles.card}>
      <View style={styles.bars}>
        {BAR_HEIGHT_FRACTIONS.map((fraction) => (
          <Skeleton
            key={fraction}
            width={sizes.chartBarWidth}
            height={fraction * sizes.chartBarHeight}
          />
        ))}
      </View>
      <Divider />
      <Skeleton height={sizes.touchTarget} />
    </Card>
  );
}

const styles = StyleSheet.create({
  total: { marginTop: spacing.sm },
  card: { gap: spacing.md },
  bars: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    justifyContent: 'space-between',
    paddingTop: spacing.xl,
  },
});
