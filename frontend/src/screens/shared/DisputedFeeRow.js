import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { ListRow } from '../../components';
import { useRide } from '../../hooks/useRide';
import { formatRupees } from '../../utils/format';

/** For operations: links a `ticket` that disputes its ride's fee to the fees of her account. */
export function DisputedFeeRow({ ticket }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const fee = useRide(ticket.rideId).data?.fee;

  if (fee?.disputeTicketId !== ticket.id) {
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
