import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Divider, EmptyState, ListRow, PagedList, Text } from '../../components/ui';
import { useUser } from '../../stores/sessionStore';
import { spacing } from '../../theme';
import { formatDateAndTime } from '../../utils/chat/messageTime';
import { getErrorMessage } from '../../utils/errorMessage';
import { formatRupees } from '../../utils/format';
import { getEntryKind } from '../../utils/payment/earnings';
import { BalanceCard } from './BalanceCard';

/** A driver's balance above the ledger lines that add up to it, for the driver and operations. */
export function Statement({ balanceQuery, linesQuery }) {
  const { t } = useTranslation();
  const { role } = useUser();

  return (
    <PagedList
      query={linesQuery}
      onRefresh={balanceQuery.refetch}
      errorMessage={getErrorMessage(linesQuery.error)}
      ListHeaderComponent={
        <View style={styles.header}>
          <BalanceCard query={balanceQuery} />
          <Text variant="bodySmall" color="textSecondary">
            {t(`earnings.balance.${role}.note`)}
          </Text>
        </View>
      }
      emptyState={
        <EmptyState
          illustration="emptyHistory"
          title={t('earnings.statement.empty.title')}
          message={t('earnings.statement.empty.message')}
        />
      }
      renderItem={({ item }) => <StatementRow line={item} />}
      ItemSeparatorComponent={Divider}
    />
  );
}

/** `earnings.statement.kind` replaces the labels that address the driver or a day's total. */
function StatementRow({ line }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { rideId, balanceChange } = line;
  const kind = getEntryKind(line);
  const subject = rideId
    ? t('earnings.route', { pickup: line.pickupArea, drop: line.dropArea })
    : t('earnings.statement.reference', { reference: line.reference });

  return (
    <ListRow
      title={t([`earnings.statement.kind.${kind}`, `earnings.kind.${kind}`], {
        amount: formatRupees(line.amount),
      })}
      subtitle={`${subject}\n${formatDateAndTime(line.at)}`}
      trailing={
        <View style={styles.amounts}>
          <Text
            variant="label"
            color={balanceChange > 0 ? 'success' : 'textPrimary'}
          >{`${balanceChange > 0 ? '+' : ''}${formatRupees(balanceChange)}`}</Text>
          <Text variant="caption" color="textSecondary">
            {t('earnings.statement.balance', { amount: formatRupees(line.balance) })}
          </Text>
        </View>
      }
      onPress={rideId ? () => navigation.navigate('RideDetail', { rideId }) : undefined}
      style={styles.row}
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.sm, marginBottom: spacing.sm },
  row: { alignItems: 'flex-start', paddingVertical: spacing.md },
  amounts: { alignItems: 'flex-end', gap: spacing.xxs },
});
