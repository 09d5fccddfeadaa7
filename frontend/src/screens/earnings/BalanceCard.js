import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card, ErrorState, Icon, Skeleton, Text } from '../../components/ui';
import { useUser } from '../../stores/sessionStore';
import { radii, sizes, spacing } from '../../theme';
import { getErrorMessage } from '../../utils/errorMessage';
import { formatRupees } from '../../utils/format';
import { describeBalance } from '../../utils/payment/earnings';

/** The running balance of `query`. With `onPress` it is a link to the statement. */
export function BalanceCard({ query, onPress }) {
  const { t } = useTranslation();
  const { role } = useUser();

  if (query.isPending) {
    return <Skeleton height={sizes.listRow} style={styles.skeleton} />;
  }
  if (!query.data) {
    const message = getErrorMessage(query.error);
    return <ErrorState isCompact message={message} onRetry={() => query.refetch()} />;
  }

  const label = describeBalance(query.data.balance, role);
  const amount = formatRupees(Math.abs(query.data.balance));
  return (
    <Card
      accessible
      isMuted
      aria-label={`${label}, ${amount}`}
      onPress={onPress}
      style={styles.card}
    >
      <View style={styles.texts}>
        <Text variant="label">{label}</Text>
        {onPress && (
          <Text variant="bodySmall" color="textSecondary">
            {t('earnings.statement.open')}
          </Text>
        )}
      </View>
      <Text variant="title">{amount}</Text>
      {onPress && <Icon name="chevron-right" color="textMuted" />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    minHeight: sizes.listRow,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.md,
  },
  texts: { flex: 1 },
  skeleton: { borderRadius: radii.control },
});
