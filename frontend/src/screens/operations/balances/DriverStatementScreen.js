import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Screen } from '../../../components/ui';
import { useDriverBalance, useDriverStatement } from '../../../hooks/operations/useBalances';
import { Statement } from '../../earnings/Statement';
import { SettlementSheet } from './SettlementSheet';

export function DriverStatementScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { driverId, name } = route.params;
  const balanceQuery = useDriverBalance(driverId);
  const linesQuery = useDriverStatement(driverId);
  // A copy, so that a refetch cannot change the requestId of an open form.
  const [statementToSettle, setStatementToSettle] = useState(null);
  const balance = balanceQuery.data?.balance;
  const newestLineId = linesQuery.data?.pages[0].items[0]?.id;

  return (
    <Screen
      isScrollable={false}
      title={name}
      onBack={() => navigation.goBack()}
      footer={
        balanceQuery.data && (
          <Button
            variant={balance === 0 ? 'secondary' : 'primary'}
            label={t('balances.settlement.open')}
            onPress={() => setStatementToSettle({ balance, newestLineId })}
          />
        )
      }
    >
      <Statement balanceQuery={balanceQuery} linesQuery={linesQuery} />
      {statementToSettle && (
        <SettlementSheet
          driverId={driverId}
          name={name}
          statement={statementToSettle}
          onClose={() => setStatementToSettle(null)}
        />
      )}
    </Screen>
  );
}
