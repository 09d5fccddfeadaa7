import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Divider, Notice, Text } from '../../../components/ui';
import { formatDateAndTime } from '../../../utils/chat/messageTime';
import { formatRupees } from '../../../utils/format';
import { PersonRow } from '../PersonRow';
import { RecordCard } from '../RecordCard';
import { ReferencedAction } from '../ReferencedAction';
import { StatusBadge } from '../StatusBadge';

export function RefundCard({ refund }) {
  const { t } = useTranslation();
  const { passenger, providerRef, bankReference, refundedAt } = refund;
  const amount = formatRupees(refund.amount);

  return (
    <RecordCard
      title={`${amount} · ${t(`operations.refunds.reason.${refund.reason}`)}`}
      caption={formatDateAndTime(refundedAt ?? refund.createdAt)}
      badge={<StatusBadge status={refundedAt ? 'refunded' : 'due'} />}
      rideId={refund.rideId}
      actions={
        !refundedAt && (
          <ReferencedAction
            name="markRefunded"
            textValues={{ amount, name: passenger.name }}
            recordId={refund.id}
          />
        )
      }
    >
      {refund.reason === 'wrong_amount' && !refundedAt && (
        <Notice icon="info" message={t('operations.refunds.wrongAmount')} />
      )}
      {providerRef && (
        <Text selectable variant="bodySmall">
          {t('operations.refunds.reference', { reference: providerRef })}
        </Text>
      )}
      {bankReference && (
        <Text selectable variant="bodySmall">
          {t('operations.refunds.refundReference', { reference: bankReference })}
        </Text>
      )}
      <View>
        <Divider />
        <PersonRow person={passenger} subtitle={t('operations.role.passenger')} />
      </View>
    </RecordCard>
  );
}
