import { useTranslation } from 'react-i18next';

import { Screen } from '../../components/ui';
import { useOwnBalance, useOwnStatement } from '../../hooks/driver/useEarnings';
import { Statement } from './Statement';

export function StatementScreen({ navigation }) {
  const { t } = useTranslation();
  const balanceQuery = useOwnBalance();
  const linesQuery = useOwnStatement();

  return (
    <Screen
      isScrollable={false}
      title={t('earnings.statement.title')}
      onBack={() => navigation.goBack()}
    >
      <Statement balanceQuery={balanceQuery} linesQuery={linesQuery} />
    </Screen>
  );
}
