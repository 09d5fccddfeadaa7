import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { FeeStatusBadge } from '../../../components/payment/FeeStatusBadge';
import { ListRow, Notice, PagedList } from '../../../components/ui';
import { useAccountFees } from '../../../hooks/operations/useOperationsQueries';
import { formatDateAndTime } from '../../../utils/chat/messageTime';
import { getErrorMessage } from '../../../utils/errorMessage';
import { formatRupees } from '../../../utils/format';
import { ConfirmedAction } from '../ConfirmedAction';
import { RecordCard } from '../RecordCard';
import { ReferencedAction } from '../ReferencedAction';

export function AccountFeeList({ userId, ...listProps }) {
  const query = useAccountFees(userId);
  return (
    <PagedList
      query={query}
      errorMessage={getErrorMessage(query.error)}
      renderItem={({ item }) => <AccountFeeCard fee={item} />}
      {...listProps}
    />
  );
}

function AccountFeeCard({ fee }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const amount = formatRupees(fee.amount);

  return (
    <RecordCard
      title={`${amount} · ${t(`payment.fee.kind.${fee.kind}`)}`}
      caption={formatDateAndTime(fee.createdAt)}
      badge={<FeeStatusBadge fee={fee} />}
      rideId={fee.rideId}
      actions={fee.status !== 'waived' && <FeeActions fee={fee} />}
    >
      {fee.isHeld && <Notice tone="accent" icon="clock" message={t('operations.fees.held')} />}
      {fee.restsOnDistantArrival && (
        <Notice icon="map-pin" message={t('operations.fees.distantArrival')} />
      )}
      {fee.reservedByRideId && <Notice icon="navigation" message={t('operations.fees.reserved')} />}
      {fee.disputeTicketId && (
        <ListRow
          icon="message-circle"
          title={t('operations.fees.dispute')}
          onPress={() => navigation.navigate('Ticket', { ticketId: fee.disputeTicketId })}
        />
      )}
    </RecordCard>
  );
}

function FeeActions({ fee }) {
  const textValues = { amount: formatRupees(fee.amount), context: fee.status };
  const actionProps = { recordId: fee.id, textValues };
  // A reserved fee is collected with the ride that carries it.
  const isPayable = fee.status === 'open' && !fee.reservedByRideId;

  return (
    <>
      {isPayable && <ReferencedAction name="recordFeePayment" {...actionProps} />}
      <ConfirmedAction name="waiveFee" {...actionProps} />
      {fee.isHeld && <ConfirmedAction name="upholdFee" {...actionProps} />}
    </>
  );
}
