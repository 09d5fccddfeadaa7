import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { ActionNotice } from '../../components/ui/ActionNotice';
import { useOwnBalance } from '../../hooks/driver/useEarnings';
import { formatRupees } from '../../utils/format';
import { describeBalance } from '../../utils/payment/earnings';

/** A driver's balance does not block deletion, but the statement is unavailable afterwards. */
export function UnsettledBalanceNotice() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const balance = useOwnBalance().data?.balance;

  if (!balance) {
    return null;
  }
  return (
    <ActionNotice
      tone="accent"
      icon="cash"
      message={t('profile.deletion.unsettled', {
        debt: describeBalance(balance, 'driver'),
        amount: formatRupees(Math.abs(balance)),
      })}
      actionLabel={t('earnings.statement.open')}
      onAction={() => navigation.navigate('Statement')}
    />
  );
}
