import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { ListRow } from '../../components/ui';
import { useDisputedFee } from '../../hooks/support/useTickets';
import { formatRupees } from '../../utils/format';

/** For operations: links a `ticket` that disputes its ride's fee to the owner's fees. */
export function DisputedFeeRow({ ticket }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const fee = useDisputedFee(ticket);

  if (!fee) {
    return null;
  }
  const status = fee.isHeld
    ? t('operations.fees.heldStatus')
    : t(`payment.fee.status.${fee.status}`);
  return (
    <ListRow
      icon="alert-circle"
      title={t('operations.fees.disputed', { amount: formatRupees(fee.amount) })}
      subtitle={`${t(`payment.fee.kind.${fee.kind}`)} · ${status}`}
      onPress={() => navigation.navigate('Account', { userId: ticket.userId, section: 'fees' })}
    />
  );
}
