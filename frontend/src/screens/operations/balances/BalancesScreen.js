import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  Avatar,
  Divider,
  EmptyState,
  PagedList,
  Screen,
  Text,
  Touchable,
} from '../../../components/ui';
import { WrappingRow } from '../../../components/ui/WrappingRow';
import { useBalances } from '../../../hooks/operations/useBalances';
import { spacing } from '../../../theme';
import { getErrorMessage } from '../../../utils/errorMessage';
import { formatRupees } from '../../../utils/format';
import { describeBalance } from '../../../utils/payment/earnings';
import { StatusBadge } from '../StatusBadge';

export function BalancesScreen({ navigation }) {
  const { t } = useTranslation();
  const query = useBalances();

  return (
    <Screen isScrollable={false} title={t('balances.title')} onBack={() => navigation.goBack()}>
      <PagedList
        query={query}
        errorMessage={getErrorMessage(query.error)}
        emptyState={
          <EmptyState
            illustration="emptyHistory"
            title={t('balances.empty.title')}
            message={t('balances.empty.message')}
          />
        }
        keyExtractor={({ driver }) => driver.id}
        renderItem={({ item }) => <BalanceRow {...item} navigation={navigation} />}
        ItemSeparatorComponent={Divider}
      />
    </Screen>
  );
}

function BalanceRow({ driver, balance, navigation }) {
  const { t } = useTranslation();
  // The name is empty once the account is erased.
  const name = driver.name || t('balances.erasedDriver');

  return (
    <Touchable
      onPress={() => navigation.navigate('DriverStatement', { driverId: driver.id, name })}
    >
      <WrappingRow
        leading={<Avatar name={name} />}
        title={name}
        subtitle={describeBalance(balance, 'ops')}
        trailing={
          <View style={styles.trailing}>
            <Text variant="heading">{formatRupees(Math.abs(balance))}</Text>
            {driver.status !== 'active' && <StatusBadge status={driver.status} />}
          </View>
        }
        style={styles.row}
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: spacing.md },
  trailing: { flexGrow: 1, alignItems: 'flex-end', gap: spacing.xxs },
});
