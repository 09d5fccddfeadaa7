import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Divider, Text } from '../../../components';
import { formatRupees } from '../../../utils/format';
import { formatDateAndTime } from '../../../utils/messageTime';
import { ConfirmedAction } from '../ConfirmedAction';
import { PersonRow } from '../PersonRow';
import { RecordCard } from '../RecordCard';
import { StatusBadge } from '../StatusBadge';

export function RefundCard({ refund }) {
  const { t } = useTranslation();
  const { passenger, providerRef, refundedAt } = refund;
  const amount = formatRupees(refund.amount);

  return (
    <RecordCard
      title={`${amount} · ${t(`operations.refunds.reason.${refund.reason}`)}`}
      caption={formatDateAndTime(refundedAt ?? refund.createdAt)}
      badge={<StatusBadge status={refundedAt ? 'refunded' : 'due'} />}
      rideId={refund.rideId}
      actions={
        !refundedAt && (
          <ConfirmedAction
            name="markRefunded"
            textValues={{ amount, name: passenger.name }}
            recordId={refund.id}
          />
        )
      }
    >
      {providerRef && (
        <Text selectable variant="bodySmall">
          {t('operations.refunds.reference', { reference: providerRef })}
        </Text>
      )}
      <View>
        <Divider />
        <PersonRow person={passenger} subtitle={t('operations.role.passenger')} />
      </View>
    </RecordCard>
  );
}
